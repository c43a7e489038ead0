// A total row may count the boxes in their column, but has no real box number there.
import { asciiDigits } from '../../../../src/lib/domain/digits';
import { cellText, isFilled, type Cell, type Row } from '../files/sheet';
import type { ColumnIndexes } from './headings';
import { headingWordsOf, wordList } from './words';

const TOTAL_WORDS = `total, totals, subtotal, subtotals, grandtotal, totales, कुल, योग, टोटल, মোট, সর্বমোট,
  میزان, ٹوٹل, المجموع, மொத்தம், మొత్తం, एकूण`;
const TOTALS = new Set(wordList(TOTAL_WORDS));
const MENTIONS_TOTAL = new RegExp(TOTAL_WORDS.split(/,\s*/).join('|'), 'i');
const SUMMED = new Set(
  wordList(`g, grand, gran, sub, page, net, general, of, all, no, de, a, amount, amt, due, dues, balance, outstanding,
    pending, collection, customer, customers, subscribers, connections, box, boxes, stb, stbs, count, records,
    clientes, abonados, saldo, deuda, cobrar, pagar, राशि, बकाया, ग्राहक, বকেয়া, গ্রাহক, টাকা, کل`),
);
const GROUPS = new Set(
  wordList('for, area, zone, ward, sector, route, block, zona, barrio, colonia, ruta, क्षेत्र, वार्ड'),
);
const COUNT = /^(?:\p{L}+: ?)?([1-9]\d{0,5})(?:\.00?| [\p{L}\p{M}.]{3,})?$/u;
const MAX_LABEL = 80;
const BOXES_TO_SAMPLE = 200;
const SMALL_COUNT = 1000;

/** "Total amount" is only ever a total, "Hill Top Total" nearly always, and "Total Gas Station" seldom. */
function likelihoodOf(cell: Cell | undefined): 'sure' | 'likely' | 'possible' | null {
  if (typeof cell !== 'string' || cell.length > MAX_LABEL || !MENTIONS_TOTAL.test(cell)) {
    return null;
  }
  const words = headingWordsOf(cell);
  const at = words.findIndex(word => TOTALS.has(word));
  if (at < 0) {
    return null;
  }
  if (words.every(word => TOTALS.has(word) || SUMMED.has(word) || /^\d+$/.test(word))) {
    return 'sure';
  }
  return at === words.length - 1 || GROUPS.has(words[at + 1] ?? '') ? 'likely' : 'possible';
}

export function totalRows(rows: readonly Row[], columns: ColumnIndexes): Set<Row> {
  const boxOf = (row: Row): string => asciiDigits(cellText(row.cells[columns.box_number ?? -1]));
  const likelihoods = (row: Row): ReturnType<typeof likelihoodOf>[] =>
    [row.cells.findIndex(isFilled), columns.box_number, columns.name].map(column =>
      likelihoodOf(row.cells[column ?? -1]),
    );
  const boxesLookLikeCounts = rows
    .slice(0, BOXES_TO_SAMPLE)
    .some(row => /^[1-9]\d{0,2}$/.test(boxOf(row)) && !likelihoods(row).some(Boolean));

  const isTotal = (row: Row): boolean => {
    const found = likelihoods(row);
    if (!found.some(Boolean)) {
      return false;
    }
    const box = boxOf(row);
    const count = Number(COUNT.exec(box)?.[1]);
    const hasNoNumber = !/\d/.test(box) || found[1] === 'sure';
    if (found.includes('sure')) {
      return hasNoNumber || count > 0;
    }
    if (found.includes('likely')) {
      return hasNoNumber || count <= rows.length || (!boxesLookLikeCounts && count < SMALL_COUNT);
    }
    return (found[1] !== null && hasNoNumber) || (!boxesLookLikeCounts && count <= rows.length);
  };
  return new Set(rows.filter(isTotal));
}
