import type { FastifyInstance } from 'fastify';
import * as field from '../../src/lib/domain/fields';
import { paymentSchema, voidPaymentSchema } from '../../src/lib/domain/schemas';
import { openTo, scopeOf } from '../http/access';
import { created } from '../http/bodies';
import { bodyOf, idOf, ledgerQuery, queryOf } from '../http/input';
import type { Services } from '../services';
import { listPayments } from './list';
import { recordPayment, voidPayment } from './service';

const paymentQuery = ledgerQuery.shape({
  date: field.day,
  office: field.choice(['true', 'false']),
  state: field.choice(['successful', 'voided'] as const),
});

export function paymentRoutes(app: FastifyInstance, services: Services): void {
  const { snapshot } = services.database;
  app.get('/payments', openTo('staff'), request =>
    snapshot(db => listPayments(db, scopeOf(request), queryOf(request, paymentQuery))),
  );
  app.post('/payments', openTo('staff'), (request, reply) =>
    created(reply, recordPayment(services, scopeOf(request), bodyOf(request, paymentSchema))),
  );
  app.post('/payments/:id/void', request =>
    voidPayment(
      services,
      scopeOf(request),
      idOf(request),
      bodyOf(request, voidPaymentSchema).reason,
    ),
  );
}
