import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

// Stored text never holds NUL, so no real value looks like a placeholder.
const MARK = '\0';

/**
 * Builds a query once per connection instead of once per call, for the few that every payment runs.
 * `build` gets placeholders: it may put them into the query, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const compiled = new WeakMap<Db, CompiledQuery<Row>>();
  const placeholders = (values: Values): Values =>
    Object.fromEntries(Object.keys(values).map(name => [name, MARK + name])) as Values;
  return async (db, values) => {
    const query = compiled.get(db) ?? build(db, placeholders(values)).compile();
    compiled.set(db, query);
    const parameters = query.parameters.map(each =>
      typeof each === 'string' && each.startsWith(MARK)
        ? values[each.slice(1) as keyof Values]
        : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
