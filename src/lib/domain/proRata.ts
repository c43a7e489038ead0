import { firstDayOf, lastDayOf, periodOf, type Day } from './calendar';
import { hundredths, type Money } from './money';

function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** The days from `first` to its month's end, both included. */
export function daysFrom(first: Day): number {
  return dayOfMonth(lastDayOf(periodOf(first))) - dayOfMonth(first) + 1;
}

/** A month's price for those days. */
export function proRata(price: Money, first: Day): Money {
  return hundredths(Math.round((price * daysFrom(first)) / daysFrom(firstDayOf(periodOf(first)))));
}
