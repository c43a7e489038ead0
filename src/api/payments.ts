import type { Day } from '../lib/domain/calendar';
import type { Payment } from '../lib/domain/types/ledger';
import { pagedQuery, wholeListQuery, type PagedQuery, type Query } from './query';

export function receiptsQuery(q: string): PagedQuery<Payment> {
  return pagedQuery('/payments', { q: q || undefined });
}

/** What one collector took on a day. A null agent is the office. */
export function dayPaymentsQuery(date: Day, agentId: string | null): Query<Payment[]> {
  return wholeListQuery(
    '/payments',
    agentId ? { date, agent_id: agentId } : { date, office: true },
  );
}
