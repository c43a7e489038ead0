import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

// Stored text never holds NUL, so no real value looks like a placeholder.
const MARK = '\0';

/**
 * How a statement of a write saves PostgreSQL a round trip. SQLite runs every statement at once.
 * - `ahead`: a change that nobody waits for. If it fails, so does the next statement or the commit.
 * - `withCommit`: the same, held back until the end, so the write itself must not read it.
 */
type Timing = 'ahead' | 'withCommit';

export interface Statement<Row = unknown> extends CompiledQuery<Row> {
  /** PostgreSQL plans a named statement once for each connection. */
  name?: string;
  timing?: Timing;
}

interface Plan<Values, Row> {
  /** Of the values that it was built for. */
  names: string[];
  name: string;
  compiled: CompiledQuery<Row>;
  /** One for each of the query's parameters. */
  fillers: ((values: Values) => unknown)[];
}

let statementCount = 0;

function areEqual(one: string[], other: string[]): boolean {
  return one.length === other.length && one.every((name, index) => name === other[index]);
}

/**
 * Builds a query once for each set of values' names instead of once per call, for the few that every payment runs.
 * `build` gets placeholders: it may put them into the query, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
  timing?: Timing,
): (db: Db, values: Values) => Promise<Row[]> {
  // By dialect, which a connection shares with its transactions.
  const plans = new WeakMap<object, Plan<Values, Row>[]>();
  const planFor = (db: Db, names: string[]): Plan<Values, Row> => {
    const { adapter } = db.getExecutor();
    const known = plans.get(adapter) ?? [];
    const fitting = known.find(plan => areEqual(plan.names, names));
    if (fitting) {
      return fitting;
    }
    const placeholders = Object.fromEntries(names.map(name => [name, MARK + name]));
    const compiled = build(db, placeholders as Values).compile();
    const fillers = compiled.parameters.map(each => {
      const name = typeof each === 'string' && each.startsWith(MARK) && each.slice(1);
      return (given: Values) => (name ? given[name as keyof Values] : each);
    });
    const plan = { names, name: `prepared_${statementCount++}`, compiled, fillers };
    plans.set(adapter, [...known, plan]);
    return plan;
  };
  return async (db, values) => {
    const names = Object.keys(values).filter(name => values[name as keyof Values] !== undefined);
    const { name, compiled, fillers } = planFor(db, names);
    const { sql, query, queryId } = compiled;
    const parameters = fillers.map(fill => fill(values));
    const statement: Statement<Row> = { sql, query, queryId, parameters, name, timing };
    return (await db.executeQuery<Row>(statement)).rows;
  };
}
