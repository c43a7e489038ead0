// Headings in two rows, such as "Balance" over "Opening" and "Closing".
import { cellText, isFilled, ownCell, type Cell, type Row } from '../files/sheet';
import { sideOf } from './amounts';
import { guessColumns, headingScore, looksLikeData } from './headings';

export interface Header {
  cells: Cell[];
  /** The one or two rows that it stands in. */
  rows: Row[];
}

/** An upper heading spans the blank cells on its right. */
function parentOf(upper: Row, column: number): string {
  return cellText(upper.cells.slice(0, column + 1).findLast(isFilled));
}

function joined(upper: Row, lower: Row): Cell[] {
  return Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, column) => {
    const [parent, own] = [parentOf(upper, column), cellText(ownCell(lower, column))];
    if (own === '' || own === parent) {
      return upper.cells[column] ?? '';
    }
    const both = `${parent} ${own}`.trim();
    return headingScore([both]) < headingScore([own]) ? own : both;
  });
}

function continues(upper: Row, lower: Row): boolean {
  const { name, box_number } = guessColumns(upper.cells);
  const own = lower.cells.map((_, column) => ownCell(lower, column));
  const isNoCustomer = [name, box_number].every(column => {
    const cell = own[column ?? -1] ?? '';
    return cell === '' || headingScore([cell]) > 0;
  });
  return (
    lower.number === upper.number + 1 &&
    (name ?? box_number) !== undefined &&
    isNoCustomer &&
    !own.some(looksLikeData) &&
    own.some(
      (cell, column) =>
        isFilled(cell) &&
        isFilled(own[column - 1]) &&
        !isFilled(upper.cells[column]) &&
        isFilled(upper.cells[column - 1]),
    )
  );
}

/** `found` is the row that names the most fields, which may be either of the two. */
export function headerAround(rows: readonly Row[], found: Row): Header {
  const at = rows.findIndex(row => row.number === found.number);
  const [above, row = found, below] = [rows[at - 1], rows[at], rows[at + 1]];
  if (below && continues(row, below)) {
    return { cells: joined(row, below), rows: [row, below] };
  }
  if (above?.number !== row.number - 1) {
    return { cells: row.cells, rows: [row] };
  }
  if (row.merged && continues(above, row)) {
    return { cells: joined(above, row), rows: [above, row] };
  }
  // The row above may be a title, so it only completes headings such as "Dr" and "Cr".
  const cells = row.cells.map((cell, column) => {
    const parent = parentOf(above, column);
    const isPart =
      isFilled(above.cells[column]) ||
      (isFilled(above.cells[column - 1]) && sideOf(cellText(row.cells[column - 1])));
    return isPart && sideOf(cellText(cell)) && 'old_balance' in guessColumns([parent])
      ? `${parent} ${cellText(cell)}`
      : cell;
  });
  return { cells, rows: [row] };
}
