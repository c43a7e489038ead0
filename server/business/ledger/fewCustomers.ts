// Subqueries that give customers' keys, and whether one gives few enough to start a list from.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../plumbing/db/database';
import { matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';

/** Up to this many customers, reading their bills or payments is quicker than walking the company's. */
export const FEW_CUSTOMERS = 5000;

export type CustomerKeys = RawBuilder<number>;

/** `customers` is a condition on `subscriptions as s`. */
export function keysOf(customers: RawBuilder<SqlBool>): CustomerKeys {
  return sql`(select s.customer_key as key from subscriptions as s where ${customers})`;
}

/** Searches the whole company, which is quicker than testing its customers one by one. */
export function keysFound(scope: Scope, query: string | undefined): CustomerKeys {
  return sql`(select key from customers where company_key = ${scope.companyKey} and ${matches('search_text', query)})`;
}

/** Null if they are many. Neither database can tell in advance, and a wrong guess reads millions of rows. */
export async function fewCustomers(db: Db, keys: CustomerKeys): Promise<number[] | null> {
  const first = sql<{ key: number }>`select key from ${keys} as found limit ${FEW_CUSTOMERS + 1}`;
  const { rows } = await first.execute(db);
  return rows.length > FEW_CUSTOMERS ? null : rows.map(row => row.key);
}
