import { receiptNumber } from '../../../lib/domain/ledger';
import { normalAmount } from '../../../lib/domain/money';
import type { Payment } from '../../../lib/domain/types/ledger';
import { markOf, type Change, type Marked } from '../changes';
import { isPayment } from '../writes';
import type { Writer } from './history';

export type PaymentRow = Marked<
  Pick<
    Payment,
    | 'id'
    | 'customer_id'
    | 'customer_name'
    | 'amount'
    | 'method'
    | 'state'
    | 'receipt_number'
    | 'paid_at'
    | 'agent_id'
    | 'collector_name'
  >
>;

/** Adds this device's payments that `belongs` in the list, newest first, and marks its voids. */
export function withPaymentChanges(
  loaded: readonly PaymentRow[],
  changes: readonly Change[],
  writer: Writer,
  belongs: (row: PaymentRow) => boolean,
): PaymentRow[] {
  const rows = new Map(loaded.map(row => [row.id, row]));
  for (const change of changes) {
    const { write, label } = change;
    const current = rows.get(write.id);
    if (isPayment(write) && !current) {
      const { customer_id, amount, method, paid_at } = write.body;
      const row: PaymentRow = {
        id: write.id,
        customer_id,
        customer_name: label,
        amount: normalAmount(amount),
        method,
        state: 'successful',
        receipt_number: receiptNumber(write.id),
        paid_at,
        agent_id: writer.agentId,
        collector_name: writer.name,
        sync: markOf(change),
      };
      if (belongs(row)) {
        rows.set(row.id, row);
      }
    } else if (write.action === 'void' && current) {
      rows.set(write.id, { ...current, state: 'voided', sync: markOf(change) });
    }
  }
  return [...rows.values()].sort((a, b) => Date.parse(b.paid_at) - Date.parse(a.paid_at));
}
