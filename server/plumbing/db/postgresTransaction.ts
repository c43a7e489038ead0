// A transaction in as few round trips as its work allows. PostgreSQL runs the statements in the
// order sent, and after one has failed it refuses the rest and turns the commit into a rollback.
import { CompiledQuery, type QueryResult } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Work } from './database';
import { kyselyThrough } from './driver';
import { POSTGRES_SQL, send } from './postgresConnection';
import type { Statement } from './prepared';

const NO_ROWS = { rows: [] };

class Pipeline {
  private readonly begun: Promise<unknown>;
  private lastAhead: Promise<unknown> = Promise.resolve();
  private readonly forCommit: Statement[] = [];
  /** Of the first statement that failed with nobody waiting for it. It caused all later ones. */
  private failure: unknown;
  private isOver = false;

  constructor(
    private readonly client: PoolClient,
    begin: string,
  ) {
    this.sendAhead(CompiledQuery.raw(begin));
    this.begun = this.lastAhead;
  }

  async execute(statement: Statement): Promise<QueryResult<unknown>> {
    const { query, timing } = statement;
    // Only a read may go out behind `begin`: if that failed, a change would be committed by itself.
    if (timing !== 'withCommit' && query.kind !== 'SelectQueryNode') {
      await this.begun;
    }
    if (this.failure || this.isOver) {
      throw this.failure ?? new Error('The transaction is over.');
    }
    switch (timing) {
      case 'ahead':
        this.sendAhead(statement);
        return NO_ROWS;
      case 'withCommit':
        this.forCommit.push(statement);
        return NO_ROWS;
      case undefined:
        return this.orFailure(send(this.gathering(), statement));
    }
  }

  async commit(): Promise<void> {
    this.isOver = true;
    await this.begun;
    if (this.failure) {
      throw this.failure;
    }
    this.forCommit.forEach(statement => this.sendAhead(statement));
    const { command } = await this.orFailure(this.gathering().query('commit'));
    if (command !== 'COMMIT') {
      throw new Error('The transaction went on after one of its statements had failed.');
    }
  }

  async rollBack(): Promise<void> {
    this.isOver = true;
    await this.client.query('rollback');
  }

  private sendAhead(statement: Statement): void {
    this.lastAhead = send(this.gathering(), statement).catch(error => (this.failure ??= error));
  }

  private async orFailure<T>(answer: Promise<T>): Promise<T> {
    const [outcome] = await Promise.allSettled([answer, this.lastAhead]);
    if (this.failure || outcome.status === 'rejected') {
      throw this.failure ?? (outcome as PromiseRejectedResult).reason;
    }
    return outcome.value;
  }

  /** Statements sent before the code next waits share one packet. */
  private gathering(): PoolClient {
    const { stream } = this.client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return this.client;
  }
}

export async function transact<T>(pool: Pool, begin: string, work: Work<T>): Promise<T> {
  const client = await pool.connect();
  const pipeline = new Pipeline(client, begin);
  let isBroken = false;
  try {
    const result = await work(
      kyselyThrough(POSTGRES_SQL, statement => pipeline.execute(statement)),
    );
    await pipeline.commit();
    return result;
  } catch (error) {
    await pipeline.rollBack().catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
