// Kysely's own driver names no statement, and waits for each answer before it sends the next.
import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type { Pool } from 'pg';
import type { Db } from './database';
import type { Statement } from './prepared';
import type { Tables } from './tables';

export type Execute = (statement: Statement) => Promise<QueryResult<unknown>>;

// `prepared` keeps its plans by adapter.
const adapter = new PostgresAdapter();

export async function send(
  to: Pick<Pool, 'query'>,
  { sql, name, parameters }: Statement,
): Promise<QueryResult<unknown>> {
  const { rows, rowCount } = await to.query({ text: sql, name }, [...parameters]);
  return { rows: rows ?? [], numAffectedRows: BigInt(rowCount ?? 0) };
}

function refuse(): never {
  throw new Error('Use `write` or `snapshot` of the database.');
}

class ExecutingDriver extends DummyDriver {
  constructor(private readonly execute: Execute) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: this.execute as DatabaseConnection['executeQuery'],
      streamQuery: refuse,
    };
  }

  override beginTransaction = refuse;
}

export function kyselyThrough(execute: Execute): Db {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => new ExecutingDriver(execute),
      createIntrospector: db => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
}
