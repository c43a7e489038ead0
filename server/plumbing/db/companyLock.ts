import { createQueue, type Queue } from '../../../src/lib/domain/queue';
import type { Scope } from '../scope';
import type { Database, Db, Work } from './database';

type InTurn = <T>(
  database: Database,
  scope: Pick<Scope, 'companyKey'>,
  work: () => Promise<T>,
) => Promise<T>;

/** A queue for each company, within this process. */
export function companyQueues(): InTurn {
  // By `read`, which a request's own view of the database shares with the whole.
  const queues = new WeakMap<Db, Map<number, Queue>>();
  return ({ read }, { companyKey }, work) => {
    const byCompany = queues.get(read) ?? new Map<number, Queue>();
    const queue = byCompany.get(companyKey) ?? createQueue();
    queues.set(read, byCompany.set(companyKey, queue));
    return queue(work);
  };
}

const inTurn = companyQueues();

/**
 * Record writes and the steps of long work take turns within a company. Payments never wait here.
 * Only the first in line waits for the lock, so a company ties up one connection at most.
 */
export function writeRecords<T>(
  database: Database,
  { companyKey }: Pick<Scope, 'companyKey'>,
  work: Work<T>,
): Promise<T> {
  return inTurn(database, { companyKey }, () =>
    database.write(async tx => {
      await tx
        .selectFrom('companies')
        .select('key')
        .where('key', '=', companyKey)
        .forNoKeyUpdate()
        .execute();
      return work(tx);
    }),
  );
}
