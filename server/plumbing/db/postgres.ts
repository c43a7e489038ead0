import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Database, Db, Work } from './database';
import { isClash } from './faults';
import type { Tables } from './tables';

const TRIES = 4;

function connect(url: string): Db {
  // Keys, counts and sums of hundredths all stay far below 2^53.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  numbers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({
    connectionString: url,
    types: numbers,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A lost connection fails its query, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const dialect = new PostgresDialect({
    pool,
    // Compiling a plan to machine code takes longer than any of our queries does without it.
    onCreateConnection: async connection => {
      await connection.executeQuery(CompiledQuery.raw('set jit = off'));
    },
  });
  return new Kysely<Tables>({ dialect });
}

export function openPostgres(url: string): Database {
  // Lists and reports have a pool of their own, so that slow ones leave a payment its connection.
  const [db, snapshots] = [connect(url), connect(url)];

  // The loser of a race runs again, and its own checks then give the right answer.
  async function write<T>(work: Work<T>, triesLeft = TRIES): Promise<T> {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (triesLeft > 1 && isClash(error)) {
        return write(work, triesLeft - 1);
      }
      throw error;
    }
  }

  return {
    kind: 'postgres',
    read: db,
    snapshot: work => snapshots.transaction().setIsolationLevel('repeatable read').execute(work),
    write,
    close: async () => {
      await Promise.all([db.destroy(), snapshots.destroy()]);
    },
  };
}
