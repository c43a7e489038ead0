// The forms in which text is compared and sorted. `searchRule.ts` says what a search finds.
import { cleanText } from './cleanText';
import { asciiDigits } from './digits';

const PLAIN_ASCII = /^[ -~]*$/;
// Only this block is dropped, so Indic vowel signs stay.
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
// Keeps an index row within PostgreSQL's limit, however folding expands the text.
const SORT_LENGTH = 120;

/** The one folding of text for search, on the phone and on the server. */
export function fold(text: string): string {
  const plain = PLAIN_ASCII.test(text)
    ? text
    : asciiDigits(text).normalize('NFKD').replace(LATIN_ACCENTS, '');
  return plain.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** What box numbers, usernames, names of areas and packages, and emails are compared by. */
export function uniqueKey(text: string): string {
  return cleanText(asciiDigits(text)).normalize('NFC').toLowerCase();
}

/** Sorts "2 Temple St" before "10 Temple St" by plain comparison, which is fast in Hermes. */
export function naturalKey(text: string): string {
  const key = fold(text).replace(/\d+/g, number => number.padStart(10, '0'));
  return key.length > SORT_LENGTH ? Array.from(key).slice(0, SORT_LENGTH).join('') : key;
}

/** Those with no address come last. */
export function addressKey(address: string): string {
  return naturalKey(address) || '\uffff';
}
