// Finding `payments as p` by their own text: the note and the receipt number.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { receiptDigits } from '../../../src/lib/domain/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, matches } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { keysIfFew } from '../ledger/fewCustomers';

type Condition = RawBuilder<SqlBool>;

/** A receipt number is the first ten digits of an id, which has a dash after eight. */
function hasReceiptDigits(digits: string): Condition {
  const whole = digits.length === 10 && `${digits.slice(0, 8)}-${digits.slice(8)}`;
  // The first test is quick and leaves few for the second.
  return whole
    ? sql`p.id >= ${whole} and p.id < ${`${whole}g`}`
    : sql`substr(p.id, 1, 8) like ${`%${digits.slice(0, -2)}%`} and replace(substr(p.id, 1, 11), '-', '') like ${`%${digits}%`}`;
}

export async function notesFound(
  db: Db,
  scope: Scope,
  query: string,
  customers: number[] | null,
): Promise<Condition> {
  const noted = allOf([
    sql`p.company_key = ${scope.companyKey} and p.search_note is not null`,
    customers && among('p.customer_key', customers),
    matches('p.search_note', query),
  ]);
  const few = await keysIfFew(db, sql`(select p.key from payments as p where ${noted})`);
  return few ? among('p.key', few) : noted;
}

/** Leaves out `notesFound`. It reads every id, `within` some payments or else in the company. */
export async function receiptsFound(
  db: Db,
  scope: Scope,
  query: string,
  within: Condition | null,
): Promise<Condition> {
  const digits = receiptDigits(query);
  if (!digits) {
    return sql`false`;
  }
  const rows = await db
    .selectFrom('payments as p')
    .select('p.key')
    .where(hasReceiptDigits(digits))
    // "+ 0" leaves SQLite the index of ids, which it can search without reading the rows.
    .where(within ?? sql<SqlBool>`p.company_key + 0 = ${scope.companyKey}`)
    .execute();
  const keys = rows.map(row => row.key);
  return sql`${among('p.key', keys)} and ${matches('p.search_note', query)} is not true`;
}
