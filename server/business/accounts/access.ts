import type { Standing } from '../../../src/lib/domain/routes/route';
import { HttpError } from '../../plumbing/httpError';
import type { Caller } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { authenticate } from './tokens';

const TURNED_AWAY: Record<Standing, ConstructorParameters<typeof HttpError>> = {
  administrator: ['FORBIDDEN', 'Only an agent can do this.'],
  newAdministrator: ['COMPANY_REQUIRED', 'Register your company first.'],
  agent: ['FORBIDDEN', 'Only the administrator can do this.'],
  formerAgent: ['ACCOUNT_DISABLED', 'Account disabled'],
};

/** The holder of the bearer token, if the route lists their standing. */
export async function admit(
  services: Services,
  audience: readonly Standing[],
  authorization = '',
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const caller = token && (await authenticate(services, token));
  if (!caller) {
    throw new HttpError('UNAUTHENTICATED', 'Sign in again.');
  }
  if (!audience.includes(caller.standing)) {
    throw new HttpError(...TURNED_AWAY[caller.standing]);
  }
  return caller;
}
