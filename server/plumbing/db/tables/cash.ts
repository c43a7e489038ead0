import type { Instant } from '../../../../src/lib/domain/calendar';
import type { Money } from '../../../../src/lib/domain/money';
import type { ReviewState } from '../../../../src/lib/domain/types/cash';
import type { PaymentMethod } from '../../../../src/lib/domain/types/ledger';
import type { CompanyRecord, Voidable } from './common';

export interface PaymentReviewsTable extends CompanyRecord {
  /** The id that the phone sent. `id` differs only when another review had it first. */
  claimed_id: string;
  collector_key: number;
  /** As handed in: the company may have no such customer. */
  customer_id: string;
  amount: Money;
  method: PaymentMethod;
  note: string;
  paid_at: Instant;
  reason: string;
  state: ReviewState;
  decided_at: Instant | null;
  decision_reason: string | null;
}

interface HandoversTable extends CompanyRecord, Voidable {
  agent_key: number;
  amount: Money;
  expected: Money;
  note: string;
  received_by_name: string;
}

export interface CashTables {
  payment_reviews: PaymentReviewsTable;
  handovers: HandoversTable;
}
