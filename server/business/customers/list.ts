// The list of customers. `src/lib/customerFilter.ts` is its twin on the phone.
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { toAmount } from '../../../src/lib/domain/money';
import { uniqueKey } from '../../../src/lib/domain/search';
import { boxMark, isSearch } from '../../../src/lib/domain/searchRule';
import type {
  Customer,
  CustomerFilter,
  CustomerPage,
  CustomerSort,
} from '../../../src/lib/domain/types/customers';
import type { Db } from '../../plumbing/db/database';
import {
  allOf,
  among,
  countWhere,
  holds,
  matches,
  rowCount,
  sumOf,
} from '../../plumbing/db/expressions';
import { pageOf, type PageRequest } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import { flag } from '../../plumbing/db/tables/common';
import type { Scope } from '../../plumbing/scope';
import { walkedIfLong } from '../ledger/fewCustomers';
import { allInScope, balance, chosen, isBehind, isOpen } from '../ledger/scoping';
import { loadCustomers } from './queries';
import { findCustomers } from './search';

type Rows = SelectQueryBuilder<Tables & { s: Tables['subscriptions'] }, 's', object>;

// Below every name, address and amount.
const FIRST_PLACES = { string: ['', ' ', '  '], number: [-9e15, -8e15, -7e15] };

const PLACES: Record<CustomerSort, { place: RawBuilder<unknown>; type: 'string' | 'number' }> = {
  name: { place: sql`c.sort_name`, type: 'string' },
  address: { place: sql`c.sort_address`, type: 'string' },
  due: { place: sql`-${balance}`, type: 'number' },
  added: { place: sql`s.customer_key`, type: 'number' },
};

function hasBoxLike(query: string): RawBuilder<SqlBool> {
  return holds('c.search_text', boxMark(query));
}

/** What the list is sorted by. A searched box comes first: the very box, then ones like it, then closed accounts'. */
function placeIn({ q, sort = 'name' }: CustomerFilter): RawBuilder<unknown> {
  const { place, type } = PLACES[sort];
  if (!isSearch(q)) {
    return place;
  }
  const [exact, alike, closed] = FIRST_PLACES[type].map(first => sql.lit(first));
  return sql`case
    when not ${hasBoxLike(q)} then ${place}
    when c.unique_box = ${uniqueKey(q)} then ${exact}
    when ${isOpen} then ${alike}
    else ${closed}
  end`;
}

/** Both databases skip a left join that nothing uses. */
function withTexts(rows: Rows): Rows {
  return rows.leftJoin('customers as c', 'c.key', 's.customer_key') as Rows;
}

/** A search that finds many needs `withTexts`. */
function passing(db: Db, scope: Scope, filter: CustomerFilter, few: number[] | null): Rows {
  const { q, status, state, min_months, promised_by, closed } = filter;
  const isDues = state === 'pending' || min_months || promised_by;
  const promisedDay = sql`(select promised_on from visits where key = s.promise_key and visited_at >= coalesce(s.last_paid_at, ''))`;
  return db
    .selectFrom('subscriptions as s')
    .$if(Boolean(min_months), query => query.innerJoin('packages', 'packages.key', 's.package_key'))
    .where(
      allOf([
        !few && allInScope(scope),
        chosen(scope, filter),
        closed === 'true' ? sql`not ${isOpen}` : (closed || !(isDues || isSearch(q))) && isOpen,
        status && sql`s.connected = ${flag(status === 'connected')}`,
        isDues && sql`${balance} > 0`,
        state === 'paid' && sql`${balance} <= 0`,
        min_months && isBehind(Number(min_months)),
        promised_by && sql`s.promise_key is not null and ${promisedDay} <= ${promised_by}`,
        few ? among('s.customer_key', few) : isSearch(q) && matches('c.search_text', q),
      ]),
    );
}

export async function listCustomers(
  db: Db,
  scope: Scope,
  request: CustomerFilter & PageRequest,
): Promise<CustomerPage> {
  const { q, sort = 'name' } = request;
  const few = isSearch(q) ? (await findCustomers(db, scope, request)).few : null;
  const rows = passing(db, scope, request, few);
  const findsMany = !few && isSearch(q);
  const { total, due, boxes } = await (findsMany ? withTexts(rows) : rows)
    .select([rowCount.as('total'), sumOf(balance, sql`${balance} > 0`).as('due')])
    .select(countWhere(findsMany ? hasBoxLike(q) : sql`false`).as('boxes'))
    .executeTakeFirstOrThrow();
  if (total === 0 && !request.cursor) {
    return { items: [], total, next_cursor: null, due_total: toAmount(due) };
  }
  const { place, type } = PLACES[sort];
  const isByText = type === 'string';
  const keys = withTexts(rows).select('s.customer_key');
  const page = await pageOf(isByText ? keys.where(walkedIfLong(scope, total)) : keys, {
    order: [
      // With no box to put first, the order is one that an index has.
      { column: findsMany && boxes === 0 ? place : placeIn(request), type, direction: 'asc' },
      { column: isByText ? 'c.key' : 's.customer_key', type: 'number', direction: 'asc' },
    ],
    request,
    present: row => row.customer_key,
    count: async () => total,
  });
  const customers = await loadCustomers(db, scope, among('s.customer_key', page.items));
  const byKey = new Map(customers.map(customer => [customer.added_order, customer]));
  return {
    ...page,
    items: page.items.map(key => byKey.get(key) as Customer),
    due_total: toAmount(due),
  };
}

/** The keys of the whole list, in its order. */
export async function listedKeys(db: Db, scope: Scope, filter: CustomerFilter): Promise<number[]> {
  const rows = await withTexts(passing(db, scope, filter, null))
    .select('s.customer_key')
    .orderBy(placeIn(filter))
    .orderBy('s.customer_key')
    .execute();
  return rows.map(row => row.customer_key);
}
