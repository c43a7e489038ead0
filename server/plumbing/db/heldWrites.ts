// The outbox keys of the writes that the database holds, until their phone releases them.
import type { Instant } from '../../../src/lib/domain/calendar';
import type { Database, Db } from './database';
import { prepared } from './prepared';
import type { Tables } from './tables';

type HeldWrite = Tables['held_writes'];

const insertKey = prepared(
  (db, row: HeldWrite) =>
    db
      .insertInto('held_writes')
      .values(row)
      .onConflict(conflict => conflict.doNothing()),
  'withCommit',
);

const keysOf = prepared((db, { userKey }: { userKey: number }) =>
  db.selectFrom('held_writes').select('write_key').distinct().where('user_key', '=', userKey),
);

/** The database for one request, whose transaction also notes its key. */
export function notingWrite(database: Database, row: HeldWrite): Database {
  let written = false;
  return {
    ...database,
    write: work => {
      if (written) {
        throw new Error('A write from an outbox must be one transaction.');
      }
      written = true;
      return database.write(async tx => {
        await insertKey(tx, row);
        return work(tx);
      });
    },
  };
}

export async function heldWrites(db: Db, userKey: number): Promise<string[]> {
  return (await keysOf(db, { userKey })).map(row => row.write_key);
}

export async function releaseWrites(tx: Db, userKey: number, keys: string[]): Promise<void> {
  await tx
    .deleteFrom('held_writes')
    .where('user_key', '=', userKey)
    .where('write_key', 'in', keys)
    .execute();
}

/** A phone that was lost or wiped never releases its last keys. */
export async function pruneWrites(tx: Db, userKey: number, before: Instant): Promise<void> {
  await tx
    .deleteFrom('held_writes')
    .where('user_key', '=', userKey)
    .where('noted_at', '<', before)
    .execute();
}
