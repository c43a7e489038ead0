import fc from 'fast-check';
import { hundredths, toAmount } from './money';
import { parseTypedMoney, readWithMark } from './typedMoney';

test.each([
  ['350', 35000],
  [' 350,5 ', 35050],
  ['.5', 50],
  ['1,200', 120000],
  ['1,23,456.78', 12345678],
  ['1.234,56', 123456],
  ['1 200,50', 120050],
  ["1'200.50", 120050],
  ['1.200.000', 120000000],
  ['३५०', 35000],
  ['৩৫০.৫০', 35050],
  ['١٬٢٠٠٫٥٠', 120050],
])('%p is %p hundredths', (text, count) => {
  expect(parseTypedMoney(text, '.')).toBe(count);
});

test.each(['', '.', '1.200', '3 00', '1,2,3', '12.3456', '0.125', '-5', '1e3', '12abc', '1.2.3,4'])(
  '%p is refused',
  text => {
    expect(parseTypedMoney(text, '.')).toBeNull();
  },
);

test('a known decimal mark settles 1.200', () => {
  expect([readWithMark('1.200', ','), readWithMark('1.200', '.')]).toEqual([120000, null]);
});

test.each([
  ['25.000', 2500000],
  ['25.000,5', 2500050],
  ['25000.50', 2500050],
  ['25,000', null],
])('with a decimal comma, %p is %p hundredths', (text, count) => {
  expect(parseTypedMoney(text, ',')).toBe(count);
});

test('any text gives null or an amount made of its own digits', () => {
  const nearMisses = fc.string({ unit: fc.constantFrom(..."0123456789.,, '_-e"), maxLength: 12 });
  const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(fc.oneof(nearMisses, fc.string()), text => {
    const count = parseTypedMoney(text, '.');
    return (
      count === null ||
      (Number.isSafeInteger(count) &&
        count >= 0 &&
        significant(toAmount(hundredths(count))) === significant(text))
    );
  });
  expect(fc.check(property, { seed: 3, numRuns: 10_000 }).counterexample).toBeNull();
});
