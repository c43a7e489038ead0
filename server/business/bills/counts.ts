// Totals of bills over all months, without reading the millions that a company may have.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BillState } from '../../../src/lib/domain/ledger';
import type { Db } from '../../plumbing/db/database';
import { sumOf } from '../../plumbing/db/expressions';
import { IN_STATE } from '../ledger/billFigures';
import { balance } from '../ledger/scoping';

type Condition = RawBuilder<SqlBool>;

async function countAll(db: Db, customers: Condition): Promise<number> {
  const query = db.selectFrom('subscriptions as s').select(sumOf(sql`s.bill_count`).as('count'));
  return (await query.where(customers).executeTakeFirstOrThrow()).count;
}

/** Money settles the oldest debt first, so a customer's unpaid bills are their newest few. */
async function countUnpaid(db: Db, customers: Condition, counted: Condition): Promise<number> {
  // Scalar subqueries stay one index probe each. Given a join, PostgreSQL reads every bill at each step.
  const ofBill = (column: string, condition: Condition): RawBuilder<number | null> => sql`(
    select ${sql.ref(column)} from bills as b
    where b.run_key = s.run_key and b.customer_key = s.customer_key and ${condition}
  )`;
  const earlierRun = ofBill('previous_run_key', sql`s.old_balance + b.debits_before > s.credits`);
  const { rows } = await sql<{ count: number }>`
    with recursive suspects (customer_key, old_balance, credits, run_key) as (
      select s.customer_key, s.old_balance, s.credits, s.last_run_key
      from subscriptions as s where ${balance} > 0 and ${customers}
      union all
      select s.customer_key, s.old_balance, s.credits, ${earlierRun}
      from suspects as s where s.run_key is not null
    )
    select count(${ofBill('run_key', counted)}) as count from suspects as s where s.run_key is not null
  `.execute(db);
  return rows[0]?.count ?? 0;
}

/** `customers` is a condition on `subscriptions as s`. */
export async function countOfAllMonths(
  db: Db,
  customers: Condition,
  state: BillState | undefined,
): Promise<number> {
  if (state && state !== 'paid') {
    return countUnpaid(db, customers, IN_STATE[state]);
  }
  const unpaid = state ? await countUnpaid(db, customers, sql`not ${IN_STATE.paid}`) : 0;
  return (await countAll(db, customers)) - unpaid;
}
