import type { FastifyInstance } from 'fastify';
import { adjustmentSchema, reasonSchema } from '../../../src/lib/domain/schemas';
import { created } from '../../plumbing/http/bodies';
import { bodyOf, idOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { scopeOf } from '../accounts/access';
import { recordAdjustment, voidAdjustment } from './service';

export function adjustmentRoutes(app: FastifyInstance, services: Services): void {
  app.post('/adjustments', (request, reply) =>
    created(reply, recordAdjustment(services, scopeOf(request), bodyOf(request, adjustmentSchema))),
  );
  app.post('/adjustments/:id/void', request =>
    voidAdjustment(services, scopeOf(request), idOf(request), bodyOf(request, reasonSchema).reason),
  );
}
