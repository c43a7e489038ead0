/** A whole number of hundredths. All arithmetic uses this. */
export type Money = number & { readonly brand: 'Money' };

/** Money as the API writes it: a plain decimal such as "350.00" or "-12.50". */
export type Amount = string;

export const ZERO = 0 as Money;
export const MAX_MONEY = 9_999_999_999 as Money;

const PLAIN_DECIMAL = /^(-?)(\d{1,13})(?:\.(\d{1,2}))?$/;

export function hundredths(count: number): Money {
  return count as Money;
}

/** Reads a plain decimal by its digits, so that no float is ever rounded. */
export function parseAmount(value: Amount | number): Money | null {
  const match = PLAIN_DECIMAL.exec(String(value));
  if (!match) {
    return null;
  }
  const [, sign, whole, fraction = ''] = match;
  const count = Number(whole + fraction.padEnd(2, '0'));
  return hundredths(sign ? 0 - count : count);
}

/** For amounts that are already checked, such as the server's answers. */
export function toMoney(value: Amount | number): Money {
  const money = parseAmount(value);
  if (money === null) {
    throw new RangeError(`Not an amount: ${value}`);
  }
  return money;
}

/** A float keeps a decimal's sign exactly, and is far quicker to read for a whole round. */
export function isAboveZero(amount: Amount): boolean {
  return Number(amount) > 0;
}

export function toAmount(money: Money): Amount {
  const digits = String(Math.abs(money)).padStart(3, '0');
  return `${money < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** An amount from a request, such as 350, as the server would answer it: "350.00". */
export function normalAmount(value: Amount | number): Amount {
  return toAmount(toMoney(value));
}

export function add(left: Money, right: Money): Money {
  return hundredths(left + right);
}

export function subtract(left: Money, right: Money): Money {
  return hundredths(left - right);
}

export function negate(money: Money): Money {
  return subtract(ZERO, money);
}

export function sum(amounts: readonly Money[]): Money {
  return amounts.reduce(add, ZERO);
}

export function positivePart(money: Money): Money {
  return money > 0 ? money : ZERO;
}

export function shiftAmount(amount: Amount, by: Money): Amount {
  return toAmount(add(toMoney(amount), by));
}
