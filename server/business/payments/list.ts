// A company may have millions of payments, so a list has two parts that each have an index:
// the payments of the customers it finds, and the rest.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { add, toAmount, ZERO, type Money } from '../../../src/lib/domain/money';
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
import { findCustomers, isFound, type Found } from '../customers/search';
import { FEW_CUSTOMERS, keysOf } from '../ledger/fewCustomers';
import { chosen, inScope, totalOver } from '../ledger/scoping';
import { paidIn, paidOn } from '../ledger/timeSpans';
import { loadPayments } from './queries';
import { hasText, notesFound, receiptsFound } from './textSearch';

type Condition = RawBuilder<SqlBool>;
type Tally = { count: number; collected: Money };

const NONE: Tally = { count: 0, collected: ZERO };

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

/** The payments of these customers that pass the filters. The query starts from the table in `start`. */
function paidBy(scope: Scope, request: PaymentQuery, { few, keys }: Found, start = 'p'): Condition {
  return allOf([
    passing(scope, request),
    // A few customers' payments and a collector's are all the company's, and have better indexes.
    !few && !hasCollector(request) && sql`${sql.table(start)}.company_key = ${scope.companyKey}`,
    // "+ 0" keeps the database from going through many customers one by one.
    few ? among('p.customer_key', few) : keys && sql`p.customer_key + 0 in ${keys}`,
  ]);
}

/** Those that an agent took before the customer moved, and those that a search finds by their own text. */
async function theRest(db: Db, scope: Scope, request: PaymentQuery): Promise<Condition | null> {
  const { q, area_id, customer_id, period, date } = request;
  const sources: Condition[] = [];
  const isMine = sql`p.collector_key = ${scope.agentKey}`;
  if (scope.agentKey !== null) {
    const hasMoved = sql`p.customer_key + 0 not in ${keysOf(inScope(scope))}`;
    sources.push(allOf([isMine, passing(scope, request), hasMoved]));
  }
  if (isSearch(q)) {
    const payers = await findCustomers(db, scope, { area_id, customer_id });
    const isPart = payers.few || period || date || hasCollector(request);
    const within = isPart ? paidBy(scope, request, payers) : null;
    sources.push(notesFound(scope, q, payers.few), await receiptsFound(db, scope, q, within));
  }
  if (sources.length === 0) {
    return null;
  }
  const keys = sources.map(source => sql`select p.key from payments as p where ${source}`);
  const isListed = allOf([
    chosen({ ...scope, agentKey: null }, { area_id, customer_id }),
    anyOf([inScope(scope), isMine]),
    isSearch(q) && anyOf([isFound(q), hasText(q)]),
  ]);
  return sql`p.key in (${sql.join(keys, sql` union all `)}) and ${passing(scope, request)} and (
    select ${isListed} and not (${inScope(scope)} and ${isFound(q)})
    from subscriptions as s where s.company_key = ${scope.companyKey} and s.customer_key = p.customer_key
  )`;
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentQuery,
): Promise<PaymentPage> {
  const { q, area_id, customer_id, period, date, state, sort } = request;
  const order = orderOf(request);
  const payments = db.selectFrom('payments as p');
  const isDated = Boolean(period || date);
  const collected = sumOf(isDated ? sql`p.amount` : sql`0`, sql`p.voided = 0`).as('collected');
  const tally = (part: Condition): Promise<Tally> =>
    payments
      .select([rowCount.as('count'), collected])
      .where(part)
      .executeTakeFirstOrThrow();

  const found = await findCustomers(db, scope, { q, area_id, customer_id });
  const countEver = async (): Promise<number> =>
    (await totalOver(db, found.where(), 'payment_count')) -
    (state ? await tally(paidBy(scope, { state: 'voided' }, found)) : NONE).count;
  const theirs =
    isDated || hasCollector(request) || state === 'voided'
      ? await tally(paidBy(scope, request, found))
      : { ...NONE, count: await countEver() };
  const rest = await theRest(db, scope, request);
  const others = rest ? await tally(rest) : NONE;

  const start = sort === 'name' && theirs.count > FEW_CUSTOMERS ? 'c' : 'p';
  const keys = payments
    .leftJoin('customers as c', 'c.key', 'p.customer_key')
    .leftJoin('agents as a', 'a.key', 'p.collector_key')
    .select('p.key');
  const page = await pageOf(keys, {
    order,
    request,
    parts: [
      ...(theirs.count > 0 ? [paidBy(scope, request, found, start)] : []),
      ...(rest && others.count > 0 ? [rest] : []),
    ],
    count: async () => theirs.count + others.count,
    present: row => row.key,
  });
  return {
    ...page,
    items: await loadPayments(db, scope, page.items),
    collected: isDated ? toAmount(add(theirs.collected, others.collected)) : null,
  };
}
