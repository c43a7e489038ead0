import type { FastifyInstance } from 'fastify';
import {
  adminLoginSchema,
  agentLoginSchema,
  changePasswordSchema,
  forgotSchema,
  resetSchema,
  signUpSchema,
  verifySchema,
} from '../../../src/lib/domain/schemas';
import { noContent } from '../../plumbing/http/bodies';
import { bodyOf, emptySchema } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo } from './access';
import { forgotPassword, redeemCode, signUp } from './codes';
import { changePassword, signInAdministrator, signInAgent } from './signIn';
import { endToken } from './tokens';

export function accountRoutes(app: FastifyInstance, services: Services): void {
  app.post('/auth/admin/signup', openTo('everyone'), (request, reply) => {
    reply.code(202);
    return signUp(services, bodyOf(request, signUpSchema), request.ip);
  });
  app.post('/auth/admin/verify', openTo('everyone'), request =>
    redeemCode(services, { ...bodyOf(request, verifySchema), purpose: 'sign-up' }, request.ip),
  );
  app.post('/auth/admin/forgot', openTo('everyone'), (request, reply) => {
    reply.code(202);
    return forgotPassword(services, bodyOf(request, forgotSchema), request.ip);
  });
  app.post('/auth/admin/reset', openTo('everyone'), request =>
    redeemCode(
      services,
      { ...bodyOf(request, resetSchema), purpose: 'password reset' },
      request.ip,
    ),
  );
  app.post('/auth/admin/login', openTo('everyone'), request =>
    signInAdministrator(services, bodyOf(request, adminLoginSchema), request.ip),
  );
  app.post('/auth/agent/login', openTo('everyone'), request =>
    signInAgent(services, bodyOf(request, agentLoginSchema), request.ip),
  );
  app.post('/auth/password', openTo('activeUsers'), (request, reply) =>
    noContent(
      reply,
      changePassword(services, request.caller, bodyOf(request, changePasswordSchema), request.ip),
    ),
  );
  app.post('/auth/logout', openTo('tokenHolders'), (request, reply) => {
    bodyOf(request, emptySchema);
    return noContent(
      reply,
      services.database.write(tx => endToken(tx, request.caller)),
    );
  });
}
