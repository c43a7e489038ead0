// Totals of bills over all months, without reading the millions that a company may have.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BillState } from '../../src/lib/domain/ledger';
import { balance } from '../customers/scoping';
import type { Db } from '../db/database';
import { countWhere, sumOf } from '../db/expressions';
import { IN_STATE } from './figures';

type Condition = RawBuilder<SqlBool>;

async function countAll(db: Db, customers: Condition): Promise<number> {
  const query = db.selectFrom('subscriptions as s').select(sumOf(sql`s.bill_count`).as('count'));
  return (await query.where(customers).executeTakeFirstOrThrow()).count;
}

/** Money settles the oldest debt first, so a customer's unpaid bills are their newest few. */
async function countUnpaid(db: Db, customers: Condition, counted: Condition): Promise<number> {
  const step = sql`
    s.customer_key, s.old_balance, s.credits, b.previous_run_key as last_run_key,
      case when ${counted} then 1 else 0 end as counted`;
  // Given "=" for "between", PostgreSQL hashes every bill again at each step.
  const newestIfUnpaid = sql`
    bills as b where b.run_key = s.last_run_key and b.customer_key between s.customer_key and s.customer_key
      and not ${IN_STATE.paid}`;
  const { rows } = await sql<{ count: number }>`
    with recursive unpaid as (
      select ${step} from subscriptions as s cross join ${newestIfUnpaid} and ${balance} > 0 and ${customers}
      union all
      select ${step} from unpaid as s cross join ${newestIfUnpaid}
    )
    select ${countWhere(sql`counted = 1`)} as count from unpaid`.execute(db);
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
  const unpaid = state ? await countUnpaid(db, customers, sql`true`) : 0;
  return (await countAll(db, customers)) - unpaid;
}
