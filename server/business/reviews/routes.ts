import type { FastifyInstance } from 'fastify';
import * as field from '../../../src/lib/domain/fields';
import { reasonSchema, reviewSchema } from '../../../src/lib/domain/schemas';
import { REVIEW_STATES } from '../../../src/lib/domain/types/cash';
import { created } from '../../plumbing/http/bodies';
import { bodyOf, emptySchema, idOf, pageQuery, queryOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { listReviews } from './queries';
import { decideReview, handIn } from './service';

const reviewQuery = pageQuery.shape({ state: field.choice(REVIEW_STATES) });

export function reviewRoutes(app: FastifyInstance, services: Services): void {
  const { read } = services.database;
  app.get('/payment-reviews', openTo('staff'), request =>
    listReviews(read, scopeOf(request), queryOf(request, reviewQuery)),
  );
  app.post('/payment-reviews', openTo('formerStaff'), (request, reply) =>
    created(reply, handIn(services, scopeOf(request), bodyOf(request, reviewSchema))),
  );
  app.post('/payment-reviews/:id/accept', request =>
    decideReview(services, scopeOf(request), idOf(request), {
      ...bodyOf(request, emptySchema),
      state: 'accepted',
    }),
  );
  app.post('/payment-reviews/:id/reject', request =>
    decideReview(services, scopeOf(request), idOf(request), {
      ...bodyOf(request, reasonSchema),
      state: 'rejected',
    }),
  );
}
