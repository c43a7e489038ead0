import type { FastifyInstance } from 'fastify';
import { companyChangeSchema, companySchema } from '../../src/lib/domain/schemas';
import { openTo, scopeOf } from '../http/access';
import { created } from '../http/bodies';
import { bodyOf } from '../http/input';
import type { Services } from '../services';
import { changeCompany, getCompany, registerCompany } from './service';

export function companyRoutes(app: FastifyInstance, services: Services): void {
  app.post('/company', openTo('newAdministrator'), (request, reply) =>
    created(
      reply,
      registerCompany(services, request.caller.userKey, bodyOf(request, companySchema)),
    ),
  );
  app.get('/company', openTo('staff'), request =>
    getCompany(services.database.read, scopeOf(request)),
  );
  app.patch('/company', request =>
    changeCompany(services, scopeOf(request), bodyOf(request, companyChangeSchema)),
  );
}
