import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { authenticate, type Caller } from './tokens';

interface Rule {
  agents?: boolean;
  deactivated?: boolean;
  withoutCompany?: boolean;
}

const RULES = {
  administrator: {},
  newAdministrator: { withoutCompany: true },
  staff: { agents: true },
  formerStaff: { agents: true, deactivated: true },
  activeUsers: { agents: true, withoutCompany: true },
  tokenHolders: { agents: true, deactivated: true, withoutCompany: true },
} satisfies Record<string, Rule>;

type Audience = keyof typeof RULES | 'everyone';

declare module 'fastify' {
  interface FastifyContextConfig {
    audience?: Audience;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Route options. A route without them is the administrator's alone. */
export function openTo(audience: Audience): { config: { audience: Audience } } {
  return { config: { audience } };
}

export function scopeOf(request: FastifyRequest): Scope {
  if (!request.caller.scope) {
    throw new HttpError('COMPANY_REQUIRED', 'Register your company first.');
  }
  return request.caller.scope;
}

export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { audience = 'administrator' } = request.routeOptions.config;
    if (audience === 'everyone' || request.is404) {
      return;
    }
    const rule: Rule = RULES[audience];
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await authenticate(services, token));
    if (!caller) {
      throw new HttpError('UNAUTHENTICATED', 'Sign in again.');
    }
    if (!caller.active && !rule.deactivated) {
      throw new HttpError('ACCOUNT_DISABLED', 'Account disabled');
    }
    if (caller.role === 'agent' && !rule.agents) {
      throw new HttpError('FORBIDDEN', 'Only the administrator can do this.');
    }
    request.caller = caller;
    if (!rule.withoutCompany) {
      scopeOf(request);
    }
  });
}
