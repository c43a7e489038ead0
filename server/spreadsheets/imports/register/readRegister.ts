import type { Day } from '../../../../src/lib/domain/calendar';
import { uniqueKey } from '../../../../src/lib/domain/search';
import type { DecimalMark } from '../../../../src/lib/domain/typedMoney';
import {
  IMPORT_FIELDS,
  type DateOrder,
  type ImportField,
  type ImportOptions,
} from '../../../../src/lib/domain/types/imports';
import { invalid } from '../../../plumbing/httpError';
import type { Row } from '../files/sheet';
import { guessBalance } from './balanceColumns';
import type { Convention } from './convention';
import type { ColumnIndexes } from './headings';
import { openRegister, type Register } from './openRegister';
import { RowReader, type Entry, type RowProblem } from './rowReader';
import type { Table } from './table';

export interface ReadRow {
  row: Row;
  /** Null when the row has no sound box number. */
  boxKey: string | null;
  result: Entry | RowProblem;
}

/** Everything that the file and the options say, before the company's own records are looked at. */
export interface Reading extends Register {
  columns: ColumnIndexes;
  openColumns: ImportField[];
  /** The balance's column, and that of advances beside it. */
  balanceColumns: number[];
  dateOrder: Convention<DateOrder>;
  decimalMark: Convention<DecimalMark>;
  /** Empty while a column is open. */
  rows: ReadRow[];
}

export interface CompanyDay {
  today: Day;
  timeZone: string;
}

const REQUIRED: ImportField[] = ['name', 'box_number'];

function columnOf(headings: readonly string[], heading: string): number {
  const exact = headings.indexOf(heading);
  const column = exact >= 0 ? exact : headings.map(uniqueKey).indexOf(uniqueKey(heading));
  if (column < 0) {
    throw invalid('columns', `The file has no column "${heading}".`);
  }
  return column;
}

/** A heading that the user gave to one field is no longer guessed for another. */
function chosenColumns(
  table: Table,
  given: ImportOptions['columns'] = {},
): Pick<Reading, 'columns' | 'openColumns'> {
  const { headings, guesses } = table;
  const columns: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const heading = given[field];
    if (typeof heading === 'string') {
      columns[field] = columnOf(headings, heading);
    }
  }
  const taken = new Set(Object.values(columns));
  const openColumns: ImportField[] = [];
  for (const field of IMPORT_FIELDS) {
    const guessOf = (): number | 'open' | undefined =>
      field === 'old_balance' ? guessBalance(table, taken) : guesses[field];
    const guess = given[field] === undefined ? guessOf() : undefined;
    if (typeof guess === 'number' && !taken.has(guess)) {
      columns[field] = guess;
    }
    if (guess === 'open' || (REQUIRED.includes(field) && columns[field] === undefined)) {
      openColumns.push(field);
    }
  }
  return { columns, openColumns };
}

export async function readRegister(
  file: Buffer,
  options: ImportOptions,
  day: CompanyDay,
): Promise<Reading> {
  const register = await openRegister(file, options.sheet);
  if (options.sheet !== undefined && options.sheet !== register.sheet) {
    throw invalid('sheet', `The file has no sheet "${options.sheet}".`);
  }
  const { columns, openColumns } = chosenColumns(register.table, options.columns);
  const { date_order, decimal_mark } = options;
  const reader = new RowReader(register.table, columns, { ...day, date_order, decimal_mark });
  const rows = (openColumns.length === 0 ? register.table.rows : []).map(row => {
    const result = reader.read(row);
    const box = 'problem' in result ? reader.boxOf(row) : result.box_number;
    return { row, boxKey: box ? uniqueKey(box) : null, result };
  });
  return {
    ...register,
    columns,
    openColumns,
    balanceColumns: [columns.old_balance, reader.balanceLayout.advance].filter(
      column => column !== undefined,
    ),
    dateOrder: reader.dateOrder,
    decimalMark: reader.decimalMark,
    rows,
  };
}
