// Conditions on `payments as p`, by the company's own calendar.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import {
  firstDayOf,
  lastDayOf,
  spanOfDays,
  type Day,
  type Period,
} from '../../../src/lib/domain/calendar';
import type { Scope } from '../../plumbing/scope';

export function paidOn(scope: Scope, first: Day, last = first): RawBuilder<SqlBool> {
  const { from, until } = spanOfDays(scope.timeZone, first, last);
  return sql`p.paid_at >= ${from} and p.paid_at < ${until}`;
}

export function paidIn(scope: Scope, period: Period): RawBuilder<SqlBool> {
  return paidOn(scope, firstDayOf(period), lastDayOf(period));
}
