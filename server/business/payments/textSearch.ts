// Finding payments by their own text: the note and the receipt number.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { receiptDigits } from '../../../src/lib/domain/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';

type Condition = RawBuilder<SqlBool>;

/** A receipt number is the first ten digits of an id, which has a dash after eight. */
function hasReceiptDigits(digits: string): Condition {
  const whole = digits.length === 10 && `${digits.slice(0, 8)}-${digits.slice(8)}`;
  // The first test is quick and leaves few for the second.
  return whole
    ? sql`p.id >= ${whole} and p.id < ${`${whole}g`}`
    : sql`p.id like ${`%${digits.slice(0, -2)}%`} and replace(substr(p.id, 1, 11), '-', '') like ${`%${digits}%`}`;
}

async function receiptsFound(db: Db, query: string, within: Condition): Promise<number[]> {
  const digits = receiptDigits(query);
  if (!digits) {
    return [];
  }
  const receipts = db.selectFrom('payments as p').select('p.key').where(within);
  return (await receipts.where(hasReceiptDigits(digits)).execute()).map(row => row.key);
}

/** A subquery: the keys of the payments that a search finds, `within` some or in all the company. */
export async function keysWithText(
  db: Db,
  scope: Scope,
  query: string,
  within: Condition | null,
): Promise<RawBuilder<number>> {
  const noted = allOf([
    sql`p.company_key = ${scope.companyKey} and p.search_note is not null`,
    within,
    matches('p.search_note', query),
  ]);
  // "+ 0" leaves SQLite the index of ids, which it can search without reading the rows.
  const receipts = await receiptsFound(
    db,
    query,
    within ?? sql`p.company_key + 0 = ${scope.companyKey}`,
  );
  return sql`(
    select p.key from payments as p where ${noted}
    union all select p.key from payments as p where ${among('p.key', receipts)}
  )`;
}
