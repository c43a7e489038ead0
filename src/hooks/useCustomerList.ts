import { useEffect, useMemo } from 'react';
import { pagedQuery } from '../api/query';
import type { KnownCustomers } from '../api/sync/knownCustomers';
import { customerMatcher, prepareSearch } from '../lib/customerFilter';
import type { CustomerFilter } from '../lib/domain/types/customers';
import type { LoadedList } from '../lib/loading';
import { useKnownCustomers, type CustomerRow } from './useCustomers';
import { usePages } from './useRead';
import { useWorkspace } from './WorkspaceProvider';

// Work that can wait is done once the screen has been drawn.
const SETTLE_MS = 600;

/** The server's list, for a phone that does not hold every customer. Its rows join the known. */
function useListedCustomers(
  filter: CustomerFilter,
  known: KnownCustomers,
): LoadedList<CustomerRow> {
  const { round } = useWorkspace();
  const { pages, ...list } = usePages(
    pagedQuery('GET /customers', { query: filter }),
    !known.whole,
  );
  useEffect(() => {
    if (!known.whole) {
      pages?.forEach(page => round.keep({ ...page, data: page.data.items }));
    }
  }, [pages, round, known.whole]);
  const data = useMemo(
    () => pages?.flatMap(page => page.data.items.map(item => known.find(item.id) ?? item)),
    [pages, known],
  );
  return { ...list, data };
}

/** With `sticky`, a row that stops matching stays in place until the filter changes. The filter must be stable. */
export function useCustomers(filter: CustomerFilter, sticky = false): LoadedList<CustomerRow> {
  const known = useKnownCustomers();
  const listed = useListedCustomers(filter, known);
  const select = useMemo(() => {
    const matches = customerMatcher(filter);
    const stillBelongs = customerMatcher({ ...filter, state: undefined });
    const shown = new Set<string>();
    return (row: CustomerRow): boolean =>
      matches(row) ? !sticky || Boolean(shown.add(row.id)) : shown.has(row.id) && stillBelongs(row);
  }, [filter, sticky]);
  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(known.rows), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [known]);
  const onPhone = known.whole || (listed.failed && !listed.data && known.rows.length > 0);
  const rows = useMemo(
    () => (onPhone ? known.rows.filter(select) : undefined),
    [onPhone, known, select],
  );
  return rows ? { data: rows, failed: false, refresh: listed.refresh } : listed;
}
