import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isMainThread } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { createQueue } from '../../../src/lib/domain/queue';
import type { Database, Db } from './database';
import { GroupCommit, whenUnlocked } from './groupCommit';
import { kyselyOver } from './sqliteDialect';

const BUSY_MS = 25;
const PAUSE_MS = 3;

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

/** A query blocks the thread, so a line of slow reads pauses between them to let payments through. */
function snapshotsOver(read: Db): Database['snapshot'] {
  const inTurn = createQueue();
  let busyMs = 0;
  return work =>
    inTurn(async () => {
      if (busyMs > BUSY_MS) {
        busyMs = 0;
        await sleep(PAUSE_MS);
      }
      const start = performance.now();
      return read
        .transaction()
        .execute(work)
        .finally(() => (busyMs += performance.now() - start));
    });
}

/** One connection writes and another reads, so a read never sees what is not yet on disk. */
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
  const reader = new Sqlite(file);
  reader.pragma('query_only = ON');
  // The system's file cache does the rest, and each commit empties the reader's anyway.
  for (const connection of [reader, writer]) {
    // An import's step changes more pages than the server ever does.
    connection.pragma(`cache_size = -${isMainThread || connection === reader ? 4096 : 24_576}`);
  }

  const read = kyselyOver(reader);
  const commits = new GroupCommit(writer, kyselyOver(writer));
  return {
    kind: 'sqlite',
    read,
    snapshot: snapshotsOver(read),
    write: work => commits.add(work),
    close: async () => {
      await commits.idle();
      reader.close();
      writer.close();
    },
  };
}
