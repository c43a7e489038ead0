import type { CodeDelivery, SignIn } from '../lib/domain/types/accounts';
import { having, noContent, type Client } from './client';

export type SignInRoute = 'admin/login' | 'admin/verify' | 'admin/reset' | 'agent/login';

export function signIn(client: Client, route: SignInRoute, data: object): Promise<SignIn> {
  return client({ method: 'POST', url: `/auth/${route}`, data, accepts: having('token') });
}

export function requestCode(
  client: Client,
  route: 'signup' | 'forgot',
  data: object,
): Promise<CodeDelivery> {
  return client({
    method: 'POST',
    url: `/auth/admin/${route}`,
    data,
    accepts: ({ status }) => status === 202,
  });
}

export function changePassword(client: Client, data: object): Promise<void> {
  return client({ method: 'POST', url: '/auth/password', data, accepts: noContent });
}

export function signOut(client: Client): Promise<void> {
  return client({ method: 'POST', url: '/auth/logout', data: {}, accepts: noContent });
}

export function checkServer(client: Client, baseURL: string): Promise<void> {
  return client({
    baseURL,
    url: '/health',
    accepts: ({ data }) => data?.service === 'cable-manager',
  });
}
