import type { Day } from '../../../src/lib/domain/calendar';
import { uniqueKey } from '../../../src/lib/domain/search';
import type { DecimalMark } from '../../../src/lib/domain/typedMoney';
import {
  IMPORT_FIELDS,
  type DateOrder,
  type ImportOptions,
} from '../../../src/lib/domain/types/imports';
import { invalid } from '../../refusal';
import type { Row } from '../files/sheet';
import type { Convention } from './convention';
import { namesCustomers, type ColumnIndexes } from './headings';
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
  dateOrder: Convention<DateOrder>;
  decimalMark: Convention<DecimalMark>;
  /** Empty while the name or the box number has no column. */
  rows: ReadRow[];
}

export interface CompanyDay {
  today: Day;
  timeZone: string;
}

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
  { headings, guesses }: Table,
  given: ImportOptions['columns'] = {},
): ColumnIndexes {
  const columns: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const heading = given[field];
    if (typeof heading === 'string') {
      columns[field] = columnOf(headings, heading);
    }
  }
  const taken = new Set(Object.values(columns));
  for (const field of IMPORT_FIELDS) {
    const guess = guesses[field];
    if (given[field] === undefined && guess !== undefined && !taken.has(guess)) {
      columns[field] = guess;
    }
  }
  return columns;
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
  const columns = chosenColumns(register.table, options.columns);
  const { date_order, decimal_mark } = options;
  const reader = new RowReader(register.table, columns, { ...day, date_order, decimal_mark });
  const rows = (namesCustomers(columns) ? register.table.rows : []).map(row => {
    const result = reader.read(row);
    const box = 'problem' in result ? reader.boxOf(row) : result.box_number;
    return { row, boxKey: box ? uniqueKey(box) : null, result };
  });
  return {
    ...register,
    columns,
    dateOrder: reader.dateOrder,
    decimalMark: reader.decimalMark,
    rows,
  };
}
