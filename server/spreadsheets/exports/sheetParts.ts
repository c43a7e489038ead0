// What the sheets of the books share.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { textColumn } from '../workbooks/columns';
import type { Value, WorkbookWriter } from '../workbooks/writer';
import type { Extract } from './extract';
import type { MonthlyTotals } from './monthlyTotals';

export interface Books extends Extract {
  workbook: WorkbookWriter;
  /** Each customer's cells under `LABEL_COLUMNS`, by key. */
  labels: Map<number, Value[]>;
  totals: MonthlyTotals;
}

export const LABEL_COLUMNS = [
  textColumn('Customer', 28),
  textColumn('Box number'),
  textColumn('Area'),
];

export function labelCells({ labels }: Books, key: number): Value[] {
  return labels.get(key) ?? [null, null, null];
}

export function inRange(
  { scope, start, end }: Extract,
  table: string,
  time: string,
): RawBuilder<SqlBool> {
  const at = sql.ref(`${table}.${time}`);
  return sql`${sql.ref(`${table}.company_key`)} = ${scope.companyKey} and ${at} >= ${start.at} and ${at} < ${end.at}`;
}
