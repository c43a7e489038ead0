import type { REVIEW_ROUTES } from '../../../src/lib/domain/routes/reviews';
import type { Handlers } from '../../plumbing/http/handlers';
import { listReviews } from './queries';
import { decideReview, handIn } from './service';

export const reviewHandlers: Handlers<typeof REVIEW_ROUTES> = {
  'GET /payment-reviews': ({ db, scope, query }) => listReviews(db, scope, query),
  'POST /payment-reviews': ({ services, scope, body }) => handIn(services, scope, body),
  'POST /payment-reviews/:id/accept': ({ services, scope, id }) =>
    decideReview(services, scope, id, { state: 'accepted' }),
  'POST /payment-reviews/:id/reject': ({ services, scope, id, body }) =>
    decideReview(services, scope, id, { ...body, state: 'rejected' }),
};
