import { asciiDigits } from '../../../../src/lib/domain/digits';
import {
  hundredths,
  MAX_MONEY,
  negate,
  parseAmount,
  type Money,
} from '../../../../src/lib/domain/money';
import {
  isAmbiguousAmount,
  readWithMark,
  type DecimalMark,
} from '../../../../src/lib/domain/typedMoney';
import { cellText, type Cell } from '../files/sheet';
import { problemWith, type CellProblem } from './cellProblem';
import type { Evidence } from './convention';
import { wordKey, wordList } from './words';

const MAX_AMOUNT_TEXT = 50;
// Most cells, which need none of the slower reading below.
const PLAIN = /^-?\d{1,8}(\.\d\d?)?$/;
// One run of digits and marks, with whatever stands before and after it.
const PARTS = /^(\D*?)((?:(?<![\p{L}\p{M}/])[.,])?\d(?:[\d., '’\u066b\u066c]*\d)?)(\D*)$/u;
const NO_CENTS = /(\/[-=]?|[.,]-{1,2})\s*(?=\)?$)/;
const MINUS = /[-\u2212\u2013]/g;
// People write "Rs-500" and "500-/" for plain 500. Software puts its minus right after a symbol or a space.
const DASH_AS_PUNCTUATION =
  /[\p{L}\p{M}][./]?[-\u2013]|[\p{L}\p{M}\p{Sc}]\.? ?[-\u2013] +\d|\p{Sc}[-\u2013].*\/|\d ?[-\u2013] ?\//u;
// Far more often two amounts than one of six digits.
const TWO_AMOUNTS = /^\d{3} (?!000)\d{3}$/;
const CURRENCIES = new Set([
  ...Intl.supportedValuesOf('currency').map(code => code.toLowerCase()),
  ...wordList(`rs, re, rupee, rupees, only, रु, रू, रुपये, रुपए, रुपया, tk, taka, টাকা, peso, pesos, sol, soles,
    euro, euros, bs, us, mx, col, rd, r, s, q, c, l, ksh, rp, gs`),
]);
const CREDIT = new Set(wordList('cr, credit, adv, advance, जमा, अग्रिम, एडवांस, a favor'));
const DEBIT = new Set(wordList('dr, debit, due, बकाया'));

/** What a word such as "Cr" or "Due" makes of an amount. */
export function sideOf(word: string): 'credit' | 'debit' | undefined {
  const key = wordKey(word);
  if (CREDIT.has(key)) {
    return 'credit';
  }
  return DEBIT.has(key) ? 'debit' : undefined;
}

interface Written {
  digits: string;
  isNegative: boolean;
}

/** Takes off the currency and the sign. Null if anything else surrounds the number, or two signs do. */
function written(text: string): Written | null {
  const [, before, digits, after] =
    (text.length <= MAX_AMOUNT_TEXT &&
      PARTS.exec(asciiDigits(text.normalize('NFKC').replace(/^'/, '')))) ||
    [];
  if (before === undefined || digits === undefined || after === undefined) {
    return null;
  }
  if (TWO_AMOUNTS.test(digits)) {
    return null;
  }
  const around = `${before} ${after.replace(NO_CENTS, '')}`;
  const isBracketed = before.includes('(') && after.includes(')');
  const signs = Array.from(around.matchAll(MINUS), () => true).concat(isBracketed ? [true] : []);
  const rest = around.replace(MINUS, ' ').replace(isBracketed ? /[()]/g : /^$/, ' ');
  for (const word of rest.split(/[\s./+\p{Sc}]+/u).filter(Boolean)) {
    const key = /^[\p{L}\p{M}]+$/u.test(word) ? wordKey(word) : '';
    if (CREDIT.has(key) || DEBIT.has(key)) {
      signs.push(CREDIT.has(key));
    } else if (!CURRENCIES.has(key) || (key.length === 1 && !before.includes(word))) {
      // A single letter is a currency only in front: "2 L" may be two lakh.
      return null;
    }
  }
  return signs.length > 1 ? null : { digits, isNegative: signs[0] ?? false };
}

export function isAmount(cell: Cell | undefined): boolean {
  const digits = typeof cell === 'string' ? written(cell)?.digits : undefined;
  return (
    typeof cell === 'number' ||
    (digits !== undefined && (readDigits(digits, '.') ?? readDigits(digits, ',')) !== null)
  );
}

/** Sums in a spreadsheet leave dust such as 0.0999999999999091, which is not a third decimal. */
function wholeHundredths(value: number): Money | null {
  const count = Math.round(value * 100);
  return Math.abs(value * 100 - count) < 1e-4 ? hundredths(count + 0) : null;
}

/** Also takes the decimals that programs write past the second: "350.0000", "179.99000000000001". */
function readDigits(digits: string, mark: DecimalMark): Money | null {
  const [, kept, more] = /^(.*[.,]\d\d)(\d{2,})$/.exec(digits) ?? [];
  if (kept === undefined || more === undefined) {
    return readWithMark(digits, mark);
  }
  const money = kept.at(-3) === mark ? readWithMark(kept, mark) : null;
  const carry = wholeHundredths(Number(`0.00${more}`));
  return money === null || carry === null ? null : hundredths(money + carry);
}

/** "1,200" is twelve hundred unless the file uses decimal commas, so it proves nothing and raises no doubt. */
export function weighAmount(
  cell: Cell | undefined,
  row: number,
  evidence: Evidence<DecimalMark>,
): void {
  if (typeof cell !== 'string' || !/[.,]/.test(cell)) {
    return;
  }
  if (PLAIN.test(cell)) {
    evidence.proves('.', row, cell);
    return;
  }
  const digits = written(cell)?.digits;
  if (digits === undefined || /^\d{1,3},\d{3}$/.test(digits)) {
    return;
  }
  if (isAmbiguousAmount(digits)) {
    evidence.couldBeEither(row, cell);
    return;
  }
  const [withPoint, withComma] = [readDigits(digits, '.'), readDigits(digits, ',')];
  if ((withPoint === null) !== (withComma === null)) {
    evidence.proves(withPoint === null ? ',' : '.', row, cell);
  }
}

export interface AmountStyle {
  /** Null while the question is open. */
  mark: DecimalMark | null;
  /** Only the user's own answer turns "1.200" into 1.20. Among "350.50"s it is more likely a slip. */
  isAnswered: boolean;
}

function readText(text: string, { mark, isAnswered }: AmountStyle): Money | null | CellProblem {
  const amount = written(text);
  if (amount === null) {
    return problemWith('amount', text);
  }
  const { digits, isNegative } = amount;
  if (isNegative && DASH_AS_PUNCTUATION.test(asciiDigits(text.normalize('NFKC')))) {
    return problemWith('amountSign', text);
  }
  const signed = (money: Money): Money => (isNegative ? negate(money) : money);
  const [withPoint, withComma] = [readDigits(digits, '.'), readDigits(digits, ',')];
  if (mark === null && withPoint !== withComma) {
    return null;
  }
  const money = mark === ',' ? withComma : withPoint;
  if (money !== null) {
    return signed(money);
  }
  const fitsOtherMark = (withPoint ?? withComma) !== null;
  const shorter =
    mark && (isAnswered || !fitsOtherMark) && digits.at(-4) === mark && digits.endsWith('0')
      ? readWithMark(digits.slice(0, -1), mark)
      : null;
  if (shorter !== null) {
    return signed(shorter);
  }
  if (fitsOtherMark) {
    return problemWith('amountMark', text, { mark: mark ?? '.' });
  }
  return problemWith(/^\d+[.,]\d{3,}$/.test(digits) ? 'amountDecimals' : 'amount', text);
}

/** A signed amount, or null if it depends on an open question. */
export function readAmount(cell: Cell, style: AmountStyle): Money | null | CellProblem {
  const text = cellText(cell);
  let money: Money | null | CellProblem;
  if (typeof cell === 'number') {
    money = wholeHundredths(cell) ?? problemWith('amountDecimals', text);
  } else if (PLAIN.test(text) && (style.mark === '.' || !text.includes('.'))) {
    money = parseAmount(text);
  } else {
    money = typeof cell === 'string' ? readText(cell, style) : problemWith('amount', text);
  }
  return typeof money === 'number' && Math.abs(money) > MAX_MONEY
    ? problemWith('amountTooLarge', text)
    : money;
}
