import { SHEET_NAMES } from '../../workbooks/sheetNames';
import { FileError } from '../files/fileError';
import { readSheets } from '../files/readSheets';
import { isFilled, type Row, type Sheet } from '../files/sheet';
import { guessColumns, headingScore, namesCustomers } from './headings';
import { findHeader, tableOf, type Table } from './table';

export interface Register {
  table: Table;
  sheets: string[];
  sheet: string | null;
  /** Several sheets list customers, and the user has not said which to read. */
  isSheetOpen: boolean;
}

interface Glance {
  sheet: Sheet;
  top: Row[];
  header: Row | undefined;
}

// An export repeats names and box numbers on these, beside its one list of customers.
const LEDGER_SHEETS: (string | null)[] = [
  SHEET_NAMES.bills,
  SHEET_NAMES.payments,
  SHEET_NAMES.adjustments,
];

function customerLists(glances: Glance[]): Glance[] {
  const lists = glances.filter(
    ({ header, top }) =>
      header && header !== top.at(-1) && namesCustomers(guessColumns(header.cells)),
  );
  const withoutLedger = lists.filter(({ sheet }) => !LEDGER_SHEETS.includes(sheet.name));
  return withoutLedger.length > 0 ? withoutLedger : lists;
}

function likeliest(glances: Glance[]): Glance | undefined {
  const merit = ({ header }: Glance): number => (header ? headingScore(header.cells) : -1);
  return glances.toSorted((left, right) => merit(right) - merit(left))[0];
}

export async function openRegister(file: Buffer, wantedSheet?: string): Promise<Register> {
  const glances: Glance[] = [];
  for (const sheet of await readSheets(file, {
    score: headingScore,
    isHeader: cells => namesCustomers(guessColumns(cells)),
  })) {
    const top = await sheet.top();
    if (top.length > 0) {
      glances.push({ sheet, top, header: findHeader(top) });
    }
  }
  const lists = customerLists(glances);
  const wanted = glances.find(({ sheet }) => sheet.name === wantedSheet);
  const chosen = wanted ?? lists[0] ?? likeliest(glances);
  if (!chosen) {
    throw new FileError('empty');
  }
  const { sheet, top, header } = chosen;
  if (!header) {
    const hasColumns = top.some(row => row.cells.filter(isFilled).length > 1);
    throw new FileError(hasColumns ? 'noHeadings' : 'notRegister');
  }
  const sheets = glances.filter(glance => glance.header).flatMap(glance => glance.sheet.name ?? []);
  return {
    table: tableOf(await sheet.rows(), header, sheet.separator),
    sheets,
    sheet: sheet.name,
    isSheetOpen: !wanted && lists.length > 1,
  };
}
