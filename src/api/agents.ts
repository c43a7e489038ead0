import type { Agent } from '../lib/domain/types/records';
import { having, noContent, type Client } from './client';
import { wholeListQuery } from './query';

export const agentsQuery = wholeListQuery<Agent>('/agents');

export function setAgentPassword(client: Client, id: string, password: string): Promise<Agent> {
  return client({
    method: 'PATCH',
    url: `/agents/${id}`,
    data: { password },
    accepts: having('id'),
  });
}

export function signOutAgent(client: Client, id: string): Promise<void> {
  return client({ method: 'POST', url: `/agents/${id}/sign-out`, data: {}, accepts: noContent });
}
