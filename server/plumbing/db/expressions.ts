import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Money } from '../../../src/lib/domain/money';
import { searchTerms } from '../../../src/lib/domain/search';
import type { Scope } from '../scope';

type RecordTable = 'agents' | 'areas' | 'customers' | 'packages' | 'bill_runs';

export const rowCount = sql<number>`count(*)`;

export function countWhere(condition: Expression<SqlBool>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}

export function sumOf(
  amount: Expression<unknown>,
  condition?: Expression<SqlBool>,
): RawBuilder<Money> {
  return condition
    ? sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`
    : sql`coalesce(sum(${amount}), 0)`;
}

/** The key of the company's record with this id. Any other id gives null, which matches nothing. */
export function keyOf(
  table: RecordTable,
  scope: Pick<Scope, 'companyKey'>,
  id: string,
): RawBuilder<number> {
  return sql`(select key from ${sql.table(table)} where company_key = ${scope.companyKey} and id = ${id})`;
}

/** Whether a `search_text` column holds what was typed. */
export function matches(column: string, query: string | undefined): RawBuilder<SqlBool> {
  const tests = searchTerms(query ?? '').map(term => {
    const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${sql.ref(column)} like ${pattern} escape '\\'`;
  });
  return tests.length > 0 ? anyOf(tests) : sql`true`;
}

type Part = RawBuilder<unknown> | '' | false | null | undefined;

function joined(parts: Part[], separator: 'and' | 'or'): RawBuilder<SqlBool> {
  const given = parts.filter(Boolean);
  return given.length > 0
    ? sql`(${sql.join(given, sql.raw(` ${separator} `))})`
    : sql.lit(separator === 'and');
}

/** Blank and false parts are left out. */
export function allOf(parts: Part[]): RawBuilder<SqlBool> {
  return joined(parts, 'and');
}

export function anyOf(parts: Part[]): RawBuilder<SqlBool> {
  return joined(parts, 'or');
}

export function among(column: string, keys: number[]): RawBuilder<SqlBool> {
  return keys.length > 0 ? sql`${sql.ref(column)} in (${sql.join(keys)})` : sql`false`;
}
