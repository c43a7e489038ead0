import { useIsFetching } from '@tanstack/react-query';
import { getQuery } from '../api/query';
import type { Period } from '../lib/domain/calendar';
import type { BillPreview, BillRun, BillRunResult } from '../lib/domain/types/ledger';
import type { Loaded } from '../lib/loading';
import { useOnlineCall } from './useOnlineCall';
import { asRead, useRead } from './useRead';

export function useBillPreview(period: Period): Loaded<BillPreview> & { fresh: boolean } {
  const query = getQuery('GET /bills/preview', { query: { period } });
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
  const { data } = useRead(getQuery('GET /bill-runs', { query: { limit: '6' } }), asRead);
  const { busy, call } = useOnlineCall({ rereads: true });
  return {
    recent: data?.items ?? [],
    busy,
    generate: (period, onDone) =>
      call(client => client('POST /bills/generate', { body: { period } }), onDone),
    cancel: (run, reason) =>
      call(client => client('POST /bill-runs/:id/cancel', { id: run.id, body: { reason } })),
  };
}
