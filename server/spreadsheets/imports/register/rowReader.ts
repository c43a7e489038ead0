import type { Day } from '../../../../src/lib/domain/calendar';
import { MAX_LONG_TEXT } from '../../../../src/lib/domain/limits';
import type { Money } from '../../../../src/lib/domain/money';
import type { DecimalMark } from '../../../../src/lib/domain/typedMoney';
import type { CustomerStatus } from '../../../../src/lib/domain/types/customers';
import type { DateOrder, ImportField } from '../../../../src/lib/domain/types/imports';
import { cellText, isFilled, ownCell, type Cell, type Row } from '../files/sheet';
import { readAmount, weighAmount, type AmountStyle } from './amounts';
import { balanceLayout, type BalanceLayout } from './balanceColumns';
import { BalanceReader } from './balances';
import { fillDittos, isBlank } from './blanks';
import { CellProblem, problemWith } from './cellProblem';
import { Evidence, type Convention } from './convention';
import { DateReader } from './dates';
import { namePartColumns, type ColumnIndexes } from './headings';
import { exportedValue, isExportedRow } from './ownExport';
import type { Conventions } from './problemHeading';
import { statusReader } from './statuses';
import { restoreSwappedDates } from './swappedDates';
import type { Table } from './table';
import { boxNumber, groupName, identifier, oneLine, phoneOf, plainText } from './texts';
import { totalRows } from './totals';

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
const DITTO_FIELDS = ['address', 'area', 'package', 'monthly_price'] as const;

/** A register has few different amounts, areas, packages and statuses, and many rows. */
function onceEach<T>(read: (cell: Cell) => T): (cell: Cell) => T {
  const known = new Map<Cell, T>();
  return cell => {
    let value = known.get(cell);
    if (value === undefined) {
      value = read(cell);
      known.set(cell, value);
    }
    return value;
  };
}

/** Reads rows under one choice of columns, after deciding from all of them how dates and amounts are written. */
export class RowReader {
  readonly dateOrder: Convention<DateOrder>;
  readonly decimalMark: Convention<DecimalMark>;
  readonly balanceLayout: BalanceLayout;
  private readonly nameParts: number[];
  private readonly totals: Set<Row>;
  private readonly readers: [ImportField, (cell: Cell, row: Row) => unknown][];

  constructor(
    private readonly table: Table,
    private readonly columns: ColumnIndexes,
    context: ReadingContext,
  ) {
    this.nameParts = namePartColumns(table.headings, columns);
    this.balanceLayout = balanceLayout(table, columns);
    const typed = table.rows.filter(row => !this.isExported(row));
    this.totals = totalRows(typed, columns);
    const isCustomer = (row: Row): boolean =>
      !this.problemOfWholeRow(row) && isFilled(this.cell(row, 'box_number'));
    const dittoRows = typed.filter(
      row =>
        !this.problemOfWholeRow(row) &&
        row.cells.findIndex(isFilled) < row.cells.findLastIndex(isFilled),
    );
    for (const column of DITTO_FIELDS.flatMap(field => columns[field] ?? [])) {
      fillDittos(dittoRows, column);
    }
    const dates = new DateReader(context.today, context.timeZone);
    const orders = new Evidence<DateOrder>();
    const marks = new Evidence<DecimalMark>();
    for (const row of table.rows) {
      if (!table.slips.has(row)) {
        dates.weigh(this.cell(row, 'registration_date'), row.number, orders);
        weighAmount(this.cell(row, 'monthly_price'), row.number, marks);
        weighAmount(this.cell(row, 'old_balance'), row.number, marks);
        weighAmount(ownCell(row, this.balanceLayout.advance), row.number, marks);
      }
    }
    restoreSwappedDates(table.rows, columns.registration_date ?? -1, orders);
    this.dateOrder = orders.decide(context.date_order ?? table.remembered?.date_order);
    this.decimalMark = marks.decide(context.decimal_mark ?? table.remembered?.decimal_mark);
    const style: AmountStyle = {
      mark: this.decimalMark.isOpen ? null : (this.decimalMark.choice ?? '.'),
      isAnswered: context.decimal_mark !== undefined,
    };
    const amountOf = onceEach(cell => readAmount(cell, style));
    const groupOf = onceEach(groupName);
    const balances = new BalanceReader(
      this.balanceLayout.advance === undefined ? [] : table.rows.filter(isCustomer),
      columns.old_balance,
      this.balanceLayout,
      amountOf,
    );
    const statusOf = statusReader(table.headings[columns.status ?? -1] ?? '');
    const readers: { [F in ImportField]: (cell: Cell, row: Row) => Entry[F] | CellProblem } = {
      box_number: boxNumber,
      name: cell => oneLine(cell) || new CellProblem('noName'),
      phone: phoneOf,
      address: cell => plainText(cell, MAX_LONG_TEXT),
      id_number: identifier,
      area: groupOf,
      package: groupOf,
      monthly_price: onceEach(cell => {
        const price = isBlank(cell) ? undefined : amountOf(cell);
        return typeof price === 'number' && price < 0
          ? problemWith('negativePrice', cellText(cell))
          : price;
      }),
      old_balance: (_, row) => balances.read(row),
      registration_date: cell =>
        isBlank(cell) ? context.today : dates.read(cell, this.dateOrder.choice),
      status: onceEach((cell): CustomerStatus | CellProblem =>
        isBlank(cell)
          ? 'connected'
          : (statusOf(cellText(cell)) ?? problemWith('status', cellText(cell))),
      ),
      portal_username: identifier,
    };
    this.readers = Object.entries(readers) as typeof this.readers;
  }

  cell(row: Row, field: ImportField): Cell {
    const column = this.columns[field];
    if (column === undefined) {
      return '';
    }
    return field === 'old_balance' ? ownCell(row, column) : (row.cells[column] ?? '');
  }

  /** The row's box number if it has a sound one, whatever else is wrong with it. */
  boxOf(row: Row): string | null {
    const cell = this.cell(row, 'box_number');
    const box = this.isExported(row) ? cell : boxNumber(cell);
    return typeof box === 'string' && !this.problemOfWholeRow(row) ? box : null;
  }

  read(row: Row): Entry | RowProblem {
    const problem = this.problemOfWholeRow(row);
    if (problem) {
      return { field: 'box_number', problem };
    }
    const entry: Partial<Record<ImportField, unknown>> = {};
    const isExported = this.isExported(row);
    for (const [field, read] of this.readers) {
      const cell = field === 'name' ? this.fullName(row) : this.cell(row, field);
      const value =
        (isExported ? exportedValue(field, cell) : undefined) ??
        this.problemOfCell(cell) ??
        read(cell, row);
      if (value instanceof CellProblem) {
        return { field, problem: value };
      }
      entry[field] = value;
    }
    return entry as Entry;
  }

  private isExported(row: Row): boolean {
    return this.table.isOwnExport && isExportedRow(row);
  }

  private fullName(row: Row): Cell {
    const name = this.cell(row, 'name');
    if (typeof name !== 'string' || this.nameParts.length === 0) {
      return name;
    }
    const missing = this.nameParts
      .map(column => row.cells[column] ?? '')
      .filter(
        part => typeof part === 'string' && !isBlank(part) && !` ${name} `.includes(` ${part} `),
      );
    return [name, ...missing].join(' ').trim();
  }

  private problemOfWholeRow(row: Row): CellProblem | null {
    const cause = this.totals.has(row) ? 'totalRow' : this.table.slips.get(row);
    return cause ? new CellProblem(cause) : null;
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
