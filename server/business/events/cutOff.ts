import { sql, type RawBuilder, type SqlBool } from 'kysely';
import {
  addDays,
  firstDayOf,
  lastDayOf,
  spanOfDays,
  type Period,
} from '../../../src/lib/domain/calendar';
import type { Scope } from '../../plumbing/scope';

/**
 * Whether the customer of `subscriptions as s` was cut off for the whole month, and has been
 * connected since. The day of a disconnection counts as without service, and that of a connection as with.
 */
export function wasCutOff(
  scope: Pick<Scope, 'companyKey' | 'timeZone'>,
  period: Period,
): RawBuilder<SqlBool> {
  const { from, until } = spanOfDays(
    scope.timeZone,
    addDays(firstDayOf(period), 1),
    lastDayOf(period),
  );
  // Their first change of status after the month's first day is a connection after its last.
  return sql`(s.customer_key in (
    select e.customer_key from customer_events as e
    where e.company_key = ${scope.companyKey} and e.field = 'status' and e.from_value = 'disconnected'
      and e.created_at >= ${until}
      and not exists (
        select 1 from customer_events as earlier
        where earlier.customer_key = e.customer_key and earlier.field = 'status'
          and earlier.created_at >= ${from} and earlier.key < e.key
      )
  ))`;
}
