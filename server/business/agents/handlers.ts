import type { AGENT_ROUTES } from '../../../src/lib/domain/routes/agents';
import type { Handlers } from '../../plumbing/http/handlers';
import { found } from '../../plumbing/httpError';
import { findAgent, listAgents } from './queries';
import { changeAgent, createAgent, deleteAgent, setAgentPassword, signOutAgent } from './service';

export const agentHandlers: Handlers<typeof AGENT_ROUTES> = {
  'GET /agents': ({ db, scope, query }) => listAgents(db, scope, query),
  'GET /agents/:id': async ({ db, scope, id }) => found(await findAgent(db, scope, id), 'agent'),
  'POST /agents': ({ services, scope, body }) => createAgent(services, scope, body),
  'PATCH /agents/:id': ({ services, scope, id, body }) => changeAgent(services, scope, id, body),
  'DELETE /agents/:id': ({ services, scope, id }) => deleteAgent(services, scope, id),
  'POST /agents/:id/password': ({ services, scope, id, body }) =>
    setAgentPassword(services, scope, id, body.password),
  'POST /agents/:id/sign-out': ({ services, scope, id }) => signOutAgent(services, scope, id),
  'POST /agents/:id/transfer': ({ services, scope, id, body }) =>
    changeAgent(services, scope, id, body),
};
