import { sql } from 'kysely';
import type { Day } from '../../../src/lib/domain/calendar';
import { toAmount, ZERO } from '../../../src/lib/domain/money';
import type { Collection } from '../../../src/lib/domain/types/cash';
import type { PaymentMethod } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { rowCount, sumOf } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { paidOn } from '../ledger/timeSpans';

const OFFICE = 'Office';

/** The day book: the agents by name, then the office. */
export async function collectionsOn(db: Db, scope: Scope, day: Day): Promise<Collection[]> {
  const agents = await db
    .selectFrom('agents as a')
    .innerJoin('users as u', 'u.key', 'a.key')
    .select(['a.key', 'a.id', 'u.name', 'a.active', 'a.cash_held', 'u.last_seen_at'])
    .where('a.company_key', '=', scope.companyKey)
    .$if(scope.agentKey !== null, own => own.where('a.key', '=', scope.agentKey))
    .orderBy('a.sort_name')
    .orderBy('a.key')
    .execute();
  const takings = await db
    .selectFrom('payments as p')
    .select([
      'p.collector_key',
      'p.method',
      rowCount.as('count'),
      sumOf(sql`p.amount`).as('amount'),
    ])
    .where('p.company_key', '=', scope.companyKey)
    .where(paidOn(scope, day))
    .where('p.voided', '=', 0)
    .groupBy(['p.collector_key', 'p.method'])
    .execute();
  const reviews = await db
    .selectFrom('payment_reviews')
    .select(['collector_key', sumOf(sql`amount`).as('amount')])
    .where(where => where.and({ company_key: scope.companyKey, state: 'open', method: 'cash' }))
    .groupBy('collector_key')
    .execute();

  const office = {
    key: scope.userKey,
    id: null,
    name: OFFICE,
    active: 1,
    cash_held: ZERO,
    last_seen_at: null,
  };
  return [...agents, ...(scope.agentKey === null ? [office] : [])].flatMap(collector => {
    const taken = takings.filter(row => row.collector_key === collector.key);
    const inReview = reviews.find(row => row.collector_key === collector.key);
    if (!collector.active && collector.cash_held === 0 && taken.length === 0 && !inReview) {
      return [];
    }
    const by = (method: PaymentMethod): string =>
      toAmount(taken.find(row => row.method === method)?.amount ?? ZERO);
    return {
      agent_id: collector.id,
      name: collector.name,
      count: taken.reduce((total, row) => total + row.count, 0),
      cash: by('cash'),
      transfer: by('transfer'),
      other: by('other'),
      cash_held: toAmount(collector.cash_held),
      in_review: toAmount(inReview?.amount ?? ZERO),
      last_seen_at: collector.last_seen_at,
    };
  });
}
