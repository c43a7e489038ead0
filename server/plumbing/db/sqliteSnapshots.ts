import { setTimeout as sleep } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { createQueue } from '../../../src/lib/domain/queue';
import type { Database } from './database';
import { kyselyThrough } from './driver';
import type { GroupCommit } from './groupCommit';
import { executeOn, SQLITE_SQL } from './sqliteConnection';

const BUSY_MS = 25;
// Writes may be waiting for an import's lock, and reads go on meanwhile.
const LONGEST_PAUSE_MS = 5;

/** A statement blocks the thread, so slow reads pause between statements to let payments through. */
export function snapshotsOn(
  connection: Sqlite.Database,
  commits: GroupCommit,
): Database['snapshot'] {
  const execute = executeOn(connection);
  const inTurn = createQueue();
  // Time in snapshots since the last pause: in those that have ended, and in this one.
  let [earlierMs, since] = [0, 0];
  const busyMs = (): number => earlierMs + performance.now() - since;

  async function pauseIfDue(): Promise<void> {
    if (busyMs() > BUSY_MS) {
      await sleep(1);
      await Promise.race([commits.idle(), sleep(LONGEST_PAUSE_MS)]);
      [earlierMs, since] = [0, performance.now()];
    }
  }

  const db = kyselyThrough(SQLITE_SQL, statement => pauseIfDue().then(() => execute(statement)));
  return work =>
    inTurn(async () => {
      since = performance.now();
      await pauseIfDue();
      connection.exec('begin');
      try {
        return await work(db);
      } finally {
        earlierMs = busyMs();
        if (connection.inTransaction) {
          connection.exec('rollback');
        }
      }
    });
}
