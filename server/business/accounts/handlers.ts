import type { ACCOUNT_ROUTES } from '../../../src/lib/domain/routes/accounts';
import type { Handlers } from '../../plumbing/http/handlers';
import { forgotPassword, redeemCode, signUp } from './codes';
import { changePassword, signInAdministrator, signInAgent } from './signIn';
import { endToken } from './tokens';

export const accountHandlers: Handlers<typeof ACCOUNT_ROUTES> = {
  'POST /auth/admin/signup': ({ services, request, body }) => signUp(services, body, request.ip),
  'POST /auth/admin/verify': ({ services, request, body }) =>
    redeemCode(services, { ...body, purpose: 'sign-up' }, request.ip),
  'POST /auth/admin/forgot': ({ services, request, body }) =>
    forgotPassword(services, body, request.ip),
  'POST /auth/admin/reset': ({ services, request, body }) =>
    redeemCode(services, { ...body, purpose: 'password reset' }, request.ip),
  'POST /auth/admin/login': ({ services, request, body }) =>
    signInAdministrator(services, body, request.ip),
  'POST /auth/agent/login': ({ services, request, body }) =>
    signInAgent(services, body, request.ip),
  'POST /auth/password': ({ services, request, caller, body }) =>
    changePassword(services, caller, body, request.ip),
  'POST /auth/logout': ({ services, caller }) =>
    services.database.write(tx => endToken(tx, caller)),
};
