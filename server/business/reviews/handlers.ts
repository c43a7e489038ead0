import type { REVIEW_ROUTES } from '../../../src/lib/domain/routes/reviews';
import type { Handlers } from '../../plumbing/http/handlers';
import { keepDoublePayment, listDoublePayments } from '../payments/doubles';
import { acceptRecovered, decideReview } from './decisions';
import { handIn } from './handIn';
import { listReviews } from './queries';

export const reviewHandlers: Handlers<typeof REVIEW_ROUTES> = {
  'GET /payment-reviews': ({ db, scope, query }) => listReviews(db, scope, query),
  'POST /payment-reviews': ({ services, scope, body }) => handIn(services, scope, body),
  'POST /payment-reviews/:id/accept': ({ services, scope, id, body }) =>
    decideReview(services, scope, id, { ...body, state: 'accepted' }),
  'POST /payment-reviews/accept-recovered': ({ services, scope }) =>
    acceptRecovered(services, scope),
  'GET /double-payments': ({ db, scope, query }) => listDoublePayments(db, scope, query),
  'POST /double-payments/:id/keep': ({ services, scope, id }) =>
    services.database.write(tx => keepDoublePayment(tx, scope, id)),
  'POST /payment-reviews/:id/reject': ({ services, scope, id, body }) =>
    decideReview(services, scope, id, { ...body, state: 'rejected' }),
};
