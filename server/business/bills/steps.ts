// A run or a cancellation moves through the customers one transaction at a time. Its progress is
// stored, so any request on any server process can take the next step.
import { sql, type RawBuilder, type Selectable, type SqlBool, type Updateable } from 'kysely';
import { add } from '../../../src/lib/domain/money';
import type { Db } from '../../plumbing/db/database';
import { rowCount, sumOf } from '../../plumbing/db/expressions';
import type { BillRunsTable } from '../../plumbing/db/tables/ledger';
import type { Scope } from '../../plumbing/scope';
import { inScope } from '../ledger/scoping';
import { owesFor, unbilledIn } from './eligibility';

/** Few enough that a payment waiting for one of them hardly notices. */
export const CUSTOMERS_PER_STEP = 2000;

export type Run = Selectable<BillRunsTable>;

type InStep = (column: string) => RawBuilder<SqlBool>;

async function lockNextCustomers(
  tx: Db,
  scope: Scope,
  after: number,
): Promise<{ count: number; last: number }> {
  const next = tx
    .selectFrom('subscriptions as s')
    .select('s.customer_key')
    .where(inScope(scope))
    .where('s.customer_key', '>', after)
    .orderBy('s.customer_key')
    .limit(CUSTOMERS_PER_STEP)
    .forNoKeyUpdate();
  return tx
    .selectFrom(next.as('locked'))
    .select([rowCount.as('count'), sql<number>`coalesce(max(customer_key), 0)`.as('last')])
    .executeTakeFirstOrThrow();
}

function billOfRun(run: Run, column: string): RawBuilder<number> {
  return sql`(select ${sql.ref(column)} from bills where run_key = ${run.key} and customer_key = s.customer_key)`;
}

async function bill(
  tx: Db,
  scope: Scope,
  run: Run,
  inStep: InStep,
): Promise<Updateable<BillRunsTable>> {
  await sql`
    insert into bills (run_key, customer_key, seq, amount, debits_before, credits_before, previous_run_key)
    select ${sql.lit(run.key)}, s.customer_key, s.last_seq + 1,
      (select monthly_price from packages where key = s.package_key), s.debits, s.credits, s.last_run_key
    from subscriptions as s
    where ${inScope(scope)} and ${inStep('s.customer_key')}
      and ${owesFor(run.period)} and ${await unbilledIn(tx, scope, run.period, run.key)}
  `.execute(tx);
  const amount = billOfRun(run, 'amount');
  await sql`
    update subscriptions as s
    set debits = debits + ${amount}, bill_count = bill_count + 1,
      last_seq = last_seq + 1, last_run_key = ${run.key}
    where ${inScope(scope)} and ${inStep('s.customer_key')} and ${amount} is not null
  `.execute(tx);
  const made = await tx
    .selectFrom('bills')
    .select([rowCount.as('count'), sumOf(sql`amount`).as('total')])
    .where('run_key', '=', run.key)
    .where(inStep('customer_key'))
    .executeTakeFirstOrThrow();
  return { bill_count: run.bill_count + made.count, total: add(run.total, made.total) };
}

// Only the latest run is ever cancelled, so no later bill has brought these amounts forward.
async function cancel(
  tx: Db,
  scope: Scope,
  run: Run,
  inStep: InStep,
): Promise<Updateable<BillRunsTable>> {
  await sql`
    update subscriptions as s
    set debits = debits - ${billOfRun(run, 'amount')}, bill_count = bill_count - 1,
      last_run_key = ${billOfRun(run, 'previous_run_key')}
    where ${inScope(scope)} and ${inStep('s.customer_key')} and s.last_run_key = ${run.key}
  `.execute(tx);
  await tx
    .updateTable('bills')
    .set({ cancelled: 1 })
    .where('run_key', '=', run.key)
    .where(inStep('customer_key'))
    .execute();
  return {};
}

export function isUnfinished(run: Pick<Run, 'state'>): boolean {
  return run.state === 'billing' || run.state === 'cancelling';
}

/** Answers the run as it stands afterwards. The caller holds the company's lock. */
export async function takeStep(tx: Db, scope: Scope, run: Run): Promise<Run> {
  const { count, last } = await lockNextCustomers(tx, scope, run.done_through);
  const inStep: InStep = column =>
    sql`${sql.ref(column)} > ${run.done_through} and ${sql.ref(column)} <= ${last}`;
  const isBilling = run.state === 'billing';
  const totals = await (isBilling ? bill : cancel)(tx, scope, run, inStep);
  const finished = isBilling ? 'live' : 'cancelled';
  return tx
    .updateTable('bill_runs')
    .set({
      ...totals,
      done_through: last,
      state: count < CUSTOMERS_PER_STEP ? finished : run.state,
    })
    .where('key', '=', run.key)
    .returningAll()
    .executeTakeFirstOrThrow();
}
