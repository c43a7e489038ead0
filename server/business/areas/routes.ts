import type { FastifyInstance } from 'fastify';
import * as field from '../../../src/lib/domain/fields';
import { areaChangeSchema, areaSchema } from '../../../src/lib/domain/schemas';
import { created, noContent } from '../../plumbing/http/bodies';
import { bodyOf, idOf, queryOf, searchQuery } from '../../plumbing/http/input';
import { found } from '../../plumbing/httpError';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { findArea, listAreas } from './queries';
import { changeArea, createArea, deleteArea } from './service';

const areaQuery = searchQuery.shape({ agent_id: field.id });

export function areaRoutes(app: FastifyInstance, services: Services): void {
  const { read } = services.database;
  app.get('/areas', openTo('staff'), request =>
    listAreas(read, scopeOf(request), queryOf(request, areaQuery)),
  );
  app.get('/areas/:id', openTo('staff'), async request =>
    found(await findArea(read, scopeOf(request), idOf(request)), 'area'),
  );
  app.post('/areas', (request, reply) =>
    created(reply, createArea(services, scopeOf(request), bodyOf(request, areaSchema))),
  );
  app.patch('/areas/:id', request =>
    changeArea(services, scopeOf(request), idOf(request), bodyOf(request, areaChangeSchema)),
  );
  app.delete('/areas/:id', (request, reply) =>
    noContent(reply, deleteArea(services, scopeOf(request), idOf(request))),
  );
}
