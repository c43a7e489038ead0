// The only code, beside bill runs, that moves a customer's running totals.
import { sql, type RawBuilder, type Selectable, type SqlBool, type Updateable } from 'kysely';
import type { Instant } from '../../src/lib/domain/calendar';
import { add, subtract, type Money } from '../../src/lib/domain/money';
import type { Voiding } from '../../src/lib/domain/types/ledger';
import type { Db } from '../db/database';
import { keyOf } from '../db/expressions';
import { optionalText } from '../db/records';
import type { SubscriptionsTable } from '../db/tables';
import type { Scope } from '../scope';

/** A customer's totals, read under their lock. */
export type Ledger = Selectable<SubscriptionsTable>;

export interface Movement {
  side: 'debits' | 'credits';
  amount: Money;
}

export function balanceOf(ledger: Pick<Ledger, 'old_balance' | 'debits' | 'credits'>): Money {
  return subtract(add(ledger.old_balance, ledger.debits), ledger.credits);
}

/** Bills are stored by run, so one customer's are found by looking into each of the company's runs. */
export function billsOf(owner: Pick<Ledger, 'company_key' | 'customer_key'>): RawBuilder<SqlBool> {
  return sql`run_key in (select key from bill_runs where company_key = ${owner.company_key}) and customer_key = ${owner.customer_key}`;
}

export function voidingBy(
  scope: Scope,
  now: Instant,
  reason: string | null | undefined,
): Voiding & { voided: 1 } {
  return {
    voided: 1,
    voided_at: now,
    voided_by_name: scope.userName,
    void_reason: optionalText(reason),
  };
}

/** Takes the lock of any customer of the company, by id or key. The caller checks the agent. */
export function lockLedger(
  tx: Db,
  scope: Scope,
  customer: string | number,
): Promise<Ledger | undefined> {
  return tx
    .selectFrom('subscriptions')
    .selectAll()
    .where('company_key', '=', scope.companyKey)
    .where(
      'customer_key',
      '=',
      typeof customer === 'number' ? customer : keyOf('customers', scope, customer),
    )
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateLedger(
  tx: Db,
  ledger: Ledger,
  change: Updateable<SubscriptionsTable>,
): Promise<void> {
  await tx
    .updateTable('subscriptions')
    .set(change)
    .where('company_key', '=', ledger.company_key)
    .where('customer_key', '=', ledger.customer_key)
    .execute();
}

/** Counts a new entry in the totals, and answers its place in the ledger. */
export async function postEntry(
  tx: Db,
  ledger: Ledger,
  { side, amount }: Movement,
  also: Updateable<SubscriptionsTable> = {},
): Promise<number> {
  const last_seq = ledger.last_seq + 1;
  await updateLedger(tx, ledger, { ...also, [side]: add(ledger[side], amount), last_seq });
  return last_seq;
}

/** Takes a voided entry out of the totals, and out of what each later bill brought forward. */
export async function reverseEntry(
  tx: Db,
  ledger: Ledger,
  { side, amount, seq }: Movement & { seq: number },
): Promise<void> {
  const before = `${side}_before` as const;
  await updateLedger(tx, ledger, { [side]: subtract(ledger[side], amount) });
  await tx
    .updateTable('bills')
    .set(before, sql<Money>`${sql.ref(before)} - ${amount}`)
    .where(billsOf(ledger))
    .where('seq', '>', seq)
    .execute();
}

export async function setOldBalance(
  tx: Db,
  ledger: Ledger,
  amount: Money,
  by: { edited_by_name: string; edited_at: Instant },
): Promise<void> {
  if (amount !== ledger.old_balance) {
    await updateLedger(tx, ledger, { old_balance: amount });
    await tx
      .insertInto('opening_edits')
      .values({
        ...by,
        customer_key: ledger.customer_key,
        from_amount: ledger.old_balance,
        to_amount: amount,
      })
      .execute();
  }
}
