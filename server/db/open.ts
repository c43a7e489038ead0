import type { Settings } from '../settings';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite, sqliteFileIn } from './sqlite';

/** Connects and nothing more, so a worker thread can use it beside the running server. */
export async function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
): Promise<Database> {
  return settings.databaseUrl
    ? openPostgres(settings.databaseUrl)
    : openSqlite(sqliteFileIn(settings.dataDir));
}
