// The list of customers. `src/lib/customerFilter.ts` is its twin on the phone.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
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
import { allOf, among, holds, rowCount, sumOf } from '../../plumbing/db/expressions';
import { pageOf, type Order, type PageRequest } from '../../plumbing/db/paging';
import { flag } from '../../plumbing/db/tables/common';
import type { Scope } from '../../plumbing/scope';
import { balance, chosen, isBehind, isOpen } from '../ledger/scoping';
import { loadCustomers } from './queries';
import { isFound } from './search';

// Below every name, address and amount.
const FIRST_PLACES = { string: ['', ' ', '  '], number: [-9e15, -8e15, -7e15] };

const PLACES: Record<CustomerSort, { place: RawBuilder<unknown>; type: 'string' | 'number' }> = {
  name: { place: sql`c.sort_name`, type: 'string' },
  address: { place: sql`c.sort_address`, type: 'string' },
  due: { place: sql`-${balance}`, type: 'number' },
  added: { place: sql`s.customer_key`, type: 'number' },
};

/** What the list is sorted by. A searched box comes first: the very box, then ones like it, then closed accounts'. */
function placeIn({ q, sort = 'name' }: CustomerFilter): RawBuilder<unknown> {
  const { place, type } = PLACES[sort];
  if (!isSearch(q)) {
    return place;
  }
  const [exact, alike, closed] = FIRST_PLACES[type].map(first => sql.lit(first));
  return sql`case
    when not ${holds('c.search_text', boxMark(q))} then ${place}
    when c.unique_box = ${uniqueKey(q)} then ${exact}
    when ${isOpen} then ${alike}
    else ${closed}
  end`;
}

function passing(scope: Scope, filter: CustomerFilter): RawBuilder<SqlBool> {
  const { status, state, min_months, promised_by, closed } = filter;
  const isDues = state === 'pending' || min_months || promised_by;
  return allOf([
    chosen(scope, filter),
    closed === 'true' ? sql`not ${isOpen}` : (closed || !(isDues || isSearch(filter.q))) && isOpen,
    status && sql`s.connected = ${flag(status === 'connected')}`,
    isDues && sql`${balance} > 0`,
    state === 'paid' && sql`${balance} <= 0`,
    min_months && isBehind(Number(min_months)),
    promised_by &&
      sql`(select promised_on from visits where key = s.promise_key and visited_at >= coalesce(s.last_paid_at, '')) <= ${promised_by}`,
    isFound(filter.q),
  ]);
}

export async function listCustomers(
  db: Db,
  scope: Scope,
  request: CustomerFilter & PageRequest,
): Promise<CustomerPage> {
  const wanted = db.selectFrom('subscriptions as s').where(passing(scope, request));
  const { total, due } = await wanted
    .select([rowCount.as('total'), sumOf(balance, sql`${balance} > 0`).as('due')])
    .executeTakeFirstOrThrow();
  const { type } = PLACES[request.sort ?? 'name'];
  const placed = wanted
    .innerJoin('customers as c', 'c.key', 's.customer_key')
    .select(['c.key', 'c.id', placeIn(request).as('place')]);
  const order: Order = [
    { column: 'place', type, direction: 'asc' },
    { column: 'key', type: 'number', direction: 'asc' },
  ];
  const page = await pageOf(db.selectFrom(placed.as('placed')).select(['key', 'id']), {
    order,
    request,
    present: row => row,
    count: async () => total,
  });
  const customers = await loadCustomers(
    db,
    scope,
    among(
      's.customer_key',
      page.items.map(row => row.key),
    ),
  );
  const byId = new Map(customers.map(customer => [customer.id, customer]));
  return {
    ...page,
    items: page.items.map(row => byId.get(row.id) as Customer),
    due_total: toAmount(due),
  };
}

/** The keys of the whole list, in its order. */
export async function listedKeys(db: Db, scope: Scope, filter: CustomerFilter): Promise<number[]> {
  const rows = await db
    .selectFrom('subscriptions as s')
    .innerJoin('customers as c', 'c.key', 's.customer_key')
    .select('c.key')
    .where(passing(scope, filter))
    .orderBy(placeIn(filter))
    .orderBy('c.key')
    .execute();
  return rows.map(row => row.key);
}
