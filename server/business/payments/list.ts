// A company may have millions of payments, so a list is put together from parts that each have an index.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { sum, toAmount, ZERO, type Money } from '../../../src/lib/domain/money';
import type { PaymentQuery } from '../../../src/lib/domain/routes/payments';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { PaymentPage, PaymentSort } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, keyOf, rowCount, sumOf } from '../../plumbing/db/expressions';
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
import { notesFound, receiptsFound } from './textSearch';

type Condition = RawBuilder<SqlBool>;
type Part = { where: Condition; count: number; collected: Money };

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

/**
 * The payments of the customers found, and the others that a search finds by their note or receipt number.
 * `taken` leaves only some of one collector's.
 */
async function partsOf(
  db: Db,
  scope: Scope,
  request: PaymentQuery,
  taken?: Condition,
): Promise<Part[]> {
  const { q, area_id, customer_id, period, date, state, sort } = request;
  const filters = allOf([passing(scope, request), taken]);
  const isDated = period || date;
  const hasCollector = taken || request.agent_id || request.office === 'true';
  // Starting from `c` walks the customers' names, which is quicker than sorting a long list by them.
  const paidBy = ({ few, keys }: Found, start = 'p'): Condition =>
    allOf([
      // A few customers' payments and a collector's are all the company's, and have better indexes.
      !few && !hasCollector && sql`${sql.table(start)}.company_key = ${scope.companyKey}`,
      // "+ 0" keeps the database from going through many customers one by one.
      few ? among('p.customer_key', few) : keys && sql`p.customer_key + 0 in ${keys}`,
    ]);
  const collected = isDated ? sumOf(sql`p.amount`, sql`p.voided = 0`) : sql.lit(ZERO);
  const tally = async (...conditions: Condition[]): Promise<Part> => {
    const where = allOf(conditions);
    const sums = db
      .selectFrom('payments as p')
      .select([rowCount.as('count'), collected.as('collected')]);
    return { where, ...(await sums.where(where).executeTakeFirstOrThrow()) };
  };

  const found = await findCustomers(db, scope, { q, area_id, customer_id });
  const countEver = async (): Promise<number> =>
    (await totalOver(db, found.where(), 'payment_count')) -
    (state ? (await tally(sql`p.voided = 1`, paidBy(found))).count : 0);
  const sums =
    isDated || hasCollector || state === 'voided'
      ? await tally(filters, paidBy(found))
      : { count: await countEver(), collected: ZERO };
  const start = sort === 'name' && sums.count > FEW_CUSTOMERS ? 'c' : 'p';
  const theirs = { ...sums, where: allOf([filters, paidBy(found, start)]) };
  if (!isSearch(q)) {
    return [theirs];
  }

  const payers = await findCustomers(db, scope, { area_id, customer_id });
  const within = payers.few || isDated || hasCollector ? allOf([filters, paidBy(payers)]) : null;
  const isOfOthers = sql<SqlBool>`exists (
    select 1 from subscriptions as s
    where s.customer_key = p.customer_key and ${chosen(scope, { area_id, customer_id })} and not ${isFound(q)}
  )`;
  return [
    theirs,
    await tally(await notesFound(db, scope, q, payers.few), filters, isOfOthers),
    await tally(await receiptsFound(db, scope, q, within), filters, isOfOthers),
  ];
}

/** What an agent collected stays theirs to see after the customer has moved. */
async function partsOfMoved(db: Db, scope: Scope, request: PaymentQuery): Promise<Part[]> {
  const taken = sql<SqlBool>`p.collector_key = ${scope.agentKey} and p.customer_key + 0 not in ${keysOf(inScope(scope))}`;
  const moved = db
    .selectFrom('payments as p')
    .select('p.key')
    .where(passing(scope, request))
    .where(taken);
  const hasAny = scope.agentKey !== null && (await moved.limit(1).executeTakeFirst());
  return hasAny ? partsOf(db, { ...scope, agentKey: null }, request, taken) : [];
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentQuery,
): Promise<PaymentPage> {
  const order = orderOf(request);
  const parts = [
    ...(await partsOf(db, scope, request)),
    ...(await partsOfMoved(db, scope, request)),
  ];
  const keys = db
    .selectFrom('payments as p')
    .leftJoin('customers as c', 'c.key', 'p.customer_key')
    .leftJoin('agents as a', 'a.key', 'p.collector_key')
    .select('p.key');
  const page = await pageOf(keys, {
    order,
    request,
    parts: parts.filter(part => part.count > 0).map(part => part.where),
    count: async () => parts.reduce((total, part) => total + part.count, 0),
    present: row => row.key,
  });
  return {
    ...page,
    items: await loadPayments(db, scope, page.items),
    collected:
      request.period || request.date ? toAmount(sum(parts.map(part => part.collected))) : null,
  };
}
