import { textColumn } from '../workbooks/columns';
import { WorkbookWriter, type Value } from '../workbooks/writer';
import { problemOf } from './answer';
import { cellText, type Cell } from './files/sheet';
import type { Plan } from './plan';
import { problemHeading } from './register/problemHeading';
import type { Reading } from './register/readRegister';

const SHEET = 'To fix';
const STILL_SLIPPED = 'Delete this cell when the row is fixed';

/** Amounts that were numbers stay numbers, since as text they would depend on the decimal mark. */
function valueOf(cell: Cell | undefined, isAmount: boolean): Value {
  if (typeof cell === 'object' && cell.kind === 'date') {
    return { day: cell.day };
  }
  return isAmount && typeof cell === 'number' ? cell : cellText(cell);
}

/** The rows to fix as they were written, each with its problem, in a workbook that imports like the original. */
export function problemRowsWorkbook(reading: Reading, plan: Plan): Buffer {
  const { table, columns, dateOrder, decimalMark } = reading;
  const conventions = {
    date_order: dateOrder.choice ?? undefined,
    decimal_mark: decimalMark.choice ?? undefined,
  };
  const workbook = new WorkbookWriter([SHEET]);
  const sheet = workbook.sheet(SHEET, [
    ...table.headings.map(heading => textColumn(heading)),
    textColumn(problemHeading(conventions), 100),
  ]);
  for (const toFix of plan.toFix) {
    const { row } = toFix;
    const cells = table.headings.map((_, column) => {
      const isBalance = reading.balanceColumns.includes(column);
      return isBalance && row.merged?.includes(column)
        ? null
        : valueOf(row.cells[column], isBalance || column === columns.monthly_price);
    });
    // Cells that slipped past the headings go after the problem, where they keep the row from importing.
    const beyond = row.cells
      .slice(cells.length + (table.remembered ? 1 : 0))
      .map(cell => cellText(cell) || '-');
    const held = beyond.length > 0 ? beyond : [STILL_SLIPPED];
    const slipped = table.slips.has(row) ? held : [];
    sheet.addRow([...cells, `Row ${row.number}: ${problemOf(toFix).message}`, ...slipped]);
  }
  sheet.end();
  return workbook.finish();
}
