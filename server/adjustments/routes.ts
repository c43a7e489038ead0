import type { FastifyInstance } from 'fastify';
import { adjustmentSchema, reasonSchema } from '../../src/lib/domain/schemas';
import { scopeOf } from '../http/access';
import { created } from '../http/bodies';
import { bodyOf, idOf } from '../http/input';
import type { Services } from '../services';
import { recordAdjustment, voidAdjustment } from './service';

export function adjustmentRoutes(app: FastifyInstance, services: Services): void {
  app.post('/adjustments', (request, reply) =>
    created(reply, recordAdjustment(services, scopeOf(request), bodyOf(request, adjustmentSchema))),
  );
  app.post('/adjustments/:id/void', request =>
    voidAdjustment(services, scopeOf(request), idOf(request), bodyOf(request, reasonSchema).reason),
  );
}
