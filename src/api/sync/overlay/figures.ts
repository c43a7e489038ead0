import { dayIn, periodOf, type Day, type Period } from '../../../lib/domain/calendar';
import {
  positivePart,
  shiftAmount,
  subtract,
  sum,
  toAmount,
  toMoney,
  ZERO,
  type Money,
} from '../../../lib/domain/money';
import type { Collection } from '../../../lib/domain/types/cash';
import type { Summary } from '../../../lib/domain/types/ledger';
import type { Book } from '../book';
import type { Change } from '../changes';
import { balanceEffect, cashEffect, type CashEffect } from '../effects';

export interface DayCollections {
  date: Day;
  rows: Collection[];
}

export interface Viewer {
  agentId: string | null;
  timeZone: string;
}

function cashEffects(
  changes: readonly Change[],
  { agentId, timeZone }: Viewer,
): (CashEffect & { day: Day })[] {
  return changes
    .flatMap(({ write }) => cashEffect(write, agentId) ?? [])
    .map(effect => ({ ...effect, day: dayIn(timeZone, effect.paidAt) }));
}

function countOf(effects: readonly CashEffect[]): number {
  return effects.reduce((total, { count }) => total + count, 0);
}

function amountOf(effects: readonly CashEffect[]): Money {
  return sum(effects.map(({ amount }) => amount));
}

/** A phone that holds every customer counts them itself, so that the figures agree with its lists. */
function owed(
  summary: Summary,
  changes: readonly Change[],
  book: Book,
): Pick<Summary, 'customers' | 'pending'> {
  if (book.whole) {
    const { total, connected, pending } = book.tally;
    return {
      customers: { total, connected, disconnected: total - connected },
      pending: toAmount(pending),
    };
  }
  const effects = changes.flatMap(({ write }) => balanceEffect(write) ?? []);
  const moved = [...new Set(effects.map(({ customerId }) => customerId))].map(id => {
    const now = toMoney(book.find(id)?.balance ?? ZERO);
    const before = subtract(
      now,
      sum(effects.filter(({ customerId }) => customerId === id).map(({ by }) => by)),
    );
    return subtract(positivePart(now), positivePart(before));
  });
  return { customers: summary.customers, pending: shiftAmount(summary.pending, sum(moved)) };
}

export function withSummaryChanges(
  summary: Summary,
  changes: readonly Change[],
  view: Viewer & { period: Period; book: Book },
): Summary {
  const effects = cashEffects(changes, view).filter(({ day }) => periodOf(day) === view.period);
  return {
    ...summary,
    ...owed(summary, changes, view.book),
    collected: shiftAmount(summary.collected, amountOf(effects)),
    payment_count: summary.payment_count + countOf(effects),
  };
}

export function withCollectionChanges(
  { date, rows }: DayCollections,
  changes: readonly Change[],
  view: Viewer & { today: Day },
): Collection[] {
  const effects = cashEffects(changes, view);
  return rows.map(read => {
    // Rows read on an earlier day still give the cash held.
    const row =
      date === view.today
        ? read
        : { ...read, count: 0, cash: '0.00', transfer: '0.00', other: '0.00' };
    const own = effects.filter(({ agentId }) => agentId === row.agent_id);
    const today = own.filter(({ day }) => day === view.today);
    const taken = (method: CashEffect['method'], among = today): Money =>
      amountOf(among.filter(effect => effect.method === method));
    return {
      ...row,
      count: row.count + countOf(today),
      cash: shiftAmount(row.cash, taken('cash')),
      transfer: shiftAmount(row.transfer, taken('transfer')),
      other: shiftAmount(row.other, taken('other')),
      cash_held: row.agent_id ? shiftAmount(row.cash_held, taken('cash', own)) : row.cash_held,
    };
  });
}
