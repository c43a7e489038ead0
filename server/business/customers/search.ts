// What a search finds, as conditions on `subscriptions as s`.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSearch } from '../../../src/lib/domain/searchRule';
import { matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';

/** Looks at each row's own customer, so it costs what the rows cost. */
export function isFound(query: string | undefined): RawBuilder<SqlBool> {
  // Either database may turn `exists` into a join that reads every customer.
  return isSearch(query)
    ? sql`(select ${matches('search_text', query)} from customers where key = s.customer_key)`
    : sql`true`;
}

/** The same test for a query over the whole company, where reading all the texts in a row is quicker. */
export function isFoundAmongAll(scope: Scope, query: string | undefined): RawBuilder<SqlBool> {
  return isSearch(query)
    ? sql`s.customer_key in (select key from customers where company_key = ${scope.companyKey} and ${matches('search_text', query)})`
    : sql`true`;
}
