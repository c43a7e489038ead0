// Finding the customers whom a list is about.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { fewCustomers, keysOf, type CustomerKeys } from '../ledger/fewCustomers';
import { chosen, isNarrowed, type CustomerChoice } from '../ledger/scoping';

type CustomerSearch = CustomerChoice & { q?: string };

/** A condition on `subscriptions as s`. */
export function isFound(query: string | undefined): RawBuilder<SqlBool> {
  return isSearch(query)
    ? sql`exists (select 1 from customers where key = s.customer_key and ${matches('search_text', query)})`
    : sql`true`;
}

/** Null for the whole company. */
export function keysFound(scope: Scope, search: CustomerSearch): CustomerKeys | null {
  if (isNarrowed(scope, search)) {
    return keysOf(allOf([chosen(scope, search), isFound(search.q)]));
  }
  return isSearch(search.q)
    ? sql`(select key from customers where company_key = ${scope.companyKey} and ${matches('search_text', search.q)})`
    : null;
}

export async function fewFound(
  db: Db,
  scope: Scope,
  search: CustomerSearch,
): Promise<number[] | null> {
  const keys = keysFound(scope, search);
  return keys && fewCustomers(db, keys);
}

/** The same customers as a condition on `subscriptions as s`, given what `fewFound` answered. */
export function isAmongFound(
  scope: Scope,
  search: CustomerSearch,
  few: number[] | null,
  key = 's.customer_key',
): RawBuilder<SqlBool> {
  return allOf([chosen(scope, search), few ? among(key, few) : isFound(search.q)]);
}
