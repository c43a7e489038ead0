import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../plumbing/db/database';
import { balance } from '../ledger/scoping';
import type { Run } from './runRows';

/**
 * How many unpaid bills of all months pass `counted`, without reading the millions that a company may have.
 * Money settles the oldest debt first, so it follows each debtor's bills back from their newest.
 */
export async function countUnpaid(
  db: Db,
  customers: RawBuilder<SqlBool>,
  runs: Run[],
  counted: RawBuilder<SqlBool>,
): Promise<number> {
  const isCounted = sql`case when ${counted} then 1 end`;
  const earlierRun = sql`case when s.old_balance + b.debits_before > s.credits then b.previous_run_key end`;
  // Only the run that last billed most of them is joined: for other joins PostgreSQL reads every bill.
  const largest = Math.max(...runs.map(run => run.bill_count));
  const usual = runs.find(run => run.bill_count * 2 >= largest)?.key ?? 0;
  const ofBill = sql`from bills as b where b.run_key = s.next_run and b.customer_key = s.customer_key`;
  const { rows } = await sql<{ count: number }>`
    with recursive steps (customer_key, old_balance, credits, counted, next_run) as (
      select s.customer_key, s.old_balance, s.credits, ${isCounted},
        case when b.run_key is null then s.last_run_key else ${earlierRun} end
      from subscriptions as s
      left join bills as b on b.run_key = ${usual} and s.last_run_key = ${usual} and b.customer_key = s.customer_key
      where ${balance} > 0 and ${customers}
      union all
      select s.customer_key, s.old_balance, s.credits, (select ${isCounted} ${ofBill}), (select ${earlierRun} ${ofBill})
      from steps as s where s.next_run is not null
    )
    select count(counted) as count from steps
  `.execute(db);
  return rows[0]?.count ?? 0;
}
