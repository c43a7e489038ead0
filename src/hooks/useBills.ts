import { useMemo } from 'react';
import type { Input } from '../api/client';
import { pagedQuery, type PagedQuery } from '../api/query';
import { changesBeyond } from '../api/sync/changes';
import { withBillChanges, type BillRow } from '../api/sync/overlay/bills';
import { customerMatcher } from '../lib/customerFilter';
import type { Period } from '../lib/domain/calendar';
import type { BillState } from '../lib/domain/ledger';
import type { Bill } from '../lib/domain/types/ledger';
import type { LoadedList } from '../lib/loading';
import { useKnownCustomers } from './useCustomers';
import { usePages, type PagedRead } from './useRead';
import { useSummary } from './useSummary';
import { useSyncState } from './WorkspaceProvider';

export type { BillRow };

type BillFilter = Input<'GET /bills'>['query'] & { period: Period };

function billsQuery(query: BillFilter): PagedQuery<Bill> {
  return pagedQuery('GET /bills', { query });
}

function useBillRows(pages: PagedRead<Bill>['pages']): BillRow[] | undefined {
  const sync = useSyncState();
  return useMemo(
    () =>
      pages?.flatMap(({ data, holds }) => withBillChanges(data.items, changesBeyond(holds, sync))),
    [pages, sync],
  );
}

/** Offline, a filter that was never read is applied to the month's bills that were. */
export function useBills(filter: BillFilter): LoadedList<BillRow> {
  const known = useKnownCustomers();
  const read = usePages(billsQuery(filter));
  const month = usePages(billsQuery({ period: filter.period }));
  const isUnread = read.failed && !read.pages;
  const rows = useBillRows(isUnread ? month.pages : read.pages);
  if (!isUnread) {
    return { ...read, data: rows };
  }
  const isFound = customerMatcher({ q: filter.q });
  const matches = ({ state, customer_id }: Bill): boolean => {
    const customer = known.find(customer_id);
    return state === (filter.state ?? state) && (customer ? isFound(customer) : !filter.q);
  };
  return { ...read, data: rows?.filter(matches) };
}

export function useBillCounts(period: Period): ((state: BillState) => number) | undefined {
  const counts = useSummary(period, useBillRows(usePages(billsQuery({ period })).pages)).data
    ?.bills;
  return counts && (state => counts[state]);
}

/** Reads the month's first bills, so that Payments opens at once and offline. */
export function useBillsReadAhead(period: Period): void {
  usePages(billsQuery({ period }));
}
