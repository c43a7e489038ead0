import { createQueue, type Queue } from '../../../src/lib/domain/queue';
import type { Database, Db } from '../../plumbing/db/database';
import type { Scope } from '../../plumbing/scope';

const queues = new WeakMap<Db, Map<number, Queue>>();

/**
 * Lines up a company's runs and cancellations within this process, so that a second tap reports
 * "0 new" and waiting holds no connection. Correctness rests on the company's lock, not on this.
 */
export function inTurn<T>({ read }: Database, scope: Scope, work: () => Promise<T>): Promise<T> {
  const byCompany = queues.get(read) ?? new Map<number, Queue>();
  const queue = byCompany.get(scope.companyKey) ?? createQueue();
  queues.set(read, byCompany.set(scope.companyKey, queue));
  return queue(work);
}
