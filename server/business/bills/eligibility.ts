// Whom a run bills, as conditions on `subscriptions as s`.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import {
  addMonths,
  dayIn,
  lastDayOf,
  MAX_MONTHS_AHEAD,
  periodOf,
  type Instant,
  type Period,
} from '../../../src/lib/domain/calendar';
import { toAmount } from '../../../src/lib/domain/money';
import type { BillPreview } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { countWhere, rowCount, sumOf } from '../../plumbing/db/expressions';
import { invalid } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { inScope } from '../ledger/scoping';

type Condition = RawBuilder<SqlBool>;

export function requireBillablePeriod(scope: Scope, period: Period, now: Instant): void {
  if (period > addMonths(periodOf(dayIn(scope.timeZone, now)), MAX_MONTHS_AHEAD)) {
    throw invalid('period', `Choose a month at most ${MAX_MONTHS_AHEAD} months ahead.`);
  }
}

function registeredBy(period: Period): Condition {
  return sql`s.registration_date <= ${lastDayOf(period)}`;
}

export function owesFor(period: Period): Condition {
  return sql`(s.connected = 1 and ${registeredBy(period)} and (s.first_period is null or s.first_period <= ${period}))`;
}

/** Whether the customer has no live bill for the period. A run need not look into itself. */
export async function unbilledIn(
  db: Db,
  scope: Scope,
  period: Period,
  ownRunKey = 0,
): Promise<Condition> {
  const runs = await db
    .selectFrom('bill_runs')
    .select('key')
    .where('company_key', '=', scope.companyKey)
    .where('period', '=', period)
    .where('state', '!=', 'cancelled')
    .where('key', '!=', ownRunKey)
    .execute();
  if (runs.length === 0) {
    return sql`true`;
  }
  const keys = sql.join(runs.map(run => run.key));
  // A scalar subquery stays one index probe per customer, whatever PostgreSQL believes about a new run's size.
  const bill = sql`(select 1 from bills where run_key in (${keys}) and customer_key = s.customer_key and cancelled = 0 limit 1)`;
  // For the latest month, the first test settles nearly everyone.
  return sql`(coalesce(s.last_run_key, 0) not in (${keys}) and ${bill} is null)`;
}

export async function previewRun(
  db: Db,
  scope: Scope,
  period: Period,
  now: Instant,
): Promise<BillPreview> {
  requireBillablePeriod(scope, period, now);
  const customers = await db
    .selectFrom('subscriptions as s')
    .select(rowCount.as('count'))
    .where(inScope(scope))
    .executeTakeFirstOrThrow();
  const unbilled = await db
    .selectFrom('subscriptions as s')
    .innerJoin('packages as p', 'p.key', 's.package_key')
    .select([
      rowCount.as('count'),
      countWhere(sql`s.connected = 0`).as('disconnected'),
      countWhere(sql`s.connected = 1 and not ${registeredBy(period)}`).as('registered_later'),
      countWhere(owesFor(period)).as('owing'),
      sumOf(sql`p.monthly_price`, owesFor(period)).as('total'),
    ])
    .where(inScope(scope))
    .where(await unbilledIn(db, scope, period))
    .executeTakeFirstOrThrow();
  const { count, disconnected, registered_later, owing, total } = unbilled;
  return {
    new_count: owing,
    total: toAmount(total),
    skipped: {
      already_billed: customers.count - count,
      disconnected,
      registered_later,
      covered_by_import: count - disconnected - registered_later - owing,
    },
  };
}
