// A list of few customers starts from their keys. A list of many walks the company's in its order.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../plumbing/db/database';
import type { Scope } from '../../plumbing/scope';

export const FEW_CUSTOMERS = 2500;

export type CustomerKeys = RawBuilder<number>;

/** `customers` is a condition on `subscriptions as s`. */
export function keysOf(customers: RawBuilder<SqlBool>): CustomerKeys {
  return sql`(select s.customer_key as key from subscriptions as s where ${customers})`;
}

/** Null if the subquery gives many. Neither database can tell in advance, and a wrong guess reads millions of rows. */
export async function keysIfFew(db: Db, keys: RawBuilder<number>): Promise<number[] | null> {
  const first = sql<{ key: number }>`select key from ${keys} as found limit ${FEW_CUSTOMERS + 1}`;
  const { rows } = await first.execute(db);
  return rows.length > FEW_CUSTOMERS ? null : rows.map(row => row.key);
}

/** For a list that joins `customers as c`. Only a query that names the company can walk its names or addresses. */
export function walkedIfLong(scope: Scope, length: number): RawBuilder<SqlBool> {
  return length > FEW_CUSTOMERS ? sql`c.company_key = ${scope.companyKey}` : sql`true`;
}
