// A SQLite statement blocks its thread, and payments must not wait for a slow read. So large books are
// read in another thread. That costs memory, and in small books it is enough to pause between statements.
import { setTimeout as sleep } from 'node:timers/promises';
import { isMainThread } from 'node:worker_threads';
import { CompiledQuery } from 'kysely';
import { createQueue } from '../../../src/lib/domain/queue';
import type { Database } from './database';
import { kyselyThrough, type Execute } from './driver';
import type { GroupCommit } from './groupCommit';
import { executeOn, openReader } from './sqliteConnection';
import { SQLITE_SQL } from './sqliteDialect';
import { ReadingThread } from './sqliteThread';

/** 160 MB, or two years of 20,000 customers, whose slowest statement takes about 50 ms. */
export const LARGE_PAGES = 40_000;
const BUSY_MS = 25;
// Writes may be waiting for an import's lock, and reads go on meanwhile.
const LONGEST_PAUSE_MS = 5;

export function openSnapshots(
  file: string,
  commits: GroupCommit,
): Pick<Database, 'snapshot' | 'close'> {
  const connection = openReader(file);
  const execute = executeOn(connection);
  const thread = new ReadingThread(file);
  const inTurn = createQueue();
  // Time in snapshots since the last pause: in those that have ended, and in this one.
  let [earlierMs, since] = [0, 0];
  const busyMs = (): number => earlierMs + performance.now() - since;

  const pausing: Execute = async statement => {
    if (busyMs() > BUSY_MS) {
      await sleep(1);
      await Promise.race([commits.idle(), sleep(LONGEST_PAUSE_MS)]);
      [earlierMs, since] = [0, performance.now()];
    }
    return execute(statement);
  };
  const here = kyselyThrough(SQLITE_SQL, pausing);
  const apart = kyselyThrough(SQLITE_SQL, thread.execute);

  return {
    snapshot: work =>
      inTurn(async () => {
        since = performance.now();
        const pages = connection.pragma('page_count', { simple: true }) as number;
        const db = isMainThread && pages > LARGE_PAGES ? apart : here;
        await db.executeQuery(CompiledQuery.raw('begin'));
        try {
          return await work(db);
        } finally {
          // After some faults SQLite has ended the transaction itself.
          await db.executeQuery(CompiledQuery.raw('rollback')).catch(() => {});
          earlierMs = busyMs();
        }
      }),
    close: async () => {
      await thread.close();
      connection.close();
    },
  };
}
