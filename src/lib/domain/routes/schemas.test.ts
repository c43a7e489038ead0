import fc from 'fast-check';
import { isProblem } from '../problems';
import { ROUTES } from '.';

const schemas = Object.fromEntries(
  Object.entries<any>(ROUTES).flatMap(([name, { body }]) => (body?.fields ? [[name, body]] : [])),
);

function problemOf(schema, field: string, value: unknown) {
  try {
    schema.validateSyncAt(field, { [field]: value }, { strict: true });
    return null;
  } catch (error) {
    return error.message;
  }
}

test.each([
  ['POST /payments', 'amount', '0', 'zero'],
  ['POST /payments', 'amount', '-1', 'negative'],
  ['POST /payments', 'amount', '100000000', 'tooLarge'],
  ['POST /payments', 'amount', '99999999.99', null],
  ['POST /payments', 'method', 'cheque', 'choice'],
  ['POST /packages', 'monthly_price', 0, null],
  ['POST /company', 'billing_day', 29, 'billingDay'],
  ['POST /company', 'billing_day', '5', 'billingDay'],
  ['POST /customers', 'name', '  ', 'required'],
  ['POST /customers', 'phone', '', null],
  ['POST /customers', 'address', 'x'.repeat(1000), null],
  ['PATCH /customers/:id', 'name', undefined, null],
  ['PATCH /customers/:id', 'name', null, 'required'],
  ['POST /auth/admin/signup', 'password', '1234567', 'password'],
  ['POST /auth/admin/signup', 'email', 'a@example.com, b@example.com', 'email'],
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
