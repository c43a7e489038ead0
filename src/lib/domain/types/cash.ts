import type { Instant } from '../calendar';
import type { Amount } from '../money';
import type { Payment, PaymentMethod, Voiding } from './ledger';

export const REVIEW_STATES = ['open', 'accepted', 'rejected'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

/** The reason of a payment that the server had acknowledged, and then lacked. */
export const RECOVERED = 'RECOVERED';

export interface PaymentReview {
  /** The payment's id. */
  id: string;
  state: ReviewState;
  customer_id: string;
  /** The three customer fields are null for an agent. Where the company has no such customer, so is the balance, and the others are the phone's. */
  customer_name: string | null;
  box_number: string | null;
  customer_balance: Amount | null;
  amount: Amount;
  method: PaymentMethod;
  note: string;
  /** Why it was refused. The app sends the error code. */
  reason: string;
  agent_id: string | null;
  collector_name: string;
  paid_at: Instant;
  created_at: Instant;
  decided_at: Instant | null;
  decision_reason: string | null;
  /** While it is open: a payment of the same amount for that customer, recorded since. It may be this one typed again. */
  twin: Payment | null;
}

/** A payment that made an advance which its collector did not see coming. */
export interface DoublePayment {
  /** The payment's. */
  id: string;
  payment: Payment;
  earlier: Payment;
}

/** One collector's day. `cash_held` and `in_review` are as of now, whatever the day. */
export interface Collection extends Record<PaymentMethod, Amount> {
  /** Null for the office. */
  agent_id: string | null;
  name: string;
  count: number;
  cash_held: Amount;
  /** Cash payments in open reviews. */
  in_review: Amount;
  last_seen_at: Instant | null;
}

export interface Handover extends Voiding {
  id: string;
  agent_id: string;
  agent_name: string;
  amount: Amount;
  /** The cash held just before it. Later uploads and voids never change this. */
  expected: Amount;
  note: string;
  voided: boolean;
  received_by_name: string;
  created_at: Instant;
}
