import i18next from 'i18next';
import { ValidationError, type Schema } from 'yup';
import { asciiDigits } from './domain/digits';
import { toAmount } from './domain/money';
import { isProblem } from './domain/problems';
import { parseTypedMoney } from './domain/typedMoney';

/** The first problem of each field, in the user's language. A lone value's is under ''. */
export function problemsIn(schema: Schema, value: unknown): Record<string, string> {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(
      error.inner
        .reverse()
        .map(({ path, message }) => [
          path ?? '',
          i18next.t(`problems.${isProblem(message) ? message : 'required'}`),
        ]),
    );
  }
}

/** Typed money as the API takes it. What is not an amount stays as typed, for the schema to refuse. */
export function typedAmount(text: string): string {
  const money = parseTypedMoney(text);
  return money === null ? text.trim() : toAmount(money);
}

/** NaN, which the schema refuses, for anything but digits. */
export function typedCount(text: string): number {
  const digits = asciiDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
