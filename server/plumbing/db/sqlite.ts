import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { isMainThread } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import type { Database } from './database';
import { kyselyThrough } from './driver';
import { GroupCommit, whenUnlocked } from './groupCommit';
import { executeOn, openReader } from './sqliteConnection';
import { SQLITE_SQL } from './sqliteDialect';
import { openSnapshots } from './sqliteSnapshots';

export function sqliteFileIn(dataDir: string): string {
  return path.join(dataDir, 'cable-manager.sqlite');
}

// SQLite gives its -wal and -shm files the mode of this one.
function createOwnerOnly(file: string): void {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  // Closing any descriptor of a database that this process has open would drop its locks.
  if (!existsSync(file)) {
    closeSync(openSync(file, 'a', 0o600));
  }
}

/** One connection writes and others read, so a read never sees what is not yet on disk. */
export async function openSqlite(file: string): Promise<Database> {
  createOwnerOnly(file);
  // SQLite's own wait for a lock would block the thread.
  const writer = new Sqlite(file, { timeout: 0 });
  await whenUnlocked(() => {
    writer.pragma('journal_mode = WAL');
    // In WAL mode the default syncs nothing on commit.
    writer.pragma('synchronous = FULL');
  });
  writer.pragma('fullfsync = ON');
  writer.pragma('temp_store = MEMORY');
  // Payments rewrite the same few pages, so rarer checkpoints copy far less. Commits sync all the same.
  writer.pragma('wal_autocheckpoint = 4000');
  writer.pragma('journal_size_limit = 67108864');
  // An import's step changes more pages than the server ever does.
  writer.pragma(`cache_size = -${isMainThread ? 2048 : 24_576}`);
  const commits = new GroupCommit(writer, kyselyThrough(SQLITE_SQL, executeOn(writer)));
  const reader = openReader(file, 256);
  const snapshots = openSnapshots(file, commits);
  return {
    kind: 'sqlite',
    read: kyselyThrough(SQLITE_SQL, executeOn(reader)),
    snapshot: snapshots.snapshot,
    write: work => commits.add(work),
    close: async () => {
      await commits.idle();
      await snapshots.close();
      reader.close();
      writer.close();
    },
  };
}
