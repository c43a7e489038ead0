import { MAX_LONG_TEXT, MAX_TEXT, MIN_PASSWORD } from './limits';

/** Why a field is refused. Schemas report the key; the server sends this text and the app translates it. */
export const PROBLEMS = {
  required: 'This is required.',
  text: 'Use plain text.',
  tooLong: `Use at most ${MAX_TEXT} characters.`,
  tooLongNote: `Use at most ${MAX_LONG_TEXT} characters.`,
  email: 'Type an email address such as name@example.com.',
  password: `Use at least ${MIN_PASSWORD} characters.`,
  code: 'Type the 6 digits of the code.',
  phone: 'A phone number has 7 to 15 digits.',
  amount: 'Type an amount such as 1200 or 1200.50.',
  negative: 'The amount cannot be negative.',
  zero: 'The amount must be above 0.',
  tooLarge: 'The largest amount is 99,999,999.99.',
  billingDay: 'Choose a day from 1 to 28.',
  advanceMonths: 'Type a number of months from 1 to 24.',
  count: 'Type a whole number from 0 to 100000.',
  currency: 'Use an ISO 4217 currency code such as INR.',
  country: 'Use an ISO 3166 country code such as IN.',
  timeZone: 'Use an IANA time zone such as Asia/Kolkata.',
  day: 'Use a real date, written as YYYY-MM-DD.',
  period: 'Use a month, written as YYYY-MM.',
  instant: 'Use a time such as 2026-01-31T18:45:00Z.',
  id: 'Use a UUID.',
  idList: 'Use a list of UUIDs that is neither empty nor above the limit.',
  choice: 'Choose one of the offered values.',
  flag: 'Use true or false.',
} as const;

export type Problem = keyof typeof PROBLEMS;

export function isProblem(key: string): key is Problem {
  return Object.keys(PROBLEMS).includes(key);
}
