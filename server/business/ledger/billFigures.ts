// A bill's figures, from `bills as b` and its customer's `subscriptions as s`.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BillState } from '../../../src/lib/domain/ledger';
import type { Money } from '../../../src/lib/domain/money';

export const previousBalance = sql<Money>`(s.old_balance + b.debits_before - b.credits_before)`;
export const totalDue = sql<Money>`(b.amount + ${previousBalance})`;
export const creditsSince = sql<Money>`(s.credits - b.credits_before)`;

/** `billStanding`'s states as SQL, for filters and counts. */
export const IN_STATE: Record<BillState, RawBuilder<SqlBool>> = {
  pending: sql`${creditsSince} = 0 and ${totalDue} > 0`,
  partial: sql`${creditsSince} > 0 and ${creditsSince} < ${totalDue}`,
  paid: sql`${creditsSince} >= ${totalDue}`,
};

/** The run's UUID with the customer's key as its last group, which saves storing and indexing one. */
export function billId(runId: string, customerKey: number): string {
  return runId.slice(0, -12) + customerKey.toString(16).padStart(12, '0');
}
