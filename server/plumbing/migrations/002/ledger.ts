import { sql } from 'kysely';
import { searchText } from '../../../../src/lib/domain/searchRule';
import type { Db } from '../../db/database';
import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

const NOTES_AT_ONCE = 2000;

async function indexNotes(tx: Db): Promise<void> {
  const noted = tx.selectFrom('payments').select(['key', 'note']).where('note', '!=', '');
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { key: number; note: string }[] = await noted
      .where('key', '>', after)
      .orderBy('key')
      .limit(NOTES_AT_ONCE)
      .execute();
    if (rows.length > 0) {
      const values = sql.join(
        rows.map(row => sql`(${sql.lit(row.key)}, ${searchText({ name: row.note })})`),
      );
      await sql`
        with texts (key, note) as (values ${values})
        update payments set search_note = (select note from texts where key = payments.key)
        where key in (select key from texts)
      `.execute(tx);
    }
    after = rows[NOTES_AT_ONCE - 1]?.key;
  }
}

// Release 1.0.0 stored no plan, so a package's price in a run is read from the bills it had made.
const PLAN_UNFINISHED_RUNS = `
  with charged as materialized (
    select r.key as run_key, s.package_key, b.amount, count(*) as times
    from bill_runs as r
    cross join bills as b
    join subscriptions as s on s.company_key = r.company_key and s.customer_key = b.customer_key
    where r.state = 'billing' and b.run_key = r.key
    group by r.key, s.package_key, b.amount
  )
  insert into planned_bills (run_key, customer_key, amount)
  select r.key, s.customer_key, coalesce(
    (select amount from charged where run_key = r.key and package_key = s.package_key order by times desc limit 1),
    (select monthly_price from packages where key = s.package_key)
  )
  from bill_runs as r
  cross join subscriptions as s
  where r.state = 'billing' and s.company_key = r.company_key and s.customer_key > r.done_through
    and s.connected = 1 and substr(s.registration_date, 1, 7) <= r.period
    and coalesce(s.first_period, r.period) <= r.period
    and not exists (
      select 1 from bills
      where run_key in (select key from bill_runs where company_key = r.company_key and period = r.period)
        and customer_key = s.customer_key and cancelled = 0
    )`;

export const ledger: Migration = kind => {
  const { int, text, clustered } = COLUMN_TYPES[kind];
  // An index row of PostgreSQL's is too small for the text.
  const searchable = kind === 'sqlite' ? ', search_note' : '';
  const texts = (table: string, columns: string[]): string[] =>
    columns.map(column => `alter table ${table} add column ${column} ${text}`);
  return [
    ...texts('payments', ['claimed_paid_at', 'recorded_by_name', 'search_note']),
    ...texts('payment_reviews', ['claimed_paid_at', 'recorded_by_name']),
    indexNotes,
    `create index noted_payments on payments (company_key, customer_key${searchable}) where search_note is not null`,

    ...texts('bills', ['id', 'created_at', 'created_by_name']),
    ...texts('bills', ['cancelled_at', 'cancelled_by_name', 'cancel_reason']),
    'create index single_bills on bills (id) where id is not null',

    ...texts('bill_runs', ['request_id']),
    ...['singles', 'cancelled_count', 'cancelled_total'].map(
      column => `alter table bill_runs add column ${column} ${int} not null default 0`,
    ),
    `update bill_runs set (cancelled_count, cancelled_total) = (
      select count(*), coalesce(sum(amount), 0) from bills where run_key = bill_runs.key and cancelled = 1
    ) where state in ('cancelling', 'cancelled')`,

    `create table planned_bills (
      run_key ${int} not null,
      customer_key ${int} not null,
      amount ${int} not null,
      primary key (run_key, customer_key)
    ) ${clustered}`,
    PLAN_UNFINISHED_RUNS,
    // Until it has sampled the new columns, PostgreSQL reads every payment to find the noted ones.
    ...(kind === 'postgres' ? ['analyze payments, bills, subscriptions'] : []),
  ];
};
