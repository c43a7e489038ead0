// Which columns say what a customer owes: the balance, and beside it a Dr/Cr mark or an advance.
import { cellText, isFilled, type Cell, type Row } from '../files/sheet';
import { isAmount, sideOf } from './amounts';
import { AGE, ageOf, holdsAdvances } from './balanceHeadings';
import { isNothing } from './blanks';
import { columnsNaming, type ColumnIndexes } from './headings';
import type { Table } from './table';
import { wordKey, wordList } from './words';

export interface BalanceLayout {
  /** The balance's own column holds advances. */
  isAdvance: boolean;
  advance?: number;
  side?: number;
  /** The side column's heading says what it is, so each of its cells must be a side. */
  isSideNamed: boolean;
}

const SIDE_HEADINGS = new Set(
  wordList('dr cr, cr dr, d c, c d, debit credit, credit debit, balance type'),
);

function holdsAmounts(rows: readonly Row[], column: number): boolean {
  const cells = rows.map(row => row.cells[column]).filter(isFilled);
  return cells.length === 0 || cells.some(isAmount);
}

function comparable(cell: Cell = ''): string {
  return isNothing(cell) ? '0' : cellText(cell).replace(/\.00?$/, '');
}

/** The most recent balance. 'open' when equally good columns disagree, so that the user must choose. */
export function guessBalance(
  { headerCells, rows }: Table,
  taken: ReadonlySet<number>,
): number | 'open' | undefined {
  const named = columnsNaming('old_balance', headerCells).filter(
    ({ column }) => !taken.has(column),
  );
  const usable =
    named.length > 1 ? named.filter(({ column }) => holdsAmounts(rows, column)) : named;
  const candidates = usable.length > 0 ? usable : named;
  if (candidates.length < 2) {
    return candidates[0]?.column;
  }
  // A column that nobody has filled in yet is no rival, but neither does it hand over to an older one.
  const filled = candidates.filter(({ column }) => rows.some(row => isFilled(row.cells[column])));
  const [best, ...others] = filled.filter(({ tier }) => tier === candidates[0]?.tier);
  if (!best) {
    return filled.some(({ tier }) => tier <= AGE.opening) ? 'open' : candidates[0]?.column;
  }
  const differs = others.some(({ column }) =>
    rows.some(({ cells }) => comparable(cells[column]) !== comparable(cells[best.column])),
  );
  return differs ? 'open' : best.column;
}

// "Credit" alone may be a way of paying.
function holdsSides(rows: readonly Row[], column: number): boolean {
  const seen = new Set<Cell | undefined>(rows.map(row => row.cells[column]));
  return [...seen].some(
    cell =>
      typeof cell === 'string' &&
      /^\D{2,12}$/.test(cell) &&
      !/^credit$/i.test(cell) &&
      sideOf(cell),
  );
}

export function balanceLayout(
  { headings, headerCells, rows }: Table,
  columns: ColumnIndexes,
): BalanceLayout {
  const balance = columns.old_balance;
  if (balance === undefined) {
    return { isAdvance: false, isSideNamed: false };
  }
  const headingOf = (column: number): string => headings[column] ?? '';
  const taken = new Set(Object.values(columns));
  const balances = columnsNaming('old_balance', headerCells).map(({ column }) => column);
  const free = [...headings.keys()]
    .filter(column => !taken.has(column))
    .sort((left, right) => Math.abs(left - balance - 0.1) - Math.abs(right - balance - 0.1));

  const isNamed = (column: number): boolean =>
    SIDE_HEADINGS.has(wordKey(headingOf(column).replace(/\(\d+\)$/, '')));
  // A mark belongs to the balance on its left.
  const side = free
    .filter(column => column === balance + 1 || !balances.includes(column - 1))
    .find(
      column => isNamed(column) || (Math.abs(column - balance) === 1 && holdsSides(rows, column)),
    );

  const isAdvance = holdsAdvances(headingOf(balance));
  const age = ageOf(headingOf(balance));
  const advances = free.filter(
    column =>
      !isAdvance &&
      column !== side &&
      balances.includes(column) &&
      holdsAdvances(headingOf(column)),
  );
  const advance =
    advances.find(column => ageOf(headingOf(column)) === age) ??
    advances.find(column => ageOf(headingOf(column)) <= AGE.plain);
  return { isAdvance, advance, side, isSideNamed: side !== undefined && isNamed(side) };
}
