import { sql } from 'kysely';
import type { Period } from '../../../src/lib/domain/calendar';
import { toAmount } from '../../../src/lib/domain/money';
import type { Summary } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { countWhere, rowCount, sumOf } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { liveBills } from '../bills/queries';
import { IN_STATE } from '../ledger/billFigures';
import { balance, inScope, isOpen } from '../ledger/scoping';
import { paidIn } from '../ledger/timeSpans';

export async function summaryOf(db: Db, scope: Scope, period: Period): Promise<Summary> {
  const customers = await db
    .selectFrom('subscriptions as s')
    .select([
      countWhere(isOpen).as('total'),
      countWhere(sql`s.connected = 1`).as('connected'),
      sumOf(balance, sql`${balance} > 0`).as('pending'),
    ])
    .where(inScope(scope))
    .executeTakeFirstOrThrow();
  const bills = await liveBills(db, scope, { period })
    .select([
      rowCount.as('count'),
      sumOf(sql`b.amount`).as('billed'),
      countWhere(IN_STATE.paid).as('paid'),
      countWhere(IN_STATE.pending).as('pending'),
    ])
    .executeTakeFirstOrThrow();
  const payments = await db
    .selectFrom('payments as p')
    .select([rowCount.as('count'), sumOf(sql`p.amount`).as('collected')])
    .where('p.company_key', '=', scope.companyKey)
    .$if(scope.agentKey !== null, own => own.where('p.collector_key', '=', scope.userKey))
    .where(paidIn(scope, period))
    .where('p.voided', '=', 0)
    .executeTakeFirstOrThrow();
  const { total, connected } = customers;
  return {
    customers: { total, connected, disconnected: total - connected },
    billed: toAmount(bills.billed),
    collected: toAmount(payments.collected),
    payment_count: payments.count,
    pending: toAmount(customers.pending),
    bills: {
      pending: bills.pending,
      partial: bills.count - bills.pending - bills.paid,
      paid: bills.paid,
    },
  };
}
