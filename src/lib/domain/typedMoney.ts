import { asciiDigits } from './digits';
import { parseAmount, type Money } from './money';

export type DecimalMark = '.' | ',';

// Thousands (1,234,567) or the Indian lakh and crore (12,34,567).
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

function plainMarks(text: string): string {
  return asciiDigits(text)
    .trim()
    .replace(/\u066b/g, '.')
    .replace(/[\s'\u2019\u066c]/g, ' ');
}

/** Reads an unsigned amount whose decimal mark is known. */
export function readWithMark(text: string, mark: DecimalMark): Money | null {
  const [whole = '', fraction = '', ...rest] = plainMarks(text).split(mark);
  if (rest.length > 0 || !/^[\d., ]*$/.test(whole) || whole + fraction === '') {
    return null;
  }
  const groups = whole.replace(/[., ]/g, '_');
  if (groups.includes('_') && !GROUPED.test(groups)) {
    return null;
  }
  return parseAmount(`${groups.replace(/_/g, '') || 0}.${fraction || 0}`);
}

/** Where `mark` is the decimal mark, three digits after it may be thousands or a slip: "1.200" for 1.20. */
export function isAmbiguousAmount(text: string, mark: DecimalMark = '.'): boolean {
  return /^[1-9]\d{0,2}([.,])\d{3}$/.exec(plainMarks(text))?.[1] === mark;
}

/**
 * Reads an unsigned amount as people type it where `mark` is the decimal mark. Null if it is none,
 * or could be two. The other mark also serves before one or two decimals, as some keypads have only that.
 */
export function parseTypedMoney(text: string, mark: DecimalMark): Money | null {
  if (isAmbiguousAmount(text, mark)) {
    return null;
  }
  return readWithMark(text, '.') ?? readWithMark(text, ',');
}
