import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSearch } from '../../../src/lib/domain/searchRule';
import { matches } from '../../plumbing/db/expressions';

/** Whether the search finds the customer of `subscriptions as s`. */
export function isFound(query: string | undefined): RawBuilder<SqlBool> {
  // Without the limit, SQLite makes this a join and may start from it.
  return isSearch(query)
    ? sql`exists (select 1 from customers where key = s.customer_key and ${matches('search_text', query)} limit 1)`
    : sql`true`;
}
