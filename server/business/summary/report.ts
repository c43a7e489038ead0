import { sql } from 'kysely';
import { addMonths, type Period } from '../../../src/lib/domain/calendar';
import { sum, toAmount, ZERO, type Amount, type Money } from '../../../src/lib/domain/money';
import type { Report, ReportMonth, ReportRow } from '../../../src/lib/domain/types/report';
import type { Db } from '../../plumbing/db/database';
import { rowCount, sumOf } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { liveBills, liveRuns } from '../bills/queries';
import { balance, inScope, isBehind } from '../ledger/scoping';
import { paymentsIn } from './queries';

const MONTHS_SHOWN = 12;
const MONTHS_BEHIND = [1, 2, 3, 6];

/** A sum that belongs to one agent and one area. */
interface Share {
  agent_key: number;
  area_key: number;
  amount: Money;
}

type Shares = Record<'billed' | 'collected' | 'pending', Share[]>;

interface Named extends Pick<ReportRow, 'id' | 'name'> {
  key: number;
  archived: number;
}

function totalOf(parts: { amount: Money }[]): Amount {
  return toAmount(sum(parts.map(({ amount }) => amount)));
}

function billedIn(db: Db, scope: Scope, period: Period): Promise<Share[]> {
  return liveBills(db, scope, { period })
    .select(['s.agent_key', 's.area_key', sumOf(sql`b.amount`).as('amount')])
    .groupBy(['s.agent_key', 's.area_key'])
    .execute();
}

function collectedIn(db: Db, scope: Scope, period: Period): Promise<Share[]> {
  // Summed by customer first, so that the customers are read in their order and not at random.
  const paid = paymentsIn(db, scope, period)
    .select(['p.customer_key', 'p.collector_key', sumOf(sql`p.amount`).as('amount')])
    .groupBy(['p.customer_key', 'p.collector_key']);
  return db
    .selectFrom(paid.as('p'))
    .crossJoin('subscriptions as s')
    .select(['p.collector_key as agent_key', 's.area_key', sumOf(sql`p.amount`).as('amount')])
    .whereRef('s.customer_key', '=', 'p.customer_key')
    .where(inScope(scope))
    .groupBy(['p.collector_key', 's.area_key'])
    .execute();
}

/** `steps` is how many of `MONTHS_BEHIND` they have reached. */
function pendingNow(db: Db, scope: Scope): Promise<(Share & { steps: number; count: number })[]> {
  // From the fewest months, where most customers are.
  const steps = MONTHS_BEHIND.map(
    (months, passed) => sql`when not ${isBehind(months)} then ${sql.lit(passed)}`,
  );
  const stepsPassed = sql<number>`case ${sql.join(steps, sql` `)} else ${sql.lit(steps.length)} end`;
  // Customers who are alike make one row with their balance, so that few prices are looked up.
  const alike = ['s.agent_key', 's.area_key', 's.package_key', 's.own_price'] as const;
  const owing = db
    .selectFrom('subscriptions as s')
    .select([
      ...alike,
      balance.as('old_balance'),
      sql.lit(0).as('debits'),
      sql.lit(0).as('credits'),
    ])
    .select(rowCount.as('count'))
    .where(inScope(scope))
    .where(balance, '>', ZERO)
    .groupBy([...alike, balance]);
  return db
    .selectFrom(owing.as('s'))
    .select(['s.agent_key', 's.area_key', stepsPassed.as('steps')])
    .select([sumOf(sql`${balance} * s.count`).as('amount'), sumOf(sql`s.count`).as('count')])
    .groupBy(['s.agent_key', 's.area_key', 'steps'])
    .execute();
}

async function monthOf(db: Db, scope: Scope, period: Period): Promise<ReportMonth> {
  // The runs' own totals save reading a year of bills.
  const { billed } = await db
    .selectFrom('bill_runs as r')
    .select(sumOf(sql`r.total - r.cancelled_total`).as('billed'))
    .where('r.company_key', '=', scope.companyKey)
    .where(liveRuns({ period }))
    .executeTakeFirstOrThrow();
  const { collected } = await paymentsIn(db, scope, period)
    .select(sumOf(sql`p.amount`).as('collected'))
    .executeTakeFirstOrThrow();
  return { period, billed: toAmount(billed), collected: toAmount(collected) };
}

async function agentsAndOffice(db: Db, scope: Scope): Promise<Named[]> {
  const agents = await db
    .selectFrom('agents as a')
    .innerJoin('users as u', 'u.key', 'a.key')
    .select(['a.key', 'a.id', 'u.name', 'a.archived'])
    .where('a.company_key', '=', scope.companyKey)
    .orderBy('a.sort_name')
    .orderBy('a.key')
    .execute();
  return [...agents, { key: scope.userKey, id: null, name: 'Office', archived: 0 }];
}

function areasOf(db: Db, scope: Scope): Promise<Named[]> {
  return db
    .selectFrom('areas')
    .select(['key', 'id', 'name', 'archived'])
    .where('company_key', '=', scope.companyKey)
    .orderBy('sort_name')
    .orderBy('key')
    .execute();
}

/** A deleted agent or area has a row only where the columns would not add up without it. */
function rowsOf(records: Named[], link: 'agent_key' | 'area_key', shares: Shares): ReportRow[] {
  return records.flatMap(({ key, id, name, archived }) => {
    const own = (column: Share[]): Share[] => column.filter(share => share[link] === key);
    if (archived && Object.values(shares).flatMap(own).length === 0) {
      return [];
    }
    return {
      id,
      name,
      billed: totalOf(own(shares.billed)),
      collected: totalOf(own(shares.collected)),
      pending: totalOf(own(shares.pending)),
    };
  });
}

export async function reportOf(db: Db, scope: Scope, period: Period): Promise<Report> {
  const shares = {
    billed: await billedIn(db, scope, period),
    collected: await collectedIn(db, scope, period),
    pending: await pendingNow(db, scope),
  };
  const months: ReportMonth[] = [];
  for (let back = MONTHS_SHOWN - 1; back >= 0; back--) {
    months.push(await monthOf(db, scope, addMonths(period, -back)));
  }
  return {
    by_agent: rowsOf(await agentsAndOffice(db, scope), 'agent_key', shares),
    by_area: rowsOf(await areasOf(db, scope), 'area_key', shares),
    by_months_behind: MONTHS_BEHIND.map((min_months, step) => {
      const dues = shares.pending.filter(({ steps }) => steps > step);
      const customers = dues.reduce((total, { count }) => total + count, 0);
      return { min_months, customers, pending: totalOf(dues) };
    }),
    months,
  };
}
