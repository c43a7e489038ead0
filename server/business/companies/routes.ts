import type { FastifyInstance } from 'fastify';
import { companyChangeSchema, companySchema } from '../../../src/lib/domain/schemas';
import { created } from '../../plumbing/http/bodies';
import { bodyOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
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
