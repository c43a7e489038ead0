import { asciiDigits } from './digits';

/** A phone as it is stored: 7 to 15 digits, after a "+" if one was typed. Null if it is not one. */
export function parsePhone(text: string): string | null {
  const phone = asciiDigits(text).replace(/[\s().\-\u2010-\u2015\u202a-\u202e]/g, '');
  return /^\+?\d{7,15}$/.test(phone) ? phone : null;
}
