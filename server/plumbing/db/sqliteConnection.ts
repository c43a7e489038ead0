import type Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type QueryResult,
  type SelectModifierNode,
} from 'kysely';
import type { Execute, SqlWriter } from './driver';

// A statement's memory follows the length of its text.
const MAX_CACHED_LENGTH = 200_000;

/** Leaves out row locks: a write transaction already holds the whole database. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!/^(For|SkipLocked)/.test(node.modifier ?? '')) {
      super.visitSelectModifier(node);
    }
  }
}

const adapter = new SqliteAdapter();

export const SQLITE_SQL: SqlWriter = {
  createAdapter: () => adapter,
  createIntrospector: db => new SqliteIntrospector(db),
  createQueryCompiler: () => new LocklessCompiler(),
};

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
