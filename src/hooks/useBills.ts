import { useMemo } from 'react';
import type { Input } from '../api/client';
import { pagedQuery, type PagedQuery } from '../api/query';
import { changesSince, isAnswered, type Change, type Marked } from '../api/sync/changes';
import { withBillChanges } from '../api/sync/overlay/bills';
import { customerMatcher } from '../lib/customerFilter';
import type { Period } from '../lib/domain/calendar';
import type { BillState } from '../lib/domain/ledger';
import type { Bill } from '../lib/domain/types/ledger';
import type { LoadedList } from '../lib/loading';
import { useBook } from './useCustomers';
import { usePages, type PagedRead } from './useRead';
import { useSummary } from './useSummary';
import { useSyncState } from './WorkspaceProvider';

type BillFilter = Input<'GET /bills'>['query'] & { period: Period };

function billsQuery(query: BillFilter): PagedQuery<Bill> {
  return pagedQuery('GET /bills', { query });
}

function everyChange(): boolean {
  return true;
}

function useBillRows(
  pages: PagedRead<Bill>['pages'],
  counts: (change: Change) => boolean = everyChange,
): Marked<Bill>[] | undefined {
  const sync = useSyncState();
  const book = useBook();
  return useMemo(
    () =>
      pages?.flatMap(page => {
        const changes = changesSince(page, sync).filter(counts);
        return page.data.items.map(bill =>
          withBillChanges(bill, changes, book.find(bill.customer_id)?.balance),
        );
      }),
    [pages, sync, book, counts],
  );
}

/** Offline, a filter that was never read is applied to the month's bills that were. */
export function useBills(filter: BillFilter): LoadedList<Marked<Bill>> {
  const book = useBook();
  const read = usePages(billsQuery(filter));
  const month = usePages(billsQuery({ period: filter.period }));
  const isUnread = read.failed && !read.pages;
  const rows = useBillRows(isUnread ? month.pages : read.pages);
  if (!isUnread) {
    return { ...read, data: rows };
  }
  const isFound = customerMatcher({ q: filter.q });
  const matches = ({ state, customer_id }: Bill): boolean => {
    const customer = book.find(customer_id);
    return state === (filter.state ?? state) && (customer ? isFound(customer) : !filter.q);
  };
  return { ...read, data: rows?.filter(matches) };
}

/** The server's counts, moved by the waiting entries of the bills that are loaded. */
export function useBillCounts(period: Period): ((state: BillState) => number) | undefined {
  const counts = useSummary(period).data?.bills;
  const month = usePages(billsQuery({ period }));
  const before = useBillRows(month.pages, isAnswered) ?? [];
  const after = useBillRows(month.pages) ?? [];
  const inState = (rows: Bill[], state: BillState): number =>
    rows.filter(row => row.state === state).length;
  return counts && (state => counts[state] - inState(before, state) + inState(after, state));
}

/** Reads the month's first bills, so that Payments opens at once and offline. */
export function useBillsReadAhead(period: Period): void {
  usePages(billsQuery({ period }));
}
