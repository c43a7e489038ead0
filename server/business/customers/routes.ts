import type { FastifyInstance } from 'fastify';
import * as field from '../../../src/lib/domain/fields';
import {
  customerChangeSchema,
  customerSchema,
  reRegisterSchema,
} from '../../../src/lib/domain/schemas';
import { CUSTOMER_STATUSES } from '../../../src/lib/domain/types/records';
import { created } from '../../plumbing/http/bodies';
import { bodyOf, idOf, pageQuery, queryOf, searchQuery } from '../../plumbing/http/input';
import { found } from '../../plumbing/httpError';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { historyPage } from '../ledger/history';
import { findCustomer, listCustomers } from './queries';
import { roundPage } from './round';
import { changeCustomer, createCustomer, reRegister, revealPortalPassword } from './service';

const customerQuery = searchQuery.shape({
  status: field.choice(CUSTOMER_STATUSES),
  state: field.choice(['pending', 'paid'] as const),
  area_id: field.id,
  agent_id: field.id,
});
const roundQuery = pageQuery.pick(['cursor']).shape({ version: field.text });

export function customerRoutes(app: FastifyInstance, services: Services): void {
  const { read, snapshot } = services.database;
  app.get('/customers', openTo('staff'), request =>
    snapshot(db => listCustomers(db, scopeOf(request), queryOf(request, customerQuery))),
  );
  app.get('/round', openTo('staff'), request =>
    snapshot(db => roundPage(db, scopeOf(request), queryOf(request, roundQuery))),
  );
  app.get('/customers/:id', openTo('staff'), async request =>
    found(await findCustomer(read, scopeOf(request), idOf(request)), 'customer'),
  );
  app.get('/customers/:id/history', openTo('staff'), request =>
    snapshot(db => historyPage(db, scopeOf(request), idOf(request), queryOf(request, pageQuery))),
  );
  app.get('/customers/:id/portal-password', request =>
    revealPortalPassword(services, scopeOf(request), idOf(request)),
  );
  app.post('/customers', (request, reply) =>
    created(reply, createCustomer(services, scopeOf(request), bodyOf(request, customerSchema))),
  );
  app.patch('/customers/:id', request =>
    changeCustomer(
      services,
      scopeOf(request),
      idOf(request),
      bodyOf(request, customerChangeSchema),
    ),
  );
  app.post('/customers/:id/re-register', request =>
    reRegister(
      services,
      scopeOf(request),
      idOf(request),
      bodyOf(request, reRegisterSchema).registration_date,
    ),
  );
}
