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

const MAX_STATEMENTS = 400;
// Longer ones are bulk inserts, which are large and seldom come twice.
const MAX_CACHED_LENGTH = 6000;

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
  const prepare = (text: string): Sqlite.Statement => {
    const statement = statements.get(text) ?? connection.prepare(text);
    if (statements.size >= MAX_STATEMENTS) {
      statements.clear();
    }
    if (text.length <= MAX_CACHED_LENGTH) {
      statements.set(text, statement);
    }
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
