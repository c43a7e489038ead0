// The parts that several routes' bodies and queries share. Validate with `strict: true`.
import { array, mixed, object, string, type AnyObject, type ArraySchema } from 'yup';
import * as field from '../fields';
import { MAX_PAGE } from '../limits';
import { parseAmount } from '../money';

export const REQUIRED = 'required';
export const name = field.filled(field.text).defined(REQUIRED);
export const reference = field.id.defined(REQUIRED);
export const reason = field.filled(field.longText).defined(REQUIRED);
export const newPassword = field.newPassword.defined(REQUIRED);
export const positiveAmount = field.positiveAmount.defined(REQUIRED);
export const yesOrNo = field.choice(['true', 'false'] as const);

/** A balance or a total, which may be negative or pass the limit of one amount. */
export const anyAmount = mixed<string | number>()
  .nonNullable(REQUIRED)
  .test(
    'amount',
    'amount',
    value => value === undefined || (typeof value !== 'object' && parseAmount(value) !== null),
  );

export function idList(most: number): ArraySchema<string[], AnyObject> {
  const problem = 'idList';
  return array(reference)
    .typeError(problem)
    .min(1, problem)
    .max(most, problem)
    .defined(REQUIRED)
    .nonNullable(REQUIRED);
}

export const reasonSchema = object({ reason });

export const pageQuery = object({
  limit: string()
    .typeError('text')
    .test(
      'limit',
      `Use a whole number from 1 to ${MAX_PAGE}.`,
      value => value === undefined || (/^[1-9]\d*$/.test(value) && Number(value) <= MAX_PAGE),
    ),
  cursor: string().typeError('text'),
});

export const searchQuery = pageQuery.shape({ q: field.text });

/** The filters that bills and payments share. */
export const ledgerQuery = searchQuery.shape({
  period: field.period,
  area_id: field.id,
  agent_id: field.id,
  customer_id: field.id,
});
