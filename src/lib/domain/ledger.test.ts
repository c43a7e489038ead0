import { billStanding, paymentLimit, receiptNumber } from './ledger';
import { hundredths } from './money';

test.each([
  [550, 0, { paid: 0, remaining: 550, state: 'pending' }],
  [550, 300, { paid: 300, remaining: 250, state: 'partial' }],
  [550, 900, { paid: 550, remaining: 0, state: 'paid' }],
  [0, 0, { paid: 0, remaining: 0, state: 'paid' }],
  [-100, 50, { paid: 0, remaining: 0, state: 'paid' }],
])('a bill for %p with %p paid since', (due, since, standing) => {
  expect(billStanding(hundredths(due), hundredths(since))).toEqual(standing);
});

test('an advance lowers the payment limit, down to nothing', () => {
  expect(
    [200, -100, -900].map(balance => paymentLimit(hundredths(balance), hundredths(350), 1)),
  ).toEqual([550, 250, 0]);
});

test('a receipt number is the first ten hex digits of the id', () => {
  expect(receiptNumber('7f3a9c21-d0aa-4bbb-8ccc-000000000001')).toBe('7F3A9-C21D0');
});
