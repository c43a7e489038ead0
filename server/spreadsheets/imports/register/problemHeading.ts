// A file of problem rows is too small to show how the original wrote dates and amounts, and could
// show the opposite. So its last heading says it, which survives saving as CSV too.
import type { DecimalMark } from '../../../../src/lib/domain/typedMoney';
import type { DateOrder } from '../../../../src/lib/domain/types/imports';

export interface Conventions {
  date_order?: DateOrder;
  decimal_mark?: DecimalMark;
}

const TITLE = 'Problem to fix';
const ORDERS: Record<DateOrder, string> = { day_first: 'day first', month_first: 'month first' };
const MARKS: Record<DecimalMark, string> = { '.': 'decimal point', ',': 'decimal comma' };

export function problemHeading({ date_order, decimal_mark }: Conventions): string {
  const notes = [date_order && ORDERS[date_order], decimal_mark && MARKS[decimal_mark]].filter(
    Boolean,
  );
  return notes.length > 0 ? `${TITLE} (this file has ${notes.join(' and ')})` : TITLE;
}

function named<T extends string>(notes: Record<T, string>, heading: string): T | undefined {
  return (Object.keys(notes) as T[]).find(key => heading.includes(notes[key]));
}

/** Null for any other heading. */
export function readProblemHeading(heading: string): Conventions | null {
  return heading.startsWith(TITLE)
    ? { date_order: named(ORDERS, heading), decimal_mark: named(MARKS, heading) }
    : null;
}
