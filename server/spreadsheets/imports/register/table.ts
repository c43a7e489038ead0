import { MAX_IMPORT_ROWS } from '../../../../src/lib/domain/importProblems';
import { IMPORT_FIELDS } from '../../../../src/lib/domain/types/imports';
import { columnLetters } from '../../workbooks/columnLetters';
import { CUSTOMER_COLUMNS } from '../../workbooks/customerColumns';
import { FileError, overLimit } from '../files/fileError';
import { cellText, isFilled, type Cell, type Row } from '../files/sheet';
import { shortened } from './cellProblem';
import {
  columnsNaming,
  guessColumns,
  headingScore,
  looksLikeData,
  namesCustomers,
  type ColumnIndexes,
} from './headings';
import { readProblemHeading, type Conventions } from './problemHeading';
import { slippedRows, type Slip } from './slips';
import { headerAround, type Header } from './stackedHeadings';

export interface Table {
  /** Unique and never blank. */
  headings: string[];
  /** The headings as the file has them. */
  headerCells: Cell[];
  guesses: ColumnIndexes;
  rows: Row[];
  /** Set for a file of problem rows. */
  remembered: Conventions | null;
  separator: string | undefined;
  /** Rows whose later cells stand under the wrong headings. */
  slips: ReadonlyMap<Row, Slip>;
  /** The Customers sheet of this product's own export. */
  isOwnExport: boolean;
}

function filledCount(row: Row): number {
  return row.cells.filter(isFilled).length;
}

/** The row that names the most fields. With unknown headings, the first that is about as wide as the list. */
export function findHeader(top: readonly Row[]): Row | undefined {
  const scores = top.map(row => headingScore(row.cells));
  const best = Math.max(0, ...scores);
  const widest = Math.max(0, ...top.map(filledCount));
  const firstWide = top.find(row => filledCount(row) > Math.max(1, widest / 2));
  const isPlausible = firstWide !== undefined && !firstWide.cells.some(looksLikeData);
  // A customer in "Temple Street" with the status "Active" also names two fields.
  const named = top.find((row, index) => {
    const isSure = namesCustomers(guessColumns(row.cells)) || !row.cells.some(looksLikeData);
    return best > 1 && scores[index] === best && isSure;
  });
  return named ?? (isPlausible ? firstWide : undefined);
}

function uniqueHeadings(cells: readonly Cell[], width: number): string[] {
  const headings = new Set<string>();
  for (let column = 0; column < width; column += 1) {
    const text =
      shortened(cellText(cells[column]).replace(/\s+/g, ' ')) || `Column ${columnLetters(column)}`;
    let heading = text;
    for (let copy = 2; headings.has(heading); copy += 1) {
      heading = `${text} (${copy})`;
    }
    headings.add(heading);
  }
  return [...headings];
}

/** Printed reports repeat the headings on each page. Other headings start a list that would be misread. */
function isRepeatedHeader(row: Row, header: Header, guesses: ColumnIndexes): boolean {
  if (
    header.rows.some(({ cells }) =>
      cells.every((cell, column) => cell === (row.cells[column] ?? '')),
    )
  ) {
    return true;
  }
  if (row.cells.some(cell => typeof cell !== 'string' || /\p{Nd}\p{Nd}/u.test(cell))) {
    return false;
  }
  const own = guessColumns(row.cells);
  if (!namesCustomers(own)) {
    return false;
  }
  if (IMPORT_FIELDS.some(field => own[field] !== guesses[field])) {
    throw new FileError('secondList', { row: String(row.number) });
  }
  return true;
}

/** Printed registers fill a page with two lists, whose second half would be lost. */
function hasListBeside(header: Header, rows: readonly Row[]): boolean {
  const unnumbered = header.cells.map(cell => cellText(cell).replace(/[ ._]*\(?\d\)?$/, ''));
  return (['name', 'box_number'] as const).every(field => {
    const [best, ...others] = columnsNaming(field, unnumbered);
    return others.some(
      ({ rank, column }) => rank === best?.rank && rows.some(row => isFilled(row.cells[column])),
    );
  });
}

export function tableOf(sheetRows: readonly Row[], found: Row, separator?: string): Table {
  const header = headerAround(sheetRows, found);
  const guesses = guessColumns(header.cells);
  const headerEnd = Math.max(...header.rows.map(row => row.number));
  const rows = sheetRows.filter(
    row => row.number > headerEnd && !isRepeatedHeader(row, header, guesses),
  );
  if (hasListBeside(header, rows)) {
    throw new FileError('sideBySide');
  }
  if (rows.length === 0) {
    throw new FileError('empty');
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    throw overLimit('tooManyRows', MAX_IMPORT_ROWS);
  }
  const lastColumn = header.cells.findLastIndex(isFilled);
  const remembered = readProblemHeading(cellText(header.cells[lastColumn]));
  // In a workbook a cell cannot slip, so a column without a heading is just a column.
  const canSlip = separator !== undefined || remembered !== null;
  const usedWidth = rows.reduce(
    (width, row) => Math.max(width, row.cells.findLastIndex(isFilled) + 1),
    lastColumn + 1,
  );
  const limit = remembered ? lastColumn + 1 : header.cells.length;
  const width = canSlip ? Math.min(usedWidth, limit) : usedWidth;
  return {
    headings: uniqueHeadings(header.cells, remembered ? lastColumn : width),
    headerCells: header.cells,
    guesses,
    rows,
    remembered,
    separator,
    slips: canSlip
      ? slippedRows(rows, { header: header.cells, guesses, limit, separator })
      : new Map(),
    isOwnExport:
      !canSlip && CUSTOMER_COLUMNS.every(({ heading }, column) => heading === header.cells[column]),
  };
}
