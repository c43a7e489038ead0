import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import type { Execute } from './driver';

// A statement's memory follows the length of its text.
const MAX_CACHED_LENGTH = 200_000;

// The system's file cache does the rest, and each commit empties a reader's anyway.
export function openReader(file: string, cacheKiB = 4096): Sqlite.Database {
  const reader = new Sqlite(file);
  reader.pragma('query_only = ON');
  reader.pragma(`cache_size = -${cacheKiB}`);
  return reader;
}

type Run = (parameters: readonly unknown[]) => QueryResult<unknown>;

function runnerOf(statement: Sqlite.Statement<unknown[], unknown[]>): Run {
  if (!statement.reader) {
    return parameters => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  }
  // The library takes twice as long to name a row's values itself.
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map(name => [name, null]));
  const named = (values: unknown[]): object => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  return parameters => ({ rows: statement.all(parameters).map(named) });
}

/** Runs statements on one connection, preparing each once. */
export function executeOn(connection: Sqlite.Database): Execute {
  const runners = new Map<string, Run>();
  let cachedLength = 0;
  const prepare = (text: string): Run => {
    // A changed table changes the names that a `select *` has noted.
    if (cachedLength > MAX_CACHED_LENGTH || /^\s*(alter|drop) /i.test(text)) {
      runners.clear();
      cachedLength = 0;
    }
    const run = runnerOf(connection.prepare(text));
    runners.set(text, run);
    cachedLength += text.length;
    return run;
  };
  return async ({ sql, parameters }) => (runners.get(sql) ?? prepare(sql))(parameters);
}
