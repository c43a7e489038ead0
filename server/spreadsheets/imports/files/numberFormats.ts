import { dayOfSerial } from '../../workbooks/serialDay';
import type { Cell } from './sheet';
import type { WorkbookParts } from './workbookParts';

/** What a cell's style does to its number: shows a date, pads it with zeros to a width, or marks it Dr or Cr. */
export type NumberFormat = 'date' | { width: number } | { sides: (string | undefined)[] } | null;

// The date formats that the standard builds in, and that a workbook therefore does not spell out.
const BUILT_IN_DATES = [
  [14, 17],
  [22, 22],
  [27, 31],
  [34, 36],
  [50, 58],
  [71, 74],
  [77, 77],
  [81, 81],
] as const;
const LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*].|general/gi;
const SIDE = /(?<![a-z])[cd]r(?![a-z])/;
// "Cr" is also crore, in formats that scale the number or apply above a threshold.
const CRORES = /\[[<>=]+-?0*[1-9]|[0#],+(?![0#,])/;
const DAYS_FROM_1900_TO_1904 = 1462;

function formatOf(id: number, code: string | undefined): NumberFormat {
  if (code === undefined) {
    return BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last) ? 'date' : null;
  }
  // Tally writes every balance as a positive number, and only the format tells an advance.
  const sides = code
    .split(';')
    .map(part => SIDE.exec(part.replace(/["\\]/g, '').toLowerCase())?.[0]);
  if (sides.some(Boolean) && !CRORES.test(code)) {
    return { sides };
  }
  const pattern = code.replace(LITERALS, '');
  if (/^0[0 -]*0$/.test(pattern)) {
    return { width: pattern.replace(/[ -]/g, '').length };
  }
  return /[dy]|mmm/i.test(pattern) && !/[0#]/.test(pattern.replace(/s\.0+/i, '')) ? 'date' : null;
}

/** By style number. */
export async function readNumberFormats(
  parts: WorkbookParts,
  path: string,
): Promise<NumberFormat[]> {
  const codes = new Map<number, string>();
  const formats: NumberFormat[] = [];
  let inCellStyles = false;
  await parts.read(path, {
    open(tag, { numFmtId, formatCode }) {
      const id = Number(numFmtId ?? 0);
      if (tag === 'numFmt' && formatCode !== undefined) {
        codes.set(id, formatCode);
      } else if (tag === 'xf' && inCellStyles) {
        formats.push(formatOf(id, codes.get(id)));
      }
      inCellStyles ||= tag === 'cellXfs';
    },
    close(tag) {
      inCellStyles &&= tag !== 'cellXfs';
    },
  });
  return formats;
}

export function numberCell(stored: string, format: NumberFormat, countsFrom1904: boolean): Cell {
  const value = stored.length > 15 ? Number(Number(stored).toPrecision(15)) : Number(stored);
  if (!Number.isFinite(value)) {
    return stored;
  }
  if (format === 'date') {
    const day = dayOfSerial(value + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0));
    return day === null ? value : { kind: 'date', day };
  }
  if (format && 'sides' in format) {
    const [positive, negative] = format.sides;
    return (value > 0 && positive === 'cr') || (value < 0 && negative === 'dr') ? -value : value;
  }
  const isPadded = format && Number.isInteger(value) && value >= 0 && value < 1e15;
  return isPadded ? String(value).padStart(format.width, '0') : value;
}
