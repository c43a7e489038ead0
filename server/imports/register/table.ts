import { MAX_IMPORT_ROWS } from '../../../src/lib/domain/importProblems';
import { columnLetters } from '../../workbooks/columnLetters';
import { FileRefusal, overLimit } from '../files/refusal';
import { cellText, isFilled, type Cell, type Row } from '../files/sheet';
import { shortened } from './cellProblem';
import { guessColumns, headingScore, namesCustomers, type ColumnIndexes } from './headings';
import { readProblemHeading, type Conventions } from './problemHeading';

export interface Table {
  /** Unique and never blank. */
  headings: string[];
  guesses: ColumnIndexes;
  rows: Row[];
  /** Set for a file of problem rows. */
  remembered: Conventions | null;
  separator: string | undefined;
  /** An unquoted separator inside a cell has pushed the row's later cells under the wrong headings. */
  isShifted(row: Row): boolean;
}

function filledCount(row: Row): number {
  return row.cells.filter(isFilled).length;
}

function looksLikeData(cell: Cell): boolean {
  return typeof cell !== 'string' || /\p{Nd}{5}|^[\p{Nd}\s.,/-]+$/u.test(cell);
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
function isRepeatedHeader(row: Row, header: Row, guesses: ColumnIndexes): boolean {
  if (header.cells.every((cell, column) => cell === (row.cells[column] ?? ''))) {
    return true;
  }
  if (row.cells.some(cell => typeof cell !== 'string' || /\p{Nd}\p{Nd}/u.test(cell))) {
    return false;
  }
  const own = guessColumns(row.cells);
  if (!namesCustomers(own)) {
    return false;
  }
  if (JSON.stringify(own) !== JSON.stringify(guesses)) {
    throw new FileRefusal('secondList', { row: String(row.number) });
  }
  return true;
}

function commonestLength(rows: readonly Row[]): number {
  const counts: number[] = [];
  for (const { cells } of rows) {
    counts[cells.length] = (counts[cells.length] ?? 0) + 1;
  }
  return counts.indexOf(Math.max(...counts.filter(Boolean)));
}

export function tableOf(sheetRows: readonly Row[], header: Row, separator?: string): Table {
  const guesses = guessColumns(header.cells);
  const rows = sheetRows.filter(
    row => row.number > header.number && !isRepeatedHeader(row, header, guesses),
  );
  if (rows.length === 0) {
    throw new FileRefusal('empty');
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
  const usualLength = Math.max(header.cells.length, commonestLength(rows));
  const width = canSlip ? Math.min(usedWidth, limit) : usedWidth;
  return {
    headings: uniqueHeadings(header.cells, remembered ? lastColumn : width),
    guesses,
    rows,
    remembered,
    separator,
    isShifted: ({ cells }) =>
      canSlip &&
      cells.length > limit &&
      (cells.length > usualLength || cells.slice(limit).some(isFilled)),
  };
}
