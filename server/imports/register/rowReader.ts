import type { Day } from '../../../src/lib/domain/calendar';
import { asciiDigits } from '../../../src/lib/domain/digits';
import { isStorable } from '../../../src/lib/domain/fields';
import { MAX_LONG_TEXT, MAX_TEXT } from '../../../src/lib/domain/limits';
import { ZERO, type Money } from '../../../src/lib/domain/money';
import { parsePhone } from '../../../src/lib/domain/phone';
import type { DecimalMark } from '../../../src/lib/domain/typedMoney';
import type { DateOrder, ImportField } from '../../../src/lib/domain/types/imports';
import type { CustomerStatus } from '../../../src/lib/domain/types/records';
import { cellText, type Cell, type Row } from '../files/sheet';
import { readAmount, weighAmount, type AmountStyle } from './amounts';
import { CellProblem, problemWith } from './cellProblem';
import { Evidence, type Convention } from './convention';
import { DateReader } from './dates';
import { surnameColumn, type ColumnIndexes } from './headings';
import type { Conventions } from './problemHeading';
import { statusReader } from './statuses';
import { restoreSwappedDates } from './swappedDates';
import type { Table } from './table';
import { wordKey, wordList } from './words';

/** One row's values. Null stands for a value that an open question decides. */
export interface Entry extends Record<ImportField, unknown> {
  box_number: string;
  name: string;
  phone: string;
  address: string;
  id_number: string;
  area: string;
  package: string;
  /** Undefined when the row gives none. */
  monthly_price: Money | null | undefined;
  old_balance: Money | null;
  registration_date: Day | null;
  status: CustomerStatus;
  portal_username: string;
}

export interface RowProblem {
  field: ImportField;
  problem: CellProblem;
}

export interface ReadingContext extends Conventions {
  today: Day;
  timeZone: string;
}

const SPREADSHEET_ERROR =
  /^#(#+|[¡¿]?(N\/[AD]|REF|VALUE|VALOR|DIV\/0|NAME|NOMBRE|NUM|NULL|SPILL|CALC|ERROR)[!?]?)$/;
const SCIENTIFIC = /^\d+([.,]\d+E\+?|E\+)\d+$/i;
// Programs that hold the column as numbers write "9876500001.0" or "9,876,500,001".
const WRITTEN_AS_QUANTITY = /^[1-9](\d{6,14}|\d{0,2}(,\d{2,3}){2,5},\d{3})(\.00?)?$/;
const NOTHING = /^(?:\p{Sc}|rs\.?)? *[-\u2013\u2014]+$|^(nil|none|शून्य)$/iu;
// A balance of "n/a" is unknown, which is not the same as none.
const UNKNOWN = /^(n\/?a|n\.a\.?|null|nan|s\/n)$/i;
const TOTALS = new Set(
  wordList(
    `total, totals, grand total, sub total, page total, total customers, total due, total balance,
    कुल, योग, कुल योग, totales, total general`,
  ),
);

function plainText(cell: Cell, limit = MAX_TEXT): string | CellProblem {
  const text = cellText(cell);
  if (text.length > limit) {
    return new CellProblem('tooLong', { limit: String(limit) });
  }
  return isStorable(text) ? text : new CellProblem('notText');
}

function oneLine(cell: Cell): string | CellProblem {
  return plainText(cellText(cell).replace(/\s+/g, ' '));
}

/** Digits that are a label and not a quantity, which is what spreadsheets damage. */
function identifier(cell: Cell): string | CellProblem {
  const text = cellText(cell).replace(/^['`\u2018\u2019]\s*/, '');
  if (typeof cell === 'object') {
    return problemWith('becameDate', text);
  }
  if (SCIENTIFIC.test(text)) {
    return problemWith('damagedNumber', text);
  }
  if (WRITTEN_AS_QUANTITY.test(text)) {
    return text.replace(/,|\..*/g, '');
  }
  return isBlank(text) ? '' : plainText(text.replace(/[\t\n]+/g, ' '));
}

function phoneOf(cell: Cell): string | CellProblem {
  const text = identifier(cell);
  if (text instanceof CellProblem) {
    return text;
  }
  return /^(0(\.00?)?)?$/.test(text) ? '' : (parsePhone(text) ?? problemWith('phone', text));
}

function isNothing(cell: Cell): boolean {
  return cell === '' || (typeof cell === 'string' && NOTHING.test(cell));
}

function isBlank(cell: Cell): boolean {
  return isNothing(cell) || (typeof cell === 'string' && UNKNOWN.test(cell));
}

function isTotalLabel(cell: Cell): boolean {
  return typeof cell === 'string' && cell.length < 20 && TOTALS.has(wordKey(cell));
}

/** Reads rows under one choice of columns, after deciding from all of them how dates and amounts are written. */
export class RowReader {
  readonly dateOrder: Convention<DateOrder>;
  readonly decimalMark: Convention<DecimalMark>;
  private readonly surnameColumn: number;
  private readonly readers: [ImportField, (cell: Cell) => unknown][];

  constructor(
    private readonly table: Table,
    private readonly columns: ColumnIndexes,
    context: ReadingContext,
  ) {
    this.surnameColumn = surnameColumn(table.headings, columns);
    const dates = new DateReader(context.today, context.timeZone);
    const orders = new Evidence<DateOrder>();
    const marks = new Evidence<DecimalMark>();
    for (const row of table.rows) {
      if (!table.isShifted(row)) {
        dates.weigh(this.cell(row, 'registration_date'), row.number, orders);
        weighAmount(this.cell(row, 'monthly_price'), row.number, marks);
        weighAmount(this.cell(row, 'old_balance'), row.number, marks);
      }
    }
    restoreSwappedDates(table.rows, columns.registration_date ?? -1, orders);
    this.dateOrder = orders.decide(context.date_order ?? table.remembered?.date_order);
    this.decimalMark = marks.decide(context.decimal_mark ?? table.remembered?.decimal_mark);
    const style: AmountStyle = {
      mark: this.decimalMark.isOpen ? null : (this.decimalMark.choice ?? '.'),
      isAnswered: context.decimal_mark !== undefined,
    };
    // A register has few different amounts, and many rows.
    const amounts = new Map<Cell, ReturnType<typeof readAmount>>();
    const amountOf = (cell: Cell): ReturnType<typeof readAmount> => {
      const amount = amounts.get(cell) ?? readAmount(cell, style);
      amounts.set(cell, amount);
      return amount;
    };
    const statusOf = statusReader(table.headings[columns.status ?? -1] ?? '');
    const readers: { [F in ImportField]: (cell: Cell) => Entry[F] | CellProblem } = {
      box_number: cell => identifier(cell) || new CellProblem('noBox'),
      name: cell => oneLine(cell) || new CellProblem('noName'),
      phone: phoneOf,
      address: cell => plainText(cell, MAX_LONG_TEXT),
      id_number: identifier,
      area: oneLine,
      package: oneLine,
      monthly_price: cell => {
        const price = isBlank(cell) ? undefined : amountOf(cell);
        return typeof price === 'number' && price < 0
          ? problemWith('negativePrice', cellText(cell))
          : price;
      },
      old_balance: cell => (isNothing(cell) ? ZERO : amountOf(cell)),
      registration_date: cell =>
        isBlank(cell) ? context.today : dates.read(cell, this.dateOrder.choice),
      status: cell =>
        isBlank(cell)
          ? 'connected'
          : (statusOf(cellText(cell)) ?? problemWith('status', cellText(cell))),
      portal_username: identifier,
    };
    this.readers = Object.entries(readers) as typeof this.readers;
  }

  /** A balance merged over a customer's two boxes is owed once. */
  cell(row: Row, field: ImportField): Cell {
    const column = this.columns[field];
    if (column === undefined || (field === 'old_balance' && row.merged?.includes(column))) {
      return '';
    }
    return row.cells[column] ?? '';
  }

  /** The row's box number if it has a sound one, whatever else is wrong with it. */
  boxOf(row: Row): string | null {
    const box = identifier(this.cell(row, 'box_number'));
    return typeof box === 'string' && !this.table.isShifted(row) ? box : null;
  }

  read(row: Row): Entry | RowProblem {
    const problem = this.problemOfWholeRow(row);
    if (problem) {
      return { field: 'box_number', problem };
    }
    const entry: Partial<Record<ImportField, unknown>> = {};
    for (const [field, read] of this.readers) {
      const cell = field === 'name' ? this.fullName(row) : this.cell(row, field);
      const value = this.problemOfCell(cell) ?? read(cell);
      if (value instanceof CellProblem) {
        return { field, problem: value };
      }
      entry[field] = value;
    }
    return entry as Entry;
  }

  private fullName(row: Row): Cell {
    const name = this.cell(row, 'name');
    const surname = row.cells[this.surnameColumn] ?? '';
    const isMissing =
      typeof name === 'string' &&
      typeof surname === 'string' &&
      !isBlank(surname) &&
      !` ${name}`.endsWith(` ${surname}`);
    return isMissing ? `${name} ${surname}`.trim() : name;
  }

  private problemOfWholeRow(row: Row): CellProblem | null {
    if (this.table.isShifted(row)) {
      return new CellProblem('extraCells');
    }
    // A total row may count the boxes in their column, but has no real box number there.
    const box = this.cell(row, 'box_number');
    const couldBeCount =
      typeof box !== 'object' && /^(\D*|[1-9]\d{0,5})$/.test(asciiDigits(String(box)));
    const label = row.cells.find(cell => cell !== '') ?? '';
    const isTotal = couldBeCount && [label, box, this.cell(row, 'name')].some(isTotalLabel);
    return isTotal ? new CellProblem('totalRow') : null;
  }

  private problemOfCell(cell: Cell): CellProblem | null {
    if (typeof cell !== 'string') {
      return typeof cell === 'object' && cell.kind === 'unsaved'
        ? new CellProblem('noFormulaValue')
        : null;
    }
    const { separator, headings } = this.table;
    if (
      separator &&
      cell.includes('\n') &&
      cell.split(separator).length >= Math.max(headings.length, 6)
    ) {
      return new CellProblem('runOnRow');
    }
    return SPREADSHEET_ERROR.test(cell) ? problemWith('cellError', cell) : null;
  }
}
