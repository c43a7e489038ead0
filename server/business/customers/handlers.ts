import type { CUSTOMER_ROUTES } from '../../../src/lib/domain/routes/customers';
import type { Handlers } from '../../plumbing/http/handlers';
import { found } from '../../plumbing/httpError';
import { historyPage } from '../ledger/history';
import { findCustomer, listCustomers } from './queries';
import { roundPage } from './round';
import { changeCustomer, createCustomer, reRegister, revealPortalPassword } from './service';

export const customerHandlers: Handlers<typeof CUSTOMER_ROUTES> = {
  'GET /customers': ({ db, scope, query }) => listCustomers(db, scope, query),
  'GET /customers/:id': async ({ db, scope, id }) =>
    found(await findCustomer(db, scope, id), 'customer'),
  'POST /customers': ({ services, scope, body }) => createCustomer(services, scope, body),
  'PATCH /customers/:id': ({ services, scope, id, body }) =>
    changeCustomer(services, scope, id, body),
  'POST /customers/:id/re-register': ({ services, scope, id, body }) =>
    reRegister(services, scope, id, body.registration_date),
  'GET /customers/:id/portal-password': ({ db, services, scope, id }) =>
    revealPortalPassword(db, services.secretKey, scope, id),
  'GET /customers/:id/history': ({ db, scope, id, query }) => historyPage(db, scope, id, query),
  'GET /round': ({ db, scope, query }) => roundPage(db, scope, query),
};
