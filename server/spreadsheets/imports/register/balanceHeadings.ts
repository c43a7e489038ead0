// What a balance's heading says about its age and its sign.
import { BALANCE_WORDS, FILLER_WORDS } from './headingWords';
import { headingWordsOf, wordList } from './words';

/** Lower is more recent. */
export const AGE = { closing: 0, plain: 1, arrears: 2, opening: 3 } as const;

const setOf = (words: string): Set<string> => new Set(wordList(words));
const closing = setOf(BALANCE_WORDS.closing);
const arrears = setOf(BALANCE_WORDS.arrears);
const opening = setOf(BALANCE_WORDS.opening);
const advance = setOf(BALANCE_WORDS.advance);
const credit = setOf(`${BALANCE_WORDS.advance}, ${BALANCE_WORDS.credit}`);
const debit = setOf(BALANCE_WORDS.debit);
const neutral = setOf(`${FILLER_WORDS}, ${BALANCE_WORDS.neutral}`);
// "Balance (-ve is advance)" explains the signs of a column that holds both.
const EXPLAINS_SIGN = /minus|negativ|net of|[&+]|\(\s*-|-ve\b/i;
const BROUGHT_FORWARD = /\bb\/[fd]\b/i;

export function ageOf(heading: string): number {
  const words = headingWordsOf(heading);
  const says = (set: Set<string>): boolean => words.some(word => set.has(word));
  if (says(opening) || BROUGHT_FORWARD.test(heading)) {
    return AGE.opening;
  }
  if (says(closing)) {
    return AGE.closing;
  }
  return says(arrears) ? AGE.arrears : AGE.plain;
}

/** Whether a balance under this heading is owed to the customer. "Balance / Advance" holds both signs. */
export function holdsAdvances(heading: string): boolean {
  const pieces = heading
    .replace(BROUGHT_FORWARD, '')
    .split('/')
    .map(piece => headingWordsOf(piece).filter(word => !neutral.has(word)))
    .filter(words => words.length > 0);
  return (
    pieces.length > 0 &&
    !EXPLAINS_SIGN.test(heading) &&
    pieces.every(
      words => words.some(word => credit.has(word)) && !words.some(word => debit.has(word)),
    )
  );
}

/** "Advance amount" needs no word for a balance. A bare "Credit" does, since it may list payments. */
export function namesAdvance(words: readonly string[]): boolean {
  return (
    words.some(word => advance.has(word)) &&
    words.every(word => [advance, neutral, opening, closing].some(set => set.has(word)))
  );
}
