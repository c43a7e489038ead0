import {
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import { Query, type PoolClient } from 'pg';
import type { SqlWriter } from './driver';
import type { Statement } from './prepared';

const adapter = new PostgresAdapter();

export const POSTGRES_SQL: SqlWriter = {
  createAdapter: () => adapter,
  createIntrospector: db => new PostgresIntrospector(db),
  createQueryCompiler: () => new PostgresQueryCompiler(),
};

export function send(
  to: Pick<PoolClient, 'query'>,
  { sql, name, parameters }: Statement,
): Promise<QueryResult<unknown>> {
  return new Promise((resolve, reject) => {
    const query = new Query(sql, [...parameters], (error, result) =>
      error
        ? reject(error)
        : resolve({ rows: result.rows ?? [], numAffectedRows: BigInt(result.rowCount ?? 0) }),
    );
    // Named afterwards, since pg would copy a config object, and slowly.
    to.query(Object.assign(query, { name }));
  });
}
