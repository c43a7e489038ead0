import type { Instant, Period } from '../calendar';
import type { BillState } from '../ledger';
import type { Amount } from '../money';
import type { Page } from './http';

export const PAYMENT_METHODS = ['cash', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ADJUSTMENT_KINDS = ['charge', 'discount'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** Who undid an entry, when and why. All null while it stands. */
export interface Voiding {
  voided_at: Instant | null;
  voided_by_name: string | null;
  void_reason: string | null;
}

export interface Bill {
  id: string;
  company_id: string;
  customer_id: string;
  run_id: string;
  period: Period;
  amount: Amount;
  previous_balance: Amount;
  total_due: Amount;
  paid_amount: Amount;
  /** Live payments and discounts recorded after it, also those beyond its total. */
  credited_since: Amount;
  /** Its place in the customer's ledger. */
  seq: number;
  remaining: Amount;
  state: BillState;
  carried_forward: boolean;
  customer_name: string;
  customer_phone: string;
  customer_balance: Amount;
  created_at: Instant;
}

export interface BillPreview {
  new_count: number;
  total: Amount;
  /** Each customer left out counts once, under the first reason that holds. */
  skipped: {
    already_billed: number;
    disconnected: number;
    registered_later: number;
    covered_by_import: number;
  };
}

export interface BillRunResult extends Omit<Page<Bill>, 'total'> {
  run_id: string | null;
  new_count: number;
  total: Amount;
}

export interface BillRun {
  id: string;
  period: Period;
  /** `billing` and `cancelling` are under way or interrupted; repeating the call finishes them. */
  state: 'billing' | 'live' | 'cancelling' | 'cancelled';
  count: number;
  total: Amount;
  created_at: Instant;
  created_by_name: string;
  cancelled_at: Instant | null;
  cancelled_by_name: string | null;
  cancel_reason: string | null;
  can_cancel: boolean;
  /** How many of its customers a new run would skip. Null unless `can_cancel`. */
  not_rebilled: number | null;
}

export interface Payment extends Voiding {
  id: string;
  company_id: string;
  customer_id: string;
  bill_id: string | null;
  amount: Amount;
  method: PaymentMethod;
  note: string;
  state: 'successful' | 'voided';
  receipt_number: string;
  collected_by: string;
  collector_name: string;
  /** The collector's agent id, or null for the office. */
  agent_id: string | null;
  customer_name: string;
  box_number: string;
  /** The customer's balance now. Null for an agent whose customer has moved away. */
  customer_balance: Amount | null;
  paid_at: Instant;
  created_at: Instant;
}

export interface Adjustment extends Voiding {
  id: string;
  customer_id: string;
  kind: AdjustmentKind;
  amount: Amount;
  reason: string;
  voided: boolean;
  recorded_by_name: string;
  customer_balance: Amount;
  created_at: Instant;
}

interface HistoryLine {
  id: string;
  /** Its place in the customer's ledger. The old balance has 0. */
  seq: number;
  amount: Amount;
  voided: boolean;
  running_balance: Amount;
  created_at: Instant;
}

interface RecordedLine extends HistoryLine, Voiding {
  recorded_by_name: string;
}

export interface OpeningEdit {
  from: Amount;
  to: Amount;
  edited_by_name: string;
  edited_at: Instant;
}

export type HistoryEntry =
  | (RecordedLine & { kind: 'bill'; period: Period; state: BillState | null })
  | (RecordedLine & {
      kind: 'payment';
      method: PaymentMethod;
      /** The collector's agent id, or null for the office. */
      agent_id: string | null;
      note: string;
      receipt_number: string;
      paid_at: Instant;
    })
  | (RecordedLine & { kind: AdjustmentKind; reason: string })
  | (HistoryLine & { kind: 'opening'; edits: OpeningEdit[] });

export interface Summary {
  customers: { total: number; connected: number; disconnected: number };
  billed: Amount;
  collected: Amount;
  payment_count: number;
  pending: Amount;
  bills: Record<BillState, number>;
}
