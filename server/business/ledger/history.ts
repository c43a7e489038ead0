import { billStanding, receiptNumber, signed } from '../../../src/lib/domain/ledger';
import { add, toAmount, toMoney, ZERO, type Money } from '../../../src/lib/domain/money';
import type { Page } from '../../../src/lib/domain/types/http';
import type { HistoryEntry } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { limitOf, readCursor, writeCursor, type PageRequest } from '../../plumbing/db/paging';
import { found } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { billId, creditsSince, totalDue } from './billFigures';
import { chosen } from './scoping';

const VOIDING = ['voided', 'voided_at', 'voided_by_name', 'void_reason'] as const;

type Unplaced<Entry> = Entry extends unknown ? Omit<Entry, 'seq' | 'running_balance'> : never;

interface Line {
  seq: number;
  entry: Unplaced<HistoryEntry>;
}

async function billLines(db: Db, scope: Scope, customerKey: number): Promise<Line[]> {
  const rows = await db
    .selectFrom('bill_runs as r')
    .innerJoin('bills as b', 'b.run_key', 'r.key')
    .innerJoin('subscriptions as s', join =>
      join
        .onRef('s.company_key', '=', 'r.company_key')
        .onRef('s.customer_key', '=', 'b.customer_key'),
    )
    .select([
      'r.id',
      'r.period',
      'r.created_at',
      'r.created_by_name',
      'r.cancelled_at',
      'r.cancelled_by_name',
      'r.cancel_reason',
    ])
    .select([
      'b.seq',
      'b.amount',
      'b.cancelled',
      totalDue.as('total_due'),
      creditsSince.as('since'),
    ])
    .where('r.company_key', '=', scope.companyKey)
    .where('b.customer_key', '=', customerKey)
    .execute();
  return rows.map(row => ({
    seq: row.seq,
    entry: {
      id: billId(row.id, customerKey),
      kind: 'bill',
      amount: toAmount(row.amount),
      period: row.period,
      state: row.cancelled ? null : billStanding(row.total_due, row.since).state,
      recorded_by_name: row.created_by_name,
      created_at: row.created_at,
      voided: row.cancelled === 1,
      voided_at: row.cancelled ? row.cancelled_at : null,
      voided_by_name: row.cancelled ? row.cancelled_by_name : null,
      void_reason: row.cancelled ? row.cancel_reason : null,
    },
  }));
}

async function paymentLines(db: Db, customerKey: number): Promise<Line[]> {
  const rows = await db
    .selectFrom('payments as p')
    .innerJoin('users as u', 'u.key', 'p.collector_key')
    .leftJoin('agents as a', 'a.key', 'p.collector_key')
    .select([
      'p.id',
      'a.id as agent_id',
      'seq',
      'amount',
      'method',
      'note',
      'paid_at',
      'p.created_at',
      'u.name as recorded_by_name',
      ...VOIDING,
    ])
    .where('customer_key', '=', customerKey)
    .execute();
  return rows.map(({ seq, amount, voided, ...shown }) => ({
    seq,
    entry: {
      ...shown,
      kind: 'payment',
      amount: toAmount(amount),
      voided: voided === 1,
      receipt_number: receiptNumber(shown.id),
    },
  }));
}

async function adjustmentLines(db: Db, customerKey: number): Promise<Line[]> {
  const rows = await db
    .selectFrom('adjustments')
    .select(['id', 'seq', 'kind', 'amount', 'reason', 'created_at', 'recorded_by_name', ...VOIDING])
    .where('customer_key', '=', customerKey)
    .execute();
  return rows.map(({ seq, amount, voided, ...shown }) => ({
    seq,
    entry: { ...shown, amount: toAmount(amount), voided: voided === 1 },
  }));
}

async function openingLine(
  db: Db,
  customer: { key: number; id: string; old_balance: Money; created_at: string },
): Promise<Line> {
  const { id, old_balance, created_at } = customer;
  const rows = await db
    .selectFrom('opening_edits')
    .select(['from_amount', 'to_amount', 'edited_by_name', 'edited_at'])
    .where('customer_key', '=', customer.key)
    .orderBy('key')
    .execute();
  const edits = rows.map(({ from_amount, to_amount, ...by }) => ({
    from: toAmount(from_amount),
    to: toAmount(to_amount),
    ...by,
  }));
  return {
    seq: 0,
    entry: { id, kind: 'opening', amount: toAmount(old_balance), voided: false, created_at, edits },
  };
}

/** Adds the lines up afresh instead of trusting the running totals, so History is their check. */
export async function historyPage(
  db: Db,
  scope: Scope,
  id: string,
  request: PageRequest,
): Promise<Page<HistoryEntry>> {
  const before = request.cursor ? Number(readCursor(request.cursor, ['number'])[0]) : Infinity;
  const row = await db
    .selectFrom('subscriptions as s')
    .innerJoin('customers as c', 'c.key', 's.customer_key')
    .select(['c.key', 'c.id', 'c.created_at', 's.old_balance'])
    .where(chosen(scope, { customer_id: id }))
    .executeTakeFirst();
  const customer = found(row, 'customer');
  const lines = [
    await openingLine(db, customer),
    ...(await billLines(db, scope, customer.key)),
    ...(await paymentLines(db, customer.key)),
    ...(await adjustmentLines(db, customer.key)),
  ].sort((left, right) => left.seq - right.seq);

  let running = ZERO;
  const earlier = lines
    .filter(line => line.seq < before)
    .map(({ seq, entry }) => {
      running = entry.voided ? running : add(running, signed(entry.kind, toMoney(entry.amount)));
      return { seq, entry: { ...entry, seq, running_balance: toAmount(running) } };
    });
  const page = earlier.slice(-limitOf(request));
  const [oldest] = page;
  return {
    items: page.map(line => line.entry).reverse(),
    total: lines.length,
    next_cursor: oldest && page.length < earlier.length ? writeCursor([oldest.seq]) : null,
  };
}
