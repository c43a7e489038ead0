// Finding the customers whom a list is about.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { keysIfFew, keysOf, type CustomerKeys } from '../ledger/fewCustomers';
import { chosen, isNarrowed, type CustomerChoice } from '../ledger/scoping';

export interface Found {
  /** Null if they are many. */
  few: number[] | null;
  /** Null for the whole company. */
  keys: CustomerKeys | null;
  /** A condition on `subscriptions as s`. With few, the query starts from the table that has this key. */
  where(key?: string): RawBuilder<SqlBool>;
}

/** A condition on `subscriptions as s`. */
export function isFound(query: string | undefined): RawBuilder<SqlBool> {
  return isSearch(query)
    ? sql`exists (select 1 from customers where key = s.customer_key and ${matches('search_text', query)})`
    : sql`true`;
}

export async function findCustomers(
  db: Db,
  scope: Scope,
  { q, ...choice }: CustomerChoice & { q?: string },
): Promise<Found> {
  const inChoice = chosen(scope, choice);
  const ofCompany = isSearch(q)
    ? sql<number>`(select key from customers where company_key = ${scope.companyKey} and ${matches('search_text', q)})`
    : null;
  const keys = isNarrowed(scope, choice) ? keysOf(allOf([inChoice, isFound(q)])) : ofCompany;
  const few = keys && (await keysIfFew(db, keys));
  const where = (key = 's.customer_key'): RawBuilder<SqlBool> =>
    allOf([inChoice, few ? among(key, few) : isFound(q)]);
  return { few, keys, where };
}
