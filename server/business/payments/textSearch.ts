// Finding payments by their own text: the note and the receipt number.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { receiptDigits } from '../../../src/lib/domain/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, anyOf, matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';

type Condition = RawBuilder<SqlBool>;

/** A receipt number is the first ten digits of an id, which has a dash after eight. */
function hasReceiptDigits(digits: string): Condition {
  const whole = digits.length === 10 && `${digits.slice(0, 8)}-${digits.slice(8)}`;
  // The first test is quick and leaves few for the second.
  return whole
    ? sql`p.id >= ${whole} and p.id < ${`${whole}g`}`
    : sql`substr(p.id, 1, 8) like ${`%${digits.slice(0, -2)}%`} and replace(substr(p.id, 1, 11), '-', '') like ${`%${digits}%`}`;
}

export function hasText(query: string): Condition {
  const digits = receiptDigits(query);
  return anyOf([matches('p.search_note', query), digits && hasReceiptDigits(digits)]);
}

/** A subquery: the keys of the payments with `hasText`. The others than `within`, or of others than `few`, may be left out. */
export async function keysWithText(
  db: Db,
  scope: Scope,
  query: string,
  few: number[] | null,
  within: Condition | null,
): Promise<RawBuilder<number>> {
  const noted = allOf([
    sql`p.company_key = ${scope.companyKey} and p.search_note is not null`,
    few && among('p.customer_key', few),
    matches('p.search_note', query),
  ]);
  const digits = receiptDigits(query);
  // "+ 0" leaves SQLite the index of ids, which it can search without reading the rows.
  const receipts = digits
    ? await db
        .selectFrom('payments as p')
        .select('p.key')
        .where(hasReceiptDigits(digits))
        .where(within ?? sql<SqlBool>`p.company_key + 0 = ${scope.companyKey}`)
        .execute()
    : [];
  return sql`(
    select p.key from payments as p where ${noted}
    union all select p.key from payments as p where ${among(
      'p.key',
      receipts.map(row => row.key),
    )}
  )`;
}
