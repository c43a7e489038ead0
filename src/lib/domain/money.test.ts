import fc from 'fast-check';
import {
  add,
  hundredths,
  MAX_MONEY,
  negate,
  parseAmount,
  shiftAmount,
  toAmount,
  toMoney,
  ZERO,
} from './money';

test.each([
  ['350', 35000],
  ['350.5', 35050],
  ['0.07', 7],
  ['-12.50', -1250],
  ['-0', 0],
  [1.1, 110],
  [19.99, 1999],
  ['99999999.99', MAX_MONEY],
])('%p is %p hundredths', (text, count) => {
  expect(parseAmount(text)).toBe(count);
});

test.each([
  '',
  ' 1',
  '1.',
  '.5',
  '1.234',
  '1,200',
  '1e3',
  '+1',
  '0x10',
  '१२',
  '1\n',
  NaN,
  1e21,
  0.1 + 0.2,
])('%p is not a plain decimal', value => {
  expect(parseAmount(value)).toBeNull();
  expect(() => toMoney(value)).toThrow(RangeError);
});

test('every amount comes back from its text and from its JSON number', () => {
  const property = fc.property(fc.integer({ min: -MAX_MONEY, max: MAX_MONEY }), count => {
    const text = toAmount(hundredths(count));
    expect(text).toMatch(/^-?(0|[1-9]\d*)\.\d\d$/);
    expect([parseAmount(text), parseAmount(Number(text))]).toEqual([count, count]);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('sums are exact, and zero has no sign', () => {
  expect(toAmount(add(toMoney('69.99'), toMoney('179.99')))).toBe('249.98');
  expect(shiftAmount('0.10', toMoney('-0.15'))).toBe('-0.05');
  expect(negate(ZERO)).toBe(0);
});
