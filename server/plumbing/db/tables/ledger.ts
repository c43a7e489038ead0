import type { Generated } from 'kysely';
import type { Instant, Period } from '../../../../src/lib/domain/calendar';
import type { Money } from '../../../../src/lib/domain/money';
import type {
  AdjustmentKind,
  BillRun,
  PaymentMethod,
} from '../../../../src/lib/domain/types/ledger';
import type { CompanyRecord, Flag, LedgerLine, Voidable } from './common';

interface OpeningEditsTable {
  key: Generated<number>;
  customer_key: number;
  from_amount: Money;
  to_amount: Money;
  edited_by_name: string;
  edited_at: Instant;
}

export interface BillRunsTable extends CompanyRecord {
  period: Period;
  state: BillRun['state'];
  /** The last customer key that the billing or cancelling under way has dealt with. */
  done_through: number;
  bill_count: Generated<number>;
  total: Generated<Money>;
  created_by_name: string;
  cancelled_at: Instant | null;
  cancelled_by_name: string | null;
  cancel_reason: string | null;
}

/** Its id comes from its run and customer, and its period and time are its run's. */
interface BillsTable extends LedgerLine {
  run_key: number;
  /** The subscription's totals just before it. Voiding an earlier entry lowers them. */
  debits_before: Money;
  credits_before: Money;
  /** What `last_run_key` goes back to when this bill is cancelled. */
  previous_run_key: number | null;
  cancelled: Generated<Flag>;
}

export interface PaymentsTable extends CompanyRecord, LedgerLine, Voidable {
  method: PaymentMethod;
  note: string;
  collector_key: number;
  bill_run_key: number | null;
  paid_at: Instant;
  /** The time that the phone gave, where `paid_at` differs from it. */
  claimed_paid_at: Instant | null;
}

interface AdjustmentsTable extends CompanyRecord, LedgerLine, Voidable {
  kind: AdjustmentKind;
  reason: string;
  recorded_by_name: string;
}

export interface LedgerTables {
  opening_edits: OpeningEditsTable;
  bill_runs: BillRunsTable;
  bills: BillsTable;
  payments: PaymentsTable;
  adjustments: AdjustmentsTable;
}
