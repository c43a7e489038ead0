import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import { createQueue } from '../../../src/lib/domain/queue';
import { errorOf, workerFile, type Failure } from '../threads';
import type { Execute } from './driver';

type Outcome = { result: QueryResult<unknown> } | { failure: Failure };

/** A reading connection in a thread of its own, which starts with the first statement. */
export class ReadingThread {
  private readonly inTurn = createQueue();
  private worker: Worker | null = null;

  constructor(private readonly file: string) {}

  readonly execute: Execute = ({ sql, parameters }) =>
    this.inTurn(async () => {
      this.worker ??= new Worker(workerFile('sqliteReads'), {
        workerData: this.file,
      }).once('error', () => (this.worker = null));
      this.worker.postMessage({ sql, parameters });
      const [outcome] = (await once(this.worker, 'message')) as [Outcome];
      if ('failure' in outcome) {
        throw errorOf(outcome.failure);
      }
      return outcome.result;
    });

  close(): Promise<void> {
    return this.inTurn(async () => {
      if (this.worker) {
        this.worker.postMessage(null);
        await once(this.worker, 'exit');
      }
    });
  }
}
