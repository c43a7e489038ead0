import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SelectModifierNode,
} from 'kysely';
import type { SqlWriter } from './driver';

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
