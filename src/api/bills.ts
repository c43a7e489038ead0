import type { Period } from '../lib/domain/calendar';
import type { BillState } from '../lib/domain/ledger';
import type { Page } from '../lib/domain/types/http';
import type {
  Bill,
  BillPreview,
  BillRun,
  BillRunResult,
  Summary,
} from '../lib/domain/types/ledger';
import { having, LONG_TIMEOUT_MS, type Client } from './client';
import { getQuery, pagedQuery, type PagedQuery, type Query } from './query';

export interface BillFilter {
  period: Period;
  state?: BillState;
  q?: string;
}

export const recentRunsQuery = getQuery<Page<BillRun>>('/bill-runs', 'items', { limit: 6 });

export function billsQuery(filter: BillFilter): PagedQuery<Bill> {
  return cursor => ({ ...pagedQuery<Bill>('/bills', filter)(cursor), sums: true });
}

export function summaryQuery(period: Period): Query<Summary> {
  return { ...getQuery<Summary>('/summary', 'billed', { period }), sums: true };
}

export function previewQuery(period: Period): Query<BillPreview> {
  return getQuery('/bills/preview', 'new_count', { period });
}

export function generateBills(client: Client, period: Period): Promise<BillRunResult> {
  return client({
    method: 'POST',
    url: '/bills/generate',
    data: { period },
    timeout: LONG_TIMEOUT_MS,
    accepts: having('new_count'),
  });
}

export function cancelRun(client: Client, id: string, reason: string): Promise<BillRun> {
  return client({
    method: 'POST',
    url: `/bill-runs/${id}/cancel`,
    data: { reason },
    timeout: LONG_TIMEOUT_MS,
    accepts: having('id'),
  });
}
