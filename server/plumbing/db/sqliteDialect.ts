import type Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteDialect,
  SqliteQueryCompiler,
  type QueryCompiler,
  type SelectModifierNode,
} from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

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

class LocklessDialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new LocklessCompiler();
  }
}

/** Kysely over one connection, preparing each statement once. */
export function kyselyOver(connection: Sqlite.Database): Db {
  const statements = new Map<string, Sqlite.Statement>();
  let cachedLength = 0;
  const prepare = (text: string): Sqlite.Statement => {
    const cached = statements.get(text);
    if (cached) {
      return cached;
    }
    if (cachedLength > MAX_CACHED_LENGTH) {
      statements.clear();
      cachedLength = 0;
    }
    const statement = connection.prepare(text);
    statements.set(text, statement);
    cachedLength += text.length;
    return statement;
  };
  const database = {
    prepare,
    close: (): void => {
      connection.close();
    },
    get inTransaction(): boolean {
      return connection.inTransaction;
    },
  };
  return new Kysely<Tables>({ dialect: new LocklessDialect({ database }) });
}
