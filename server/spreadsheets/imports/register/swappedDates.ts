// A spreadsheet set to the other date order takes 05/03/2026 as the wrong day, and leaves 25/03/2026
// as text because it has no 25th month. The column then holds text dates above the 12th only, and
// date cells up to the 12th only.
import type { DateOrder } from '../../../../src/lib/domain/types/imports';
import type { Row } from '../files/sheet';
import type { Evidence } from './convention';

const LEAST_DATE_CELLS = 3;
// Some operators connect everyone on the 1st.
const LEAST_DIFFERENT_DAYS = 2;

/** Turns such date cells back into what was typed, and makes the order a question for the user. */
export function restoreSwappedDates(
  rows: readonly Row[],
  column: number,
  evidence: Evidence<DateOrder>,
): void {
  const typed = evidence.undisputed();
  if (!typed) {
    return;
  }
  const dated = rows.flatMap(row => {
    const cell = row.cells[column];
    return typeof cell === 'object' && cell.kind === 'date'
      ? [{ row, parts: cell.day.split('-') }]
      : [];
  });
  const days = new Set(dated.map(({ parts }) => Number(parts[2])));
  const looksSwapped =
    dated.length >= LEAST_DATE_CELLS &&
    typed.count * 2 >= dated.length &&
    days.size >= LEAST_DIFFERENT_DAYS &&
    Math.max(...days) <= 12;
  if (!looksSwapped) {
    return;
  }
  const taken: DateOrder = typed.choice === 'day_first' ? 'month_first' : 'day_first';
  for (const { row, parts } of dated) {
    const [year, month, day] = parts;
    const text = taken === 'month_first' ? `${month}/${day}/${year}` : `${day}/${month}/${year}`;
    row.cells[column] = text;
    if (month !== day) {
      evidence.proves(taken, row.number, text);
      evidence.couldBeEither(row.number, text);
    }
  }
}
