import fc from 'fast-check';
import { isProblem } from './problems';
import * as schemas from './schemas';

function problemOf(schema, field: string, value: unknown) {
  try {
    schema.validateSyncAt(field, { [field]: value }, { strict: true });
    return null;
  } catch (error) {
    return error.message;
  }
}

test.each([
  ['paymentSchema', 'amount', '0', 'zero'],
  ['paymentSchema', 'amount', '-1', 'negative'],
  ['paymentSchema', 'amount', '100000000', 'tooLarge'],
  ['paymentSchema', 'amount', '99999999.99', null],
  ['paymentSchema', 'method', 'cheque', 'choice'],
  ['packageSchema', 'monthly_price', 0, null],
  ['companySchema', 'billing_day', 29, 'billingDay'],
  ['companySchema', 'billing_day', '5', 'billingDay'],
  ['customerSchema', 'name', '  ', 'required'],
  ['customerSchema', 'phone', '', null],
  ['customerSchema', 'address', 'x'.repeat(1000), null],
  ['customerChangeSchema', 'name', undefined, null],
  ['customerChangeSchema', 'name', null, 'required'],
  ['signUpSchema', 'password', '1234567', 'password'],
  ['signUpSchema', 'email', 'a@example.com, b@example.com', 'email'],
])('%s: %s', (name, field, value, problem) => {
  expect(problemOf(schemas[name], field, value)).toBe(problem);
});

test('any JSON value in any field passes, or fails with a known problem', () => {
  const values = [
    undefined,
    null,
    '',
    ...fc.sample(fc.jsonValue({ maxDepth: 1 }), { seed: 8, numRuns: 60 }),
  ];
  const problems = Object.values(schemas).flatMap((schema: any) =>
    Object.keys(schema.fields).flatMap(field =>
      values.map(value => problemOf(schema, field, value)),
    ),
  );
  expect([...new Set(problems)].filter(problem => problem !== null && !isProblem(problem))).toEqual(
    [],
  );
});
