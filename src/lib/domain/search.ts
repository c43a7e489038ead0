import { cleanText } from './cleanText';
import { asciiDigits } from './digits';

export interface Searchable {
  name: string;
  phone: string;
  box_number: string;
  portal_username: string;
  address: string;
}

const PLAIN_ASCII = /^[ -~]*$/;
// Only this block is dropped, so Indic vowel signs stay.
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const PHONE_LIKE = /^[\d ()+.-]+$/;

/** The one folding of text for search, on the phone and on the server. */
export function fold(text: string): string {
  const plain = PLAIN_ASCII.test(text)
    ? text
    : asciiDigits(text).normalize('NFKD').replace(LATIN_ACCENTS, '');
  return plain.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Folded text holds no line break, so a term never matches across two fields. */
export function searchText(customer: Searchable): string {
  const { name, phone, box_number, portal_username, address } = customer;
  return [name, phone, box_number, portal_username, address].map(fold).join('\n');
}

/** A customer matches when their `searchText` contains any of these. None means no filter. */
export function searchTerms(query: string): string[] {
  const term = fold(query);
  const digits = PHONE_LIKE.test(term) ? term.replace(/\D/g, '') : '';
  return [...new Set([term, digits])].filter(Boolean);
}

/** What box numbers, usernames, names of areas and packages, and emails are compared by. */
export function uniqueKey(text: string): string {
  return cleanText(asciiDigits(text)).normalize('NFC').toLowerCase();
}

/** Sorts "2 Temple St" before "10 Temple St" by plain comparison, which is fast in Hermes. */
export function naturalKey(text: string): string {
  return fold(text).replace(/\d+/g, number => number.padStart(10, '0'));
}
