import type { FastifyInstance } from 'fastify';
import * as field from '../../../src/lib/domain/fields';
import { paymentSchema, voidPaymentSchema } from '../../../src/lib/domain/schemas';
import { created } from '../../plumbing/http/bodies';
import { bodyOf, idOf, ledgerQuery, queryOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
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
