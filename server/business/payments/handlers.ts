import type { PAYMENT_ROUTES } from '../../../src/lib/domain/routes/payments';
import type { Handlers } from '../../plumbing/http/handlers';
import { listPayments } from './list';
import { recordPayment, voidPayment } from './service';

export const paymentHandlers: Handlers<typeof PAYMENT_ROUTES> = {
  'GET /payments': ({ db, scope, query }) => listPayments(db, scope, query),
  'POST /payments': ({ services, scope, body }) => recordPayment(services, scope, body),
  'POST /payments/:id/void': ({ services, scope, id, body }) =>
    voidPayment(services, scope, id, body.reason),
};
