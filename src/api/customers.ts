import type { HistoryEntry } from '../lib/domain/types/ledger';
import type { Customer, CustomerFilter, RoundPage } from '../lib/domain/types/records';
import { having, type Client } from './client';
import { pagedQuery, type PagedQuery } from './query';

export function customersQuery(filter: CustomerFilter): PagedQuery<Customer> {
  return pagedQuery('/customers', filter);
}

export function historyQuery(customerId: string): PagedQuery<HistoryEntry> {
  return pagedQuery(`/customers/${customerId}/history`);
}

export function fetchCustomer(client: Client, id: string): Promise<Customer> {
  return client({ url: `/customers/${id}`, accepts: having('balance') });
}

export function fetchRoundPage(
  client: Client,
  params: { cursor?: string; version?: string },
): Promise<RoundPage> {
  return client({ url: '/round', params, accepts: having('version') });
}

export async function revealPortalPassword(client: Client, id: string): Promise<string> {
  const answer = await client<{ portal_password: string | null }>({
    url: `/customers/${id}/portal-password`,
    accepts: having('portal_password'),
  });
  return answer.portal_password ?? '';
}
