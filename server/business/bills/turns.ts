import type { Database } from '../../plumbing/db/database';
import type { Scope } from '../../plumbing/scope';

const queues = new WeakMap<Database, Map<number, Promise<unknown>>>();

/**
 * Lines up a company's runs and cancellations within this process, so that a second tap reports
 * "0 new" and waiting holds no connection. Correctness rests on the company's lock, not on this.
 */
export function inTurn<T>(database: Database, scope: Scope, work: () => Promise<T>): Promise<T> {
  const lastInLine = queues.get(database) ?? new Map<number, Promise<unknown>>();
  queues.set(database, lastInLine);
  const result = (lastInLine.get(scope.companyKey) ?? Promise.resolve()).then(work);
  lastInLine.set(
    scope.companyKey,
    result.then(
      () => {},
      () => {},
    ),
  );
  return result;
}
