import { hundredths } from './money';
import { daysFrom, proRata } from './proRata';

test.each([
  ['2026-04-01', 30, 300_00],
  ['2026-04-16', 15, 150_00],
  ['2026-01-16', 16, 154_84],
  ['2028-02-29', 1, 10_34],
])('a month at 300 from %s is %i days', (first, days, amount) => {
  expect([daysFrom(first), proRata(hundredths(300_00), first)]).toEqual([days, amount]);
});
