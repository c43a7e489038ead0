// A company may have millions of payments, so each filter is led to the index that suits it.
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Day, Period } from '../../../src/lib/domain/calendar';
import { fold } from '../../../src/lib/domain/search';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Payment } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, anyOf, keyOf, sumOf } from '../../plumbing/db/expressions';
import { countRows, pageOf, type Order, type PageRequest } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import type { Scope } from '../../plumbing/scope';
import {
  findsMany,
  isFound,
  isSearch,
  keysFound,
  searchFor,
  type CustomerSearch,
} from '../customers/search';
import { chosen, inScope } from '../ledger/scoping';
import { paidIn, paidOn } from '../ledger/timeSpans';
import { loadPayments } from './queries';

type Condition = RawBuilder<SqlBool>;
type Listed = Tables & { p: Tables['payments'] };

/** Here `agent_id` is the collector. */
interface PaymentFilter extends CustomerSearch {
  period?: Period;
  date?: Day;
  state?: Payment['state'];
  /** 'true' for only what the administrator took. */
  office?: string;
}

// Up to this many customers, reading their payments is quicker than walking the company's.
const FEW_CUSTOMERS = 1000;

const NEWEST_FIRST: Order = [
  { column: 'p.paid_at', type: 'string', direction: 'desc' },
  { column: 'p.key', type: 'number', direction: 'desc' },
];

/** A receipt number is the start of an id. Its first half will do, unless that could be part of a phone. */
async function receiptsFound(db: Db, scope: Scope, filter: PaymentFilter): Promise<number[]> {
  const hex = fold(filter.q ?? '').replace(/[ -]/g, '');
  if (!/^[\da-f]{5,10}$/.test(hex) || /^\d{5,9}$/.test(hex)) {
    return [];
  }
  const start = hex.replace(/^(.{8})(.)/, '$1-$2');
  const rows = await db
    .selectFrom('payments as p')
    .select('p.key')
    .where(sql<SqlBool>`p.id >= ${start} and p.id < ${`${start}g`}`)
    .where(isPaidBy(customersOf(scope, { ...filter, q: '' })))
    .limit(FEW_CUSTOMERS)
    .execute();
  return rows.map(row => row.key);
}

/** The company's customers, whoever their agent, that the filter chooses. */
function customersOf(scope: Scope, { area_id, customer_id, q }: PaymentFilter): Condition {
  return allOf([chosen({ ...scope, agentKey: null }, { area_id, customer_id }), isFound(q)]);
}

/** The same customers as `customersOf`, for a query that lists them all. */
async function crowdOf(db: Db, scope: Scope, filter: PaymentFilter): Promise<Condition> {
  const { q, area_id, customer_id } = filter;
  const found = await searchFor(db, { ...scope, agentKey: null }, { q, area_id, customer_id });
  return allOf([customersOf(scope, { area_id, customer_id }), found]);
}

function keysOf(customers: Condition): RawBuilder<number> {
  return sql`(select s.customer_key as key from subscriptions as s where ${customers})`;
}

function isPaidBy(customers: Condition): Condition {
  return sql`exists (select 1 from subscriptions as s where s.customer_key = p.customer_key and ${customers})`;
}

async function fewOf(db: Db, scope: Scope, filter: PaymentFilter): Promise<number[] | null> {
  const { area_id, customer_id, q } = filter;
  const keys =
    !area_id && !customer_id && isSearch(q)
      ? keysFound(scope, q)
      : keysOf(customersOf(scope, filter));
  const { rows } = await sql<{
    key: number;
  }>`select key from ${keys} as found limit ${FEW_CUSTOMERS + 1}`.execute(db);
  return rows.length <= FEW_CUSTOMERS ? rows.map(row => row.key) : null;
}

function collectorOf(scope: Scope, { agent_id, office }: PaymentFilter): Condition | null {
  const administrator = sql`(select u.key from companies as o join users as u on u.id = o.owner_user_id where o.key = ${scope.companyKey})`;
  const parts = [
    agent_id && sql`p.collector_key = ${keyOf('agents', scope, agent_id)}`,
    office === 'true' && sql`p.collector_key = ${administrator}`,
  ];
  return parts.some(Boolean) ? allOf(parts) : null;
}

/** What an agent collected stays theirs to see after the customer has moved. */
function seenBy(scope: Scope): RawBuilder<Tables['payments']> {
  // Each half is read from an index alone, which an "or" would not be.
  const payments = sql`select key, paid_at, customer_key, collector_key, voided from payments`;
  return sql`(
    ${payments} where collector_key = ${scope.agentKey}
    union all
    ${payments} where collector_key != ${scope.agentKey} and customer_key in ${keysOf(inScope(scope))}
  )`;
}

/** Counts from each customer's running number of payments, without reading the payments. */
async function countByCustomer(
  db: Db,
  scope: Scope,
  filter: PaymentFilter,
  customers: Condition,
): Promise<number> {
  const { all } = await db
    .selectFrom('subscriptions as s')
    .select(sumOf(sql`s.payment_count`).as('all'))
    .where(customers)
    .executeTakeFirstOrThrow();
  const voided = db
    .selectFrom('payments as p')
    .where(sql<SqlBool>`p.company_key = ${scope.companyKey} and p.voided = 1`)
    .where(isPaidBy(customersOf(scope, filter)));
  return all - (filter.state === 'successful' ? await countRows(voided) : 0);
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentFilter & PageRequest,
): Promise<Page<Payment>> {
  const { period, date, state, q, area_id, customer_id } = request;
  const choosesCustomers = Boolean(area_id || customer_id) || isSearch(q);
  const crowd = await crowdOf(db, scope, request);
  const few = choosesCustomers ? await fewOf(db, scope, request) : null;
  const receipts = await receiptsFound(db, scope, request);
  const collector = collectorOf(scope, request);
  const isAgent = scope.agentKey !== null;
  // Those three reach the company's payments only, through an index better than the company's own.
  const isNarrow = isAgent || (Boolean(few || collector) && state !== 'voided');
  const matching = (ofCrowd: Condition): SelectQueryBuilder<Listed, 'p', { key: number }> =>
    db
      .selectFrom((isAgent ? seenBy(scope) : sql<Tables['payments']>`payments`).as('p'))
      .select('p.key')
      .where(
        allOf([
          !isNarrow && sql`p.company_key = ${scope.companyKey}`,
          collector,
          choosesCustomers &&
            anyOf([
              few ? few.length > 0 && among('p.customer_key', few) : ofCrowd,
              receipts.length > 0 && among('p.key', receipts),
            ]),
          period && paidIn(scope, period),
          date && paidOn(scope, date),
          state && sql`p.voided = ${sql.lit(state === 'voided' ? 1 : 0)}`,
        ]),
      );

  // "+ 0" keeps SQLite from using the customer's index for a crowd.
  const query = matching(sql`p.customer_key + 0 in ${keysOf(crowd)}`);
  // When most payments match, a page is full long before the crowd could have been listed.
  const isCommon = !few && !area_id && isSearch(q) && (await findsMany(db, scope, q));
  const isAllTime = !isNarrow && !period && !date && state !== 'voided' && receipts.length === 0;
  const page = await pageOf(isCommon ? matching(isPaidBy(crowd)) : query, {
    order: NEWEST_FIRST,
    request,
    present: row => row.key,
    count: () => (isAllTime ? countByCustomer(db, scope, request, crowd) : countRows(query)),
  });
  return { ...page, items: await loadPayments(db, scope, page.items) };
}
