import type { FastifyInstance } from 'fastify';
import { packageChangeSchema, packageSchema } from '../../../src/lib/domain/schemas';
import { created, noContent } from '../../plumbing/http/bodies';
import { bodyOf, idOf, queryOf, searchQuery } from '../../plumbing/http/input';
import { found } from '../../plumbing/httpError';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { findPackage, listPackages } from './queries';
import { changePackage, createPackage, deletePackage } from './service';

export function packageRoutes(app: FastifyInstance, services: Services): void {
  const { read } = services.database;
  app.get('/packages', openTo('staff'), request =>
    listPackages(read, scopeOf(request), queryOf(request, searchQuery)),
  );
  app.get('/packages/:id', openTo('staff'), async request =>
    found(await findPackage(read, scopeOf(request), idOf(request)), 'package'),
  );
  app.post('/packages', (request, reply) =>
    created(reply, createPackage(services, scopeOf(request), bodyOf(request, packageSchema))),
  );
  app.patch('/packages/:id', request =>
    changePackage(services, scopeOf(request), idOf(request), bodyOf(request, packageChangeSchema)),
  );
  app.delete('/packages/:id', (request, reply) =>
    noContent(reply, deletePackage(services, scopeOf(request), idOf(request))),
  );
}
