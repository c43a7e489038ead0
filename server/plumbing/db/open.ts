import type { Settings } from '../settings';
import type { Database } from './database';
import { openSqlite, sqliteFileIn } from './sqlite';

/** Connects and nothing more, so a worker thread can use it beside the running server. */
export async function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
): Promise<Database> {
  if (!settings.databaseUrl) {
    return openSqlite(sqliteFileIn(settings.dataDir));
  }
  // Loaded only when used, which saves every SQLite start and worker its time and memory.
  const { openPostgres } = await import('./postgres');
  return openPostgres(settings.databaseUrl);
}
