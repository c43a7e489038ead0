// A company may have millions of payments, so a list is put together from parts that each have an index.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { sum, toAmount, ZERO, type Money } from '../../../src/lib/domain/money';
import type { PaymentQuery } from '../../../src/lib/domain/routes/payments';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { PaymentPage, PaymentSort } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, anyOf, keyOf, rowCount, sumOf } from '../../plumbing/db/expressions';
import {
  fromAToZ,
  highestFirst,
  pageOf,
  reversedIf,
  type Order,
  type Sort,
} from '../../plumbing/db/paging';
import { invalid } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { fewFound, isAmongFound, isFound, keysFound } from '../customers/search';
import { keysOf, type CustomerKeys } from '../ledger/fewCustomers';
import { chosen, inScope, totalOver } from '../ledger/scoping';
import { paidIn, paidOn } from '../ledger/timeSpans';
import { loadPayments } from './queries';
import { hasText, keysWithText } from './textSearch';

type Condition = RawBuilder<SqlBool>;
type Tally = { part: Condition; count: number; collected: Money };

const SORTS: Record<PaymentSort, Sort> = {
  time: { column: 'p.paid_at', type: 'string', direction: 'desc' },
  name: fromAToZ('c.sort_name'),
  amount: highestFirst('p.amount'),
  collector: fromAToZ(sql`coalesce(a.sort_name, '')`),
};

function orderOf({ sort = 'time', reverse, period, date }: PaymentQuery): Order {
  if (sort !== 'time' && !period && !date) {
    throw invalid('sort', 'Only the payments of one period or date can be sorted this way.');
  }
  return [reversedIf(reverse, SORTS[sort]), reversedIf(reverse, highestFirst('p.key'))];
}

/** The filters that look at the payment alone. Here `agent_id` is the collector. */
function passing(scope: Scope, { agent_id, office, period, date, state }: PaymentQuery): Condition {
  const administrator = sql`(select u.key from companies as o join users as u on u.id = o.owner_user_id where o.key = ${scope.companyKey})`;
  return allOf([
    agent_id && sql`p.collector_key = ${keyOf('agents', scope, agent_id)}`,
    office === 'true' && sql`p.collector_key = ${administrator}`,
    period && paidIn(scope, period),
    date && paidOn(scope, date),
    state && sql`p.voided = ${sql.lit(state === 'voided' ? 1 : 0)}`,
  ]);
}

function hasCollector({ agent_id, office }: PaymentQuery): boolean {
  return Boolean(agent_id) || office === 'true';
}

/** The payments that pass the filters and are of these customers, or with null of any in the company. */
function paidBy(
  scope: Scope,
  request: PaymentQuery,
  keys: number[] | CustomerKeys | null,
): Condition {
  if (Array.isArray(keys)) {
    return allOf([passing(scope, request), among('p.customer_key', keys)]);
  }
  return allOf([
    passing(scope, request),
    // A collector's payments are all the company's, and have a better index.
    !hasCollector(request) && sql`p.company_key = ${scope.companyKey}`,
    // "+ 0" keeps the database from reading each of these customers' payments.
    keys && sql`p.customer_key + 0 in ${keys}`,
  ]);
}

/** The payments that are listed although their customer is not. */
async function otherParts(db: Db, scope: Scope, request: PaymentQuery): Promise<Condition[]> {
  const { q, area_id, customer_id, period, date } = request;
  const choice = { area_id, customer_id };
  const ofPayer = (test: Condition): Condition =>
    sql`(select ${test} from subscriptions as s where s.company_key = ${scope.companyKey} and s.customer_key = p.customer_key)`;
  const parts: Condition[] = [];
  if (isSearch(q)) {
    const few = await fewFound(db, scope, choice);
    const within =
      few || period || date || hasCollector(request) ? paidBy(scope, request, few) : null;
    const keys = await keysWithText(db, scope, q, few, within);
    parts.push(
      sql`p.key in ${keys} and ${passing(scope, request)} and ${ofPayer(sql`${chosen(scope, choice)} and not ${isFound(q)}`)}`,
    );
  }
  // What an agent collected stays theirs to see after the customer has moved.
  if (scope.agentKey !== null) {
    const isListed = allOf([
      chosen({ ...scope, agentKey: null }, choice),
      isSearch(q) && anyOf([isFound(q), hasText(q)]),
    ]);
    parts.push(sql`p.key in (
      select p.key from payments as p
      where p.collector_key = ${scope.agentKey} and ${passing(scope, request)} and p.customer_key + 0 not in ${keysOf(inScope(scope))}
    ) and ${ofPayer(isListed)}`);
  }
  return parts;
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentQuery,
): Promise<PaymentPage> {
  const { q, area_id, customer_id, period, date, state } = request;
  const order = orderOf(request);
  const payments = db.selectFrom('payments as p');
  const isDated = Boolean(period || date);
  const collected = sumOf(isDated ? sql`p.amount` : sql`0`, sql`p.voided = 0`).as('collected');
  const tally = async (part: Condition): Promise<Tally> => ({
    part,
    ...(await payments
      .select([rowCount.as('count'), collected])
      .where(part)
      .executeTakeFirstOrThrow()),
  });

  const search = { q, area_id, customer_id };
  const few = await fewFound(db, scope, search);
  const keys = few ?? keysFound(scope, search);
  const theirs = paidBy(scope, request, keys);
  const tallies: Tally[] = [];
  if (isDated || hasCollector(request) || state === 'voided') {
    tallies.push(await tally(theirs));
  } else {
    const ever = await totalOver(db, isAmongFound(scope, search, few), 'payment_count');
    const voided = state && (await tally(paidBy(scope, { state: 'voided' }, keys)));
    tallies.push({ part: theirs, count: ever - (voided?.count ?? 0), collected: ZERO });
  }
  for (const part of await otherParts(db, scope, request)) {
    tallies.push(await tally(part));
  }

  const sortable = payments
    .leftJoin('customers as c', 'c.key', 'p.customer_key')
    .leftJoin('agents as a', 'a.key', 'p.collector_key');
  const page = await pageOf(sortable.select('p.key'), {
    order,
    request,
    parts: tallies.filter(({ count }) => count > 0).map(({ part }) => part),
    count: async () => tallies.reduce((total, { count }) => total + count, 0),
    present: row => row.key,
  });
  return {
    ...page,
    items: await loadPayments(db, scope, page.items),
    collected: isDated ? toAmount(sum(tallies.map(each => each.collected))) : null,
  };
}
