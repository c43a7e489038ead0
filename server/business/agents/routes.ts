import type { FastifyInstance } from 'fastify';
import { agentChangeSchema, agentSchema, transferSchema } from '../../../src/lib/domain/schemas';
import { created, noContent } from '../../plumbing/http/bodies';
import { bodyOf, emptySchema, idOf, queryOf, searchQuery } from '../../plumbing/http/input';
import { found } from '../../plumbing/httpError';
import type { Services } from '../../plumbing/services';
import { scopeOf } from '../accounts/access';
import { findAgent, listAgents } from './queries';
import { changeAgent, createAgent, deleteAgent, signOutAgent, transferWork } from './service';

export function agentRoutes(app: FastifyInstance, services: Services): void {
  const { read } = services.database;
  app.get('/agents', request => listAgents(read, scopeOf(request), queryOf(request, searchQuery)));
  app.get('/agents/:id', async request =>
    found(await findAgent(read, scopeOf(request), idOf(request)), 'agent'),
  );
  app.post('/agents', (request, reply) =>
    created(reply, createAgent(services, scopeOf(request), bodyOf(request, agentSchema))),
  );
  app.patch('/agents/:id', request =>
    changeAgent(services, scopeOf(request), idOf(request), bodyOf(request, agentChangeSchema)),
  );
  app.delete('/agents/:id', (request, reply) =>
    noContent(reply, deleteAgent(services, scopeOf(request), idOf(request))),
  );
  app.post('/agents/:id/sign-out', (request, reply) => {
    bodyOf(request, emptySchema);
    return noContent(reply, signOutAgent(services, scopeOf(request), idOf(request)));
  });
  app.post('/agents/:id/transfer', request =>
    transferWork(
      services,
      scopeOf(request),
      idOf(request),
      bodyOf(request, transferSchema).to_agent_id,
    ),
  );
}
