import { IMPORT_FIELDS, type ImportField } from '../../../../src/lib/domain/types/imports';
import { cellText, type Cell } from '../files/sheet';
import { AGE, ageOf, holdsAdvances, namesAdvance } from './balanceHeadings';
import {
  FILLER_WORDS,
  HEADINGS,
  MONTHLY_WORDS,
  NAME_PARTS,
  NUMBER_WORDS,
  ONE_OFF_WORDS,
  PRICE_WORDS,
  TELLING_WORDS,
  UNLESS,
} from './headingWords';
import { headingWordsOf, wordKey, wordList } from './words';

/** The column that each field is read from. */
export type ColumnIndexes = Partial<Record<ImportField, number>>;

interface Guess {
  field: ImportField;
  /** Lower is surer. */
  rank: number;
}

interface NamedColumn extends Guess {
  column: number;
  /** Comes before the rank: balances go by their age, and advances last. */
  tier: number;
}

const MAX_HEADING = 80;
const MISSPELT = 100;
const BY_ONE_WORD = 200;
const SHORTEST_MISSPELLING = 7;

const fillers = new Set(wordList(FILLER_WORDS));
const numberWords = new Set(wordList(NUMBER_WORDS));
const nameParts = wordList(NAME_PARTS);
const oneOff = new Set(wordList(ONE_OFF_WORDS));
const priceWords = new Set(wordList(PRICE_WORDS));
const monthly = new Set(wordList(MONTHLY_WORDS));
const unless = new Set(wordList(UNLESS));
const known = new Map<string, Guess>();
const telling = new Map<string, Guess>();
for (const field of IMPORT_FIELDS) {
  wordList(HEADINGS[field]).forEach((key, rank) =>
    known.set(key, known.get(key) ?? { field, rank }),
  );
  wordList(TELLING_WORDS[field] ?? '').forEach(word =>
    telling.set(word, { field, rank: BY_ONE_WORD }),
  );
}

/** One letter is missing, extra or different. */
function isMisspelling(typed: string, key: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === key[at]) {
    at += 1;
  }
  const [typedRest, keyRest] = [typed.slice(at + 1), key.slice(at + 1)];
  return (
    at > 0 && (typedRest === keyRest || typedRest === key.slice(at) || typed.slice(at) === keyRest)
  );
}

function misspelt(typed: string): Guess | undefined {
  for (const [key, { field, rank }] of typed.length < SHORTEST_MISSPELLING ? [] : known) {
    if (key.length >= SHORTEST_MISSPELLING && isMisspelling(typed, key)) {
      return { field, rank: rank + MISSPELT };
    }
  }
  return undefined;
}

function guessOf(heading: string): Guess | undefined {
  const words = headingWordsOf(heading.replace(/(\D)[1१]$/, '$1'));
  if (namesAdvance(words)) {
    return { field: 'old_balance', rank: BY_ONE_WORD };
  }
  const unfilled = words.filter(word => !fillers.has(word));
  const bare = unfilled.filter(word => !numberWords.has(word)).join('');
  const numbered = known.get(bare) ?? known.get(bare.replace(/(number|no)$/, ''));
  const whole = words.join('');
  return (
    known.get(whole) ??
    known.get(unfilled.join('')) ??
    known.get(whole.replace(/^(customer|subscriber|cust)(?=...)/, '')) ??
    (numbered?.field === 'name' ? undefined : numbered) ??
    (words.some(word => unless.has(word))
      ? undefined
      : (misspelt(bare) ?? words.map(word => telling.get(word)).find(Boolean)))
  );
}

function isOneOffPrice(heading: string): boolean {
  const words = headingWordsOf(heading);
  const says = (set: Set<string>): boolean => words.some(word => set.has(word));
  return says(oneOff) && says(priceWords) && !says(monthly);
}

/** A heading may carry a unit or a second language: "Balance (Rs)", "Name / नाम". */
function guessOfCell(cell: Cell): Guess | undefined {
  if (typeof cell !== 'string' || cell === '' || cell.length > MAX_HEADING || /\d{5}/.test(cell)) {
    return undefined;
  }
  const pieces = cell.split(/[/([\n]/);
  const byWhole = guessOf(cell);
  const isSure = byWhole !== undefined && byWhole.rank < MISSPELT;
  const guess = isSure || pieces.length === 1 ? byWhole : (guessOf(pieces[0] ?? '') ?? byWhole);
  return guess && guess.field !== 'old_balance' && isOneOffPrice(cell) ? undefined : guess;
}

function balanceTier(heading: string): number {
  return ageOf(heading) + (holdsAdvances(heading) ? AGE.opening + 1 : 0);
}

/** The surest first. */
function namedColumns(headings: readonly Cell[]): NamedColumn[] {
  return headings
    .flatMap((heading, column) => {
      const guess = guessOfCell(heading);
      const tier = guess?.field === 'old_balance' ? balanceTier(cellText(heading)) : 0;
      return guess ? [{ ...guess, column, tier }] : [];
    })
    .sort((left, right) => left.tier - right.tier || left.rank - right.rank);
}

export function columnsNaming(field: ImportField, headings: readonly Cell[]): NamedColumn[] {
  return namedColumns(headings).filter(named => named.field === field);
}

export function guessColumns(headings: readonly Cell[]): ColumnIndexes {
  const columns: ColumnIndexes = {};
  for (const { field, column } of namedColumns(headings)) {
    columns[field] ??= column;
  }
  return columns;
}

export function looksLikeData(cell: Cell): boolean {
  return typeof cell !== 'string' || /\p{Nd}{5}|^[\p{Nd}\s.,/-]+$/u.test(cell);
}

/** How many fields the cells would name if they were the headings. */
export function headingScore(cells: readonly Cell[]): number {
  return Object.keys(guessColumns(cells)).length;
}

/** The columns that complete the name. */
export function namePartColumns(headings: readonly string[], columns: ColumnIndexes): number[] {
  const keys = headings.map(wordKey);
  const taken = Object.values(columns);
  return nameParts
    .map(part => keys.indexOf(part))
    .filter(column => column >= 0 && !taken.includes(column));
}

export function namesCustomers(columns: ColumnIndexes): boolean {
  return columns.name !== undefined && columns.box_number !== undefined;
}
