import { useCallback } from 'react';
import { pagedQuery, wholeListQuery } from '../api/query';
import type { Change } from '../api/sync/changes';
import { withPaymentChanges, type PaymentRow } from '../api/sync/overlay/payments';
import { dayIn, type Day } from '../lib/domain/calendar';
import { fold } from '../lib/domain/search';
import type { Payment } from '../lib/domain/types/ledger';
import type { LoadedList } from '../lib/loading';
import { useCompany, useToday } from './useCompany';
import { usePagedRead, useRead } from './useRead';
import { useSession } from './WorkspaceProvider';

export type { PaymentRow };

const NO_PAYMENTS: Payment[] = [];

function usePaymentOverlay(
  belongs: (row: PaymentRow) => boolean,
): (rows: readonly Payment[], changes: readonly Change[]) => PaymentRow[] {
  const { name, agent_id: agentId } = useSession();
  return useCallback(
    (rows, changes) => withPaymentChanges(rows, changes, { name, agentId }, belongs),
    [name, agentId, belongs],
  );
}

/** What one collector took on a day. A null agent is the office. */
export function useDayPayments(day: Day, agentId: string | null): LoadedList<PaymentRow> {
  const timeZone = useCompany().time_zone;
  const ownAgentId = useSession().agent_id;
  const belongs = useCallback(
    (row: PaymentRow) => row.agent_id === agentId && dayIn(timeZone, row.paid_at) === day,
    [agentId, day, timeZone],
  );
  // Only the user's own today is known without a read: it is what this device has saved.
  const isOwnToday = useToday() === day && ownAgentId === agentId;
  return useRead(
    wholeListQuery('GET /payments', {
      query: agentId ? { date: day, agent_id: agentId } : { date: day, office: 'true' },
    }),
    usePaymentOverlay(belongs),
    isOwnToday ? NO_PAYMENTS : undefined,
  );
}

export function useReceipts(q: string): LoadedList<PaymentRow> {
  const belongs = useCallback(
    (row: PaymentRow) => fold(`${row.receipt_number} ${row.customer_name}`).includes(fold(q)),
    [q],
  );
  return usePagedRead(
    pagedQuery('GET /payments', { query: { q: q || undefined } }),
    usePaymentOverlay(belongs),
    NO_PAYMENTS,
  );
}
