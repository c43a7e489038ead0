// What packages, agents, areas and customers have in common.
import { fold, naturalKey, uniqueKey } from '../../src/lib/domain/search';
import { parsePhone } from '../../src/lib/domain/phone';
import { Refusal } from '../refusal';
import type { Scope } from '../scope';
import type { Database, Db, Work } from './database';

type NamedTable = 'packages' | 'agents' | 'areas';

// Keeps an index row within PostgreSQL's limit, however folding expands the name.
const SORT_LENGTH = 120;

const TAKEN: Record<NamedTable, [message: string, field: string]> = {
  packages: ['Another package has this name.', 'name'],
  areas: ['Another area has this name.', 'name'],
  agents: ['Another agent has this username.', 'username'],
};

/** The outcome of a create, which may be the replay of an earlier one. */
export interface Saved<T> {
  record: T;
  isNew: boolean;
}

export function sortName(name: string): string {
  return Array.from(naturalKey(name)).slice(0, SORT_LENGTH).join('');
}

export function optionalText(text: string | null | undefined): string {
  return text?.trim() ?? '';
}

export function storedPhone(phone: string | null | undefined): string {
  return parsePhone(phone ?? '') ?? '';
}

/** The columns that follow from a package's or an area's name. */
export function nameColumns(
  name: string,
): Record<'name' | 'unique_name' | 'sort_name' | 'search_text', string> {
  return {
    name: name.trim(),
    unique_name: uniqueKey(name),
    sort_name: sortName(name),
    search_text: fold(name),
  };
}

/** Record writes and the steps of bill runs take turns within a company. Payments never wait here. */
async function lockCompany(tx: Db, scope: Scope): Promise<void> {
  await tx
    .selectFrom('companies')
    .select('key')
    .where('key', '=', scope.companyKey)
    .forNoKeyUpdate()
    .execute();
}

export function writeRecords<T>(database: Database, scope: Scope, work: Work<T>): Promise<T> {
  return database.write(async tx => {
    await lockCompany(tx, scope);
    return work(tx);
  });
}

/** Answers the stored record if there is one, before any other check. Otherwise inserts it. */
export async function createOnce<T>(
  find: () => Promise<T | undefined>,
  insert: () => Promise<unknown>,
): Promise<Saved<T>> {
  const stored = await find();
  if (stored) {
    return { record: stored, isNew: false };
  }
  await insert();
  return { record: (await find()) as T, isNew: true };
}

export async function requireFreeName(
  tx: Db,
  scope: Scope,
  table: NamedTable,
  record: { id: string; name: string },
): Promise<void> {
  const other = await tx
    .selectFrom(table)
    .select('key')
    .where('company_key', '=', scope.companyKey)
    .where('unique_name', '=', uniqueKey(record.name))
    .where('id', '!=', record.id)
    .executeTakeFirst();
  if (other) {
    throw new Refusal('DUPLICATE', ...TAKEN[table]);
  }
}

/** The key of a record that is not archived. */
export async function liveKey(
  db: Db,
  scope: Scope,
  table: NamedTable,
  id: string,
): Promise<number | undefined> {
  const row = await db
    .selectFrom(table)
    .select('key')
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .where('archived', '=', 0)
    .executeTakeFirst();
  return row?.key;
}

export async function archive(tx: Db, table: NamedTable, key: number): Promise<void> {
  await tx
    .updateTable(table)
    .set({ archived: 1, unique_name: null })
    .where('key', '=', key)
    .execute();
}
