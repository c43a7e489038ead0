import { Pool, TypeOverrides, types } from 'pg';
import type { Database, Work } from './database';
import { kyselyThrough } from './driver';
import { isClash } from './faults';
import { POSTGRES_SQL, send } from './postgresConnection';
import { transact } from './postgresTransaction';

const TRIES = 4;

function connect(url: string): Pool {
  // Keys, counts and sums of hundredths all stay far below 2^53.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  numbers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({
    connectionString: url,
    types: numbers,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    pipeline: true,
    // Compiling a plan to machine code takes longer than any of our queries does without it.
    onConnect: client => client.query('set jit = off'),
  });
  // A lost connection fails its query, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function openPostgres(url: string): Database {
  // Lists and reports have a pool of their own, so that slow ones leave a payment its connection.
  const [pool, snapshots] = [connect(url), connect(url)];

  // The loser of a race runs again, and its own checks then give the right answer.
  async function write<T>(work: Work<T>, triesLeft = TRIES): Promise<T> {
    try {
      return await transact(pool, 'begin', work);
    } catch (error) {
      if (triesLeft > 1 && isClash(error)) {
        return write(work, triesLeft - 1);
      }
      throw error;
    }
  }

  return {
    kind: 'postgres',
    read: kyselyThrough(POSTGRES_SQL, async statement => {
      const client = await pool.connect();
      return send(client, statement).finally(() => client.release());
    }),
    snapshot: work => transact(snapshots, 'begin isolation level repeatable read', work),
    write,
    close: async () => {
      await Promise.all([pool.end(), snapshots.end()]);
    },
  };
}
