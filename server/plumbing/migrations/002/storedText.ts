// Cleans stored names and boxes, and writes again what is searched and sorted by.
import { sql } from 'kysely';
import { cleanText } from '../../../../src/lib/domain/cleanText';
import { addressKey, naturalKey, uniqueKey } from '../../../../src/lib/domain/search';
import { searchText, type Searchable } from '../../../../src/lib/domain/searchRule';
import type { Db } from '../../db/database';

const ROWS_AT_ONCE = 1000;

type Stored = { key: number; company_key: number };
type Columns = Record<string, string | null>;

interface Rewrite<Row> {
  table: string;
  /** The rows, if they need more than the table's own columns. */
  from?: string;
  /**
   * Where two values of this column become equal, the later row keeps its old one. Nothing is lost,
   * and the owner sees both and can change one.
   */
  unique: string;
  isUniqueAcrossCompanies?: true;
  columnsOf(row: Row): Columns;
}

async function rewrite<Row>(tx: Db, job: Rewrite<Row>): Promise<void> {
  const { table, from = table, unique, isUniqueAcrossCompanies, columnsOf } = job;
  const sameCompany = isUniqueAcrossCompanies ? 'true' : 'other.company_key = own.company_key';
  const isTaken = `exists (select 1 from ${table} as other where ${sameCompany} and other.${unique} = fresh.${unique})`;
  for (let after = 0; ;) {
    const { rows } = await sql<Row & Stored>`
      select * from ${sql.raw(from)} where key > ${after} order by key limit ${ROWS_AT_ONCE}
    `.execute(tx);
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    // The statement cannot see what it gives to its own rows.
    const given = new Set<string>();
    const values = rows.map(row => {
      const columns = columnsOf(row);
      const claim = `${isUniqueAcrossCompanies ?? row.company_key} ${columns[unique]}`;
      const fresh = given.has(claim) ? { ...columns, [unique]: null } : columns;
      given.add(claim);
      return sql`(${sql.lit(row.key)}, ${sql.join(Object.values(fresh))})`;
    });
    const names = Object.keys(columnsOf(last));
    const settings = names.map(name =>
      name === unique
        ? `${name} = case when fresh.${name} is null or ${isTaken} then own.${name} else fresh.${name} end`
        : `${name} = fresh.${name}`,
    );
    await sql`
      with fresh (key, ${sql.raw(names.join())}) as (values ${sql.join(values)})
      update ${sql.table(table)} as own set ${sql.raw(settings.join())} from fresh where own.key = fresh.key
    `.execute(tx);
    after = last.key;
  }
}

/** Text that is invisible as a whole stays, since a name or a box cannot be blank. */
function cleaned(text: string): string {
  return cleanText(text) || text;
}

function keyOf(text: string | null): string | null {
  return text && (uniqueKey(text) || null);
}

export async function refreshStoredText(tx: Db): Promise<void> {
  await rewrite<Required<Searchable>>(tx, {
    table: 'customers',
    unique: 'unique_box',
    columnsOf: row => ({
      name: cleaned(row.name),
      box_number: cleaned(row.box_number),
      unique_box: keyOf(row.box_number),
      sort_name: naturalKey(cleaned(row.name)),
      sort_address: addressKey(row.address),
      search_text: searchText(row),
    }),
  });
  for (const table of ['packages', 'areas']) {
    await rewrite<{ name: string; unique_name: string | null }>(tx, {
      table,
      unique: 'unique_name',
      columnsOf: ({ name, unique_name }) => ({
        name: cleaned(name),
        unique_name: keyOf(unique_name),
        sort_name: naturalKey(cleaned(name)),
        search_text: searchText({ name }),
      }),
    });
  }
  await rewrite<{ name: string; phone: string; username: string; unique_name: string | null }>(tx, {
    table: 'agents',
    from: '(select agents.*, users.name from agents join users on users.key = agents.key) as named',
    unique: 'unique_name',
    columnsOf: ({ name, phone, username, unique_name }) => ({
      unique_name: keyOf(unique_name),
      search_text: searchText({ name, phone, portal_username: username }),
    }),
  });
  await rewrite<{ name: string; email: string | null }>(tx, {
    table: 'users',
    unique: 'email',
    isUniqueAcrossCompanies: true,
    columnsOf: ({ name, email }) => ({ name: cleaned(name), email: keyOf(email) }),
  });
}
