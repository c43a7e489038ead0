import { useCallback } from 'react';
import { pagedQuery } from '../api/query';
import type { Change } from '../api/sync/changes';
import { withHistoryChanges, type HistoryRow } from '../api/sync/overlay/history';
import type { Customer } from '../lib/domain/types/customers';
import type { HistoryEntry } from '../lib/domain/types/ledger';
import type { LoadedList } from '../lib/loading';
import { usePagedRead } from './useRead';
import { useSession } from './WorkspaceProvider';

export { voidOf, type HistoryRow, type Voidable } from '../api/sync/overlay/history';

const NO_HISTORY: HistoryEntry[] = [];

export function useHistory(customer: Customer): LoadedList<HistoryRow> & { lacksLines: boolean } {
  const { name, agent_id: agentId } = useSession();
  const overlay = useCallback(
    (rows: readonly HistoryEntry[], changes: readonly Change[]) =>
      withHistoryChanges(rows, changes, customer, { name, agentId }),
    [customer, name, agentId],
  );
  const { data, ...list } = usePagedRead(
    pagedQuery('GET /customers/:id/history', { id: customer.id }),
    overlay,
    NO_HISTORY,
  );
  return { ...list, data: data?.rows, lacksLines: data?.lacksLines ?? false };
}
