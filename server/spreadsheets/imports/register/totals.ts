// A total has no real box. Two more signs settle it: its sums, its label, its lack of a customer's details.
import { asciiDigits } from '../../../../src/lib/domain/digits';
import { cellText, isFilled, ownCell, type Row } from '../files/sheet';
import { orZero, type AmountReader } from './amounts';
import type { Columns } from './columns';
import { mentions, wordSet } from './words';

const LABELS = wordSet(
  'total, totals, subtotal, grandtotal, totales, sum, suma, कुल, योग, टोटल, মোট, میزان',
);
const COUNT = /^(?:\p{L}+: ?)?([1-9]\d{0,5})(?:\.00?| [\p{L}\p{M}.]{3,})?$/u;
const DETAILS = ['phone', 'address', 'package', 'registration_date', 'status'] as const;
// In hundredths. A sheet adds up its unrounded values.
const ROUNDING = 100;

/** A run of rows: how many, and each amount column's sum. */
type Run = { count: number; sums: number[] };

export function totalRows(
  rows: readonly Row[],
  columns: Columns,
  summed: number[],
  amounts: AmountReader,
): Set<Row> {
  const boxes = rows.map(row => asciiDigits(cellText(ownCell(row, columns.box_number))));
  const counts = boxes.map(box => Number(COUNT.exec(box)?.[1]));
  const isUsual = (found: unknown[]): boolean => found.length * 2 > boxes.filter(Boolean).length;
  const mayCount = (count: number): boolean => count <= Math.max(rows.length, 999);
  const [boxesAreCounts, boxesHaveDigits] = [
    counts.filter(mayCount),
    boxes.filter(box => /\d/.test(box)),
  ].map(isUsual);
  const amountsOf = (row: Row): number[] =>
    summed.map(column => orZero(amounts.read(ownCell(row, column))));
  const emptyRun = (): Run => ({ count: 0, sums: summed.map(() => 0) });
  const totals = new Set<Row>();

  /** Totals may stand below their rows or above them. */
  function search(order: number[]): void {
    const all = emptyRun();
    let group = emptyRun();
    for (const at of order) {
      const [row, box = '', count = NaN] = [rows[at] as Row, boxes[at], counts[at]];
      const own = amountsOf(row);
      const isCount = boxesAreCounts
        ? count === all.count || count === group.count
        : mayCount(count);
      if (
        isCount ||
        (!/\d/.test(box) && (boxesHaveDigits || box === '' || mentions(box, LABELS)))
      ) {
        const addsUp = [all, group].some(
          run =>
            run.count > 1 &&
            (run.sums.some(
              (sum, column) => sum !== 0 && Math.abs(sum - (own[column] ?? 0)) < ROUNDING,
            ) ||
              (!boxesAreCounts && run.count === count)),
        );
        const labels = [row.cells.find(isFilled), row.cells[columns.name], box];
        const isLabelled = labels.some(cell => mentions(cellText(cell), LABELS));
        const isBare = !DETAILS.some(field => isFilled(ownCell(row, columns[field])));
        if ([addsUp, isLabelled, isBare].filter(Boolean).length > 1) {
          totals.add(row);
        }
      }
      if (totals.has(row)) {
        group = emptyRun();
      } else if (box !== '' || own.some(Boolean)) {
        for (const run of [all, group]) {
          run.count += 1;
          own.forEach((amount, column) => (run.sums[column] = (run.sums[column] ?? 0) + amount));
        }
      }
    }
  }
  search([...rows.keys()]);
  search([...rows.keys()].reverse());
  return totals;
}
