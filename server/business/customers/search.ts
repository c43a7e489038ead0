// Finding customers by what was typed, for the lists of customers, bills and payments.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { Db } from '../../plumbing/db/database';
import { countWhere, matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { isNarrowed, type CustomerChoice } from '../ledger/scoping';

const SAMPLE = 100;
const MANY_IN_SAMPLE = 20;

export interface CustomerSearch extends CustomerChoice {
  q?: string;
}

export { isSearch };

/** A subquery: the keys of the company's customers that a search finds. */
export function keysFound(scope: Scope, query: string): RawBuilder<number> {
  return sql`(select key from customers where company_key = ${scope.companyKey} and ${matches('search_text', query)})`;
}

/** Whether the search finds the customer of `subscriptions as s`, tested row by row. */
export function isFound(query: string | undefined): RawBuilder<SqlBool> {
  // Without the limit, SQLite makes this a join and may start from it.
  return isSearch(query)
    ? sql`exists (select 1 from customers where key = s.customer_key and ${matches('search_text', query)} limit 1)`
    : sql`true`;
}

/** Whether the search finds a good share of all customers. Ids are random, so the first few are a fair sample. */
export async function findsMany(db: Db, scope: Scope, query: string): Promise<boolean> {
  const sample = db
    .selectFrom('customers')
    .select('search_text')
    .where('company_key', '=', scope.companyKey)
    .orderBy('id')
    .limit(SAMPLE);
  const { found } = await db
    .selectFrom(sample.as('sample'))
    .select(countWhere(matches('search_text', query)).as('found'))
    .executeTakeFirstOrThrow();
  return found >= MANY_IN_SAMPLE;
}

/**
 * The same test as `isFound`, for a query that reads all the chosen customers. Where the search
 * finds few of many, listing those first is quicker, and SQLite cannot tell that from a LIKE.
 */
export async function searchFor(
  db: Db,
  scope: Scope,
  search: CustomerSearch,
): Promise<RawBuilder<SqlBool>> {
  const { q } = search;
  return !isSearch(q) || isNarrowed(scope, search) || (await findsMany(db, scope, q))
    ? isFound(q)
    : sql`s.customer_key in ${keysFound(scope, q)}`;
}
