// Kysely's own drivers name no statement, prepare it anew each time, and wait for each answer before
// they send the next. Here Kysely only writes the SQL, and a function of each database runs it.
import {
  DummyDriver,
  Kysely,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';
import type { Db } from './database';
import type { Statement } from './prepared';
import type { Tables } from './tables';

export type Execute = (statement: Statement) => Promise<QueryResult<unknown>>;

/** Its adapter must always be the same one, since `prepared` keeps its plans by adapter. */
export type SqlWriter = Omit<Dialect, 'createDriver'>;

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

export function kyselyThrough(writer: SqlWriter, execute: Execute): Db {
  const db = new Kysely<Tables>({
    dialect: { ...writer, createDriver: () => new ExecutingDriver(execute) },
  });
  // A compiled statement needs none of Kysely's layers, which cost as much as running it.
  db.executeQuery = execute as Db['executeQuery'];
  return db;
}
