import type { Day } from '../lib/domain/calendar';
import type { HandoverInput } from '../lib/domain/schemas';
import type { Collection, Handover } from '../lib/domain/types/cash';
import { having, type Client } from './client';
import { pagedQuery, wholeListQuery, type PagedQuery, type Query } from './query';

export interface DayCollections {
  date: Day;
  rows: Collection[];
}

/** Kept under one key whatever the day, so that cash held is still known offline tomorrow. */
export function collectionsQuery(date: Day): Query<DayCollections> {
  const rows = wholeListQuery<Collection>('/collections', { date });
  return {
    key: '/collections',
    sums: true,
    fetch: async client => ({ date, rows: await rows.fetch(client) }),
  };
}

export function handoversQuery(agentId: string): PagedQuery<Handover> {
  return pagedQuery('/handovers', { agent_id: agentId });
}

export function receiveCash(client: Client, data: HandoverInput): Promise<Handover> {
  return client({ method: 'POST', url: '/handovers', data, accepts: having('expected') });
}

export function voidHandover(client: Client, id: string, reason: string): Promise<Handover> {
  return client({
    method: 'POST',
    url: `/handovers/${id}/void`,
    data: { reason },
    accepts: having('voided'),
  });
}
