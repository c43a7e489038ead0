// A company may have millions of payments, so a list is put together from parts that each have an index.
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { add, toAmount, ZERO, type Money } from '../../../src/lib/domain/money';
import type { PaymentQuery } from '../../../src/lib/domain/routes/payments';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { PaymentPage, PaymentSort } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, keyOf, rowCount, sumOf } from '../../plumbing/db/expressions';
import {
  countRows,
  fromAToZ,
  highestFirst,
  pageOf,
  reversedIf,
  type Order,
  type Sort,
} from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import { invalid } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { isFound } from '../customers/search';
import { fewCustomers, keysFound, keysOf, type CustomerKeys } from '../ledger/fewCustomers';
import { chosen, inScope, isNarrowed } from '../ledger/scoping';
import { paidIn, paidOn } from '../ledger/timeSpans';
import { loadPayments } from './queries';
import { keysWithText } from './textSearch';

type Condition = RawBuilder<SqlBool>;
type Payments = SelectQueryBuilder<Tables & { p: Tables['payments'] }, 'p', object>;

interface Listing {
  db: Db;
  scope: Scope;
  request: PaymentQuery;
}

const SORTS: Record<PaymentSort, Sort> = {
  time: { column: 'p.paid_at', type: 'string', direction: 'desc' },
  name: fromAToZ(sql`(select sort_name from customers where key = p.customer_key)`),
  amount: highestFirst('p.amount'),
  collector: fromAToZ(
    sql`coalesce((select sort_name from agents where key = p.collector_key), '')`,
  ),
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

/** Without `keys`, any payment of the company. */
function paidBy({ scope, request }: Listing, keys: CustomerKeys | number[] | null): Condition {
  if (Array.isArray(keys)) {
    return among('p.customer_key', keys);
  }
  return allOf([
    // A collector's payments are all the company's, and have a better index.
    !hasCollector(request) && sql`p.company_key = ${scope.companyKey}`,
    // "is true" has the keys listed once and then looked up, instead of joined.
    keys && sql`(p.customer_key in ${keys}) is true`,
  ]);
}

/**
 * The payments whose customer the search finds, and apart from them those whose own text it finds.
 * `customers` is a condition on `s`, or null for all the company's.
 */
async function partsOf(
  listing: Listing,
  customers: Condition | null,
): Promise<[Condition, ...Condition[]]> {
  const { db, scope, request } = listing;
  const few = customers && (await fewCustomers(db, keysOf(customers)));
  const all = paidBy(listing, few ?? (customers && keysOf(customers)));
  if (!isSearch(request.q)) {
    return [all];
  }
  const isFoundHere = allOf([sql`s.company_key = ${scope.companyKey}`, isFound(request.q)]);
  const found = customers
    ? keysOf(allOf([few ? among('s.customer_key', few) : customers, isFoundHere]))
    : keysFound(scope, request.q);
  const withText = await keysWithText(db, scope, request.q, customers && all);
  return [
    paidBy(listing, (await fewCustomers(db, found)) ?? found),
    sql`p.key in ${withText} and (select 1 from subscriptions as s where s.customer_key = p.customer_key and ${isFoundHere}) is null`,
  ];
}

/** What an agent collected stays theirs to see after the customer has moved. */
async function partsOfMoved(listing: Listing): Promise<Condition[]> {
  const { scope, request } = listing;
  const { area_id, customer_id } = request;
  const collected = sql`p.collector_key = ${scope.agentKey}`;
  const moved = sql<SqlBool>`${chosen({ ...scope, agentKey: null }, { area_id, customer_id })} and s.customer_key in (
    select p.customer_key from payments as p
    where ${collected} and ${passing(scope, request)} and p.customer_key + 0 not in ${keysOf(inScope(scope))}
  )`;
  return (await partsOf(listing, moved)).map(part => allOf([part, collected]));
}

async function tally(
  payments: Payments,
  parts: Condition[],
  amount = sql`0`,
): Promise<{ count: number; collected: Money }> {
  const totals = { count: 0, collected: ZERO };
  for (const part of parts) {
    const { count, collected } = await payments
      .select([rowCount.as('count'), sumOf(amount, sql`p.voided = 0`).as('collected')])
      .where(part)
      .executeTakeFirstOrThrow();
    totals.count += count;
    totals.collected = add(totals.collected, collected);
  }
  return totals;
}

async function countEverPaid(db: Db, customers: Condition): Promise<number> {
  const query = db.selectFrom('subscriptions as s').select(sumOf(sql`s.payment_count`).as('count'));
  return (await query.where(customers).executeTakeFirstOrThrow()).count;
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentQuery,
): Promise<PaymentPage> {
  const { q, area_id, customer_id, period, date, state } = request;
  const listing = { db, scope, request };
  const customers = chosen(scope, { area_id, customer_id });
  const isPart = isNarrowed(scope, { area_id, customer_id });
  const [theirs, ...others] = [
    ...(await partsOf(listing, isPart ? customers : null)),
    ...(scope.agentKey === null ? [] : await partsOfMoved(listing)),
  ];
  const parts = [theirs, ...others];
  const payments = db.selectFrom('payments as p').where(passing(scope, request));
  const dated = period || date ? await tally(payments, parts, sql`p.amount`) : null;

  const count = async (): Promise<number> => {
    if (dated || hasCollector(request) || state === 'voided') {
      return (dated ?? (await tally(payments, parts))).count;
    }
    // Each customer's running count saves reading all their payments.
    const ever = await countEverPaid(db, allOf([customers, isFound(q)]));
    const voided = db
      .selectFrom('payments as p')
      .where(sql<SqlBool>`p.voided = 1`)
      .where(theirs);
    return ever - (state ? await countRows(voided) : 0) + (await tally(payments, others)).count;
  };
  const page = await pageOf(payments.select('p.key'), {
    order: orderOf(request),
    request,
    parts,
    count,
    present: row => row.key,
  });
  return {
    ...page,
    items: await loadPayments(db, scope, page.items),
    collected: dated && toAmount(dated.collected),
  };
}
