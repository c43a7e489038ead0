import { useIsFetching } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  billsQuery,
  cancelRun,
  generateBills,
  previewQuery,
  recentRunsQuery,
  summaryQuery,
  type BillFilter,
} from '../api/bills';
import { changesSince, type Change, type Marked } from '../api/sync/changes';
import { withBillChanges } from '../api/sync/overlay/bills';
import { withSummaryChanges } from '../api/sync/overlay/figures';
import type { Period } from '../lib/domain/calendar';
import type {
  Bill,
  BillPreview,
  BillRun,
  BillRunResult,
  Summary,
} from '../lib/domain/types/ledger';
import type { Loaded, LoadedList } from '../lib/loading';
import { useCompany } from './useCompany';
import { useBook } from './useCustomers';
import { useOnlineCall } from './useOnlineCall';
import { asRead, usePages, useRead } from './useRead';
import { useSession, useSyncState } from './WorkspaceProvider';

// A month that began while the phone was offline.
const NEW_MONTH: Summary = {
  customers: { total: 0, connected: 0, disconnected: 0 },
  billed: '0.00',
  collected: '0.00',
  payment_count: 0,
  pending: '0.00',
  bills: { pending: 0, partial: 0, paid: 0 },
};

export function useSummary(period: Period): Loaded<Summary> {
  const book = useBook();
  const { agent_id: agentId } = useSession();
  const timeZone = useCompany().time_zone;
  const overlay = useCallback(
    (summary: Summary, changes: readonly Change[]) =>
      withSummaryChanges(summary, changes, { period, book, agentId, timeZone }),
    [period, book, agentId, timeZone],
  );
  return useRead(summaryQuery(period), overlay, agentId && book.whole ? NEW_MONTH : undefined);
}

export function useBills(filter: BillFilter): LoadedList<Marked<Bill>> {
  const { pages, ...list } = usePages(billsQuery(filter));
  const sync = useSyncState();
  const data = useMemo(
    () =>
      pages?.flatMap(page => {
        const changes = changesSince(page, sync);
        return page.data.items.map(bill => withBillChanges(bill, changes));
      }),
    [pages, sync],
  );
  return { ...list, data };
}

export function useBillPreview(period: Period): Loaded<BillPreview> & { fresh: boolean } {
  const query = previewQuery(period);
  const preview = useRead(query, asRead);
  const isBeingRead = useIsFetching({ queryKey: [query.key] }) > 0;
  return { ...preview, fresh: !preview.failed && !isBeingRead };
}

export interface BillRuns {
  recent: readonly BillRun[];
  busy: boolean;
  generate(period: Period, onDone: (result: BillRunResult) => void): void;
  cancel(run: BillRun, reason: string): void;
}

export function useBillRuns(): BillRuns {
  const { data } = useRead(recentRunsQuery, asRead);
  const { busy, call } = useOnlineCall({ rereads: true });
  return {
    recent: data?.items ?? [],
    busy,
    generate: (period, onDone) => call(client => generateBills(client, period), onDone),
    cancel: (run, reason) => call(client => cancelRun(client, run.id, reason)),
  };
}
