import { fold } from '../../../src/lib/domain/search';
import { IMPORT_FIELDS, type ImportField } from '../../../src/lib/domain/types/imports';
import type { Cell } from '../files/sheet';
import {
  FILLER_WORDS,
  HEADINGS,
  NUMBER_WORDS,
  SURNAMES,
  TELLING_WORDS,
  UNLESS,
} from './headingWords';
import { wordKey, wordList, wordsOf } from './words';

/** The column that each field is read from. */
export type ColumnIndexes = Partial<Record<ImportField, number>>;

interface Guess {
  field: ImportField;
  /** Lower is surer. */
  rank: number;
}

const MAX_HEADING = 80;
const MISSPELT = 100;
const BY_ONE_WORD = 200;
const SHORTEST_MISSPELLING = 7;

const fillers = new Set(wordList(FILLER_WORDS));
const numberWords = new Set(wordList(NUMBER_WORDS));
const surnames = new Set(wordList(SURNAMES));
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
  const words = wordsOf(fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/(\D)1$/, '$1'));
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

/** A heading may carry a unit or a second language: "Balance (Rs)", "Name / नाम". */
function guessOfCell(cell: Cell): Guess | undefined {
  if (typeof cell !== 'string' || cell === '' || cell.length > MAX_HEADING || /\d{5}/.test(cell)) {
    return undefined;
  }
  const pieces = cell.split(/[/([\n]/);
  const byWhole = guessOf(cell);
  const isSure = byWhole !== undefined && byWhole.rank < MISSPELT;
  return isSure || pieces.length === 1 ? byWhole : (guessOf(pieces[0] ?? '') ?? byWhole);
}

export function guessColumns(headings: readonly Cell[]): ColumnIndexes {
  const columns: ColumnIndexes = {};
  const ranks = new Map<ImportField, number>();
  headings.forEach((heading, index) => {
    const guess = guessOfCell(heading);
    if (guess && guess.rank < (ranks.get(guess.field) ?? Infinity)) {
      ranks.set(guess.field, guess.rank);
      columns[guess.field] = index;
    }
  });
  return columns;
}

/** How many fields the cells would name if they were the headings. */
export function headingScore(cells: readonly Cell[]): number {
  return Object.keys(guessColumns(cells)).length;
}

/** The column that completes the name, or -1. */
export function surnameColumn(headings: readonly string[], columns: ColumnIndexes): number {
  const column = headings.findIndex(heading => surnames.has(wordKey(heading)));
  return Object.values(columns).includes(column) ? -1 : column;
}

export function namesCustomers(columns: ColumnIndexes): boolean {
  return columns.name !== undefined && columns.box_number !== undefined;
}
