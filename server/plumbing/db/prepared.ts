import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

// Stored text never holds NUL, so no real value looks like a placeholder.
const MARK = '\0';

interface Plan<Values, Row> {
  query: CompiledQuery<Row>;
  /** One for each of the query's parameters. */
  fillers: ((values: Values) => unknown)[];
}

/**
 * Builds a query once per connection instead of once per call, for the few that every payment runs.
 * `build` gets placeholders: it may put them into the query, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const plans = new WeakMap<Db, Plan<Values, Row>>();
  const planFor = (db: Db, values: Values): Plan<Values, Row> => {
    const placeholders = Object.fromEntries(Object.keys(values).map(name => [name, MARK + name]));
    const query = build(db, placeholders as Values).compile();
    const fillers = query.parameters.map(each => {
      const name = typeof each === 'string' && each.startsWith(MARK) && each.slice(1);
      return (given: Values) => (name ? given[name as keyof Values] : each);
    });
    plans.set(db, { query, fillers });
    return { query, fillers };
  };
  return async (db, values) => {
    const { query, fillers } = plans.get(db) ?? planFor(db, values);
    const parameters = fillers.map(fill => fill(values));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
