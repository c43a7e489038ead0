import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { pagedQuery } from '../api/query';
import type { Book } from '../api/sync/book';
import type { Change } from '../api/sync/changes';
import type { CustomerRow } from '../api/sync/overlay/customers';
import { withHistoryChanges, type HistoryRow } from '../api/sync/overlay/history';
import { customerMatcher, prepareSearch } from '../lib/customerFilter';
import type { Customer, CustomerFilter } from '../lib/domain/types/customers';
import type { HistoryEntry } from '../lib/domain/types/ledger';
import type { Loaded, LoadedList } from '../lib/loading';
import { useOnlineCall } from './useOnlineCall';
import { usePagedRead, usePages, useRefresh } from './useRead';
import { useIsShown, useStoreWhileShown } from './useShown';
import { useSession, useSyncState, useWorkspace } from './WorkspaceProvider';

export type { CustomerRow, HistoryRow };

// Work that can wait is done once the screen has been drawn.
const SETTLE_MS = 600;
const NO_HISTORY: HistoryEntry[] = [];

export function useBook(): Book {
  const workspace = useWorkspace();
  useStoreWhileShown(workspace.round.state);
  useSyncState();
  return workspace.book();
}

/** The server's list, for a phone that does not hold every customer. Its rows join the book. */
function useListedCustomers(filter: CustomerFilter, book: Book): LoadedList<CustomerRow> {
  const { round } = useWorkspace();
  const { pages, ...list } = usePages(pagedQuery('GET /customers', { query: filter }), !book.whole);
  useEffect(() => {
    if (!book.whole) {
      pages?.forEach(page => round.keep(page.data.items, page));
    }
  }, [pages, round, book.whole]);
  const data = useMemo(
    () => pages?.flatMap(page => page.data.items.map(item => book.find(item.id) ?? item)),
    [pages, book],
  );
  return { ...list, data };
}

/** With `sticky`, a row that stops matching stays in place until the filter changes. The filter must be stable. */
export function useCustomers(filter: CustomerFilter, sticky = false): LoadedList<CustomerRow> {
  const book = useBook();
  const listed = useListedCustomers(filter, book);
  const select = useMemo(() => {
    const matches = customerMatcher(filter);
    const stillBelongs = customerMatcher({ ...filter, state: undefined });
    const shown = new Set<string>();
    return (row: CustomerRow): boolean =>
      matches(row) ? !sticky || Boolean(shown.add(row.id)) : shown.has(row.id) && stillBelongs(row);
  }, [filter, sticky]);
  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(book.rows), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [book]);
  const onPhone = book.whole || (listed.failed && !listed.data && book.rows.length > 0);
  const rows = useMemo(
    () => (onPhone ? book.rows.filter(select) : undefined),
    [onPhone, book, select],
  );
  return rows ? { data: rows, failed: false, refresh: listed.refresh } : listed;
}

/** Shows the phone's copy at once, and asks the server for a newer one. */
export function useCustomer(id: string): Loaded<CustomerRow> & { gone: boolean } {
  const { round, outbox } = useWorkspace();
  const book = useBook();
  const isUnsent = outbox.entries.some(({ write }) => write.id === id && write.action === 'create');
  const { isError, isSuccess } = useQuery({
    queryKey: ['customer', id],
    queryFn: () => round.refreshCustomer(id).then(() => null),
    enabled: useIsShown() && !isUnsent,
  });
  const data = book.find(id);
  return { data, failed: isError, gone: isSuccess && !data, refresh: useRefresh() };
}

export function useHistory({ id, balance }: Customer): LoadedList<HistoryRow> {
  const { name, agent_id: agentId } = useSession();
  const overlay = useCallback(
    (rows: readonly HistoryEntry[], changes: readonly Change[]) =>
      withHistoryChanges(rows, changes, { id, balance }, { name, agentId }),
    [id, balance, name, agentId],
  );
  return usePagedRead(pagedQuery('GET /customers/:id/history', { id }), overlay, NO_HISTORY);
}

/** The password is fetched for each reveal and lives only in this screen. */
export function usePortalPassword(id: string): { password: string | null; toggle(): void } {
  const [password, setPassword] = useState<string | null>(null);
  const { call } = useOnlineCall();
  return {
    password,
    toggle: () =>
      password === null
        ? call(
            client => client('GET /customers/:id/portal-password', { id }),
            answer => setPassword(answer.portal_password),
          )
        : setPassword(null),
  };
}
