import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

// Stored text never holds NUL, so no real value looks like a placeholder.
const MARK = '\0';

/**
 * How a statement of a write saves PostgreSQL a round trip. SQLite runs every statement at once.
 * - `ahead`: a change that nobody waits for. If it fails, so does the next statement or the commit.
 * - `withCommit`: the same, held back until the end, so the write itself must not read it.
 * - `last`: a read with the commit right behind it. The write must not query or refuse after it.
 */
type Timing = 'ahead' | 'withCommit' | 'last';

export interface Statement<Row = unknown> extends CompiledQuery<Row> {
  /** PostgreSQL plans a named statement once for each connection. */
  name?: string;
  timing?: Timing;
}

interface Plan<Values, Row> {
  query: Statement<Row>;
  /** One for each of the query's parameters. */
  fillers: ((values: Values) => unknown)[];
}

let statementCount = 0;

/**
 * Builds a query once for each set of values' names instead of once per call, for the few that every payment runs.
 * `build` gets placeholders: it may put them into the query, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
  timing?: Timing,
): (db: Db, values: Values) => Promise<Row[]> {
  // By dialect, which a connection shares with its transactions, and then by the values' names.
  const plans = new WeakMap<object, Map<string, Plan<Values, Row>>>();
  const planFor = (db: Db, names: string[]): Plan<Values, Row> => {
    const placeholders = Object.fromEntries(names.map(name => [name, MARK + name]));
    const query = build(db, placeholders as Values).compile();
    const fillers = query.parameters.map(each => {
      const name = typeof each === 'string' && each.startsWith(MARK) && each.slice(1);
      return (given: Values) => (name ? given[name as keyof Values] : each);
    });
    return { query: { ...query, name: `prepared_${statementCount++}`, timing }, fillers };
  };
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const known = plans.get(adapter) ?? new Map<string, Plan<Values, Row>>();
    const names = Object.keys(values).filter(name => values[name as keyof Values] !== undefined);
    const shape = names.join();
    const plan = known.get(shape) ?? planFor(db, names);
    plans.set(adapter, known.set(shape, plan));
    const parameters = plan.fillers.map(fill => fill(values));
    return (await db.executeQuery<Row>({ ...plan.query, parameters })).rows;
  };
}
