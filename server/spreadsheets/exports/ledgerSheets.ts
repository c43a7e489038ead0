import { sql, type InferResult, type RawBuilder, type SqlBool } from 'kysely';
import { periodOf, type Instant } from '../../../src/lib/domain/calendar';
import { receiptNumber } from '../../../src/lib/domain/ledger';
import type { Money } from '../../../src/lib/domain/money';
import type { AdjustmentKind, PaymentMethod, Voiding } from '../../../src/lib/domain/types/ledger';
import type { Run } from '../../business/bills/steps';
import { rowCount } from '../../plumbing/db/expressions';
import type { Flag } from '../../plumbing/db/tables/common';
import { dateColumn, moneyColumn, textColumn } from '../workbooks/columns';
import { SHEET_NAMES } from '../workbooks/sheetNames';
import { requireRoom, type Value, type WorkbookWriter } from '../workbooks/writer';
import type { CustomerLabels } from './customerSheet';
import { eachRow, PAGE, type Extract } from './extract';
import type { MonthlyTotals } from './summarySheet';

export interface Books extends Extract {
  workbook: WorkbookWriter;
  customers: CustomerLabels;
  totals: MonthlyTotals;
}

interface Entry extends Voiding {
  amount: Money;
  voided: Flag;
}

const METHODS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  transfer: 'Bank transfer',
  other: 'Other',
};
const KINDS: Record<AdjustmentKind, string> = { charge: 'Charge', discount: 'Discount' };
const ENTRY = ['amount', 'voided', 'voided_at', 'voided_by_name', 'void_reason'] as const;
const CUSTOMER_COLUMNS = [textColumn('Customer', 28), textColumn('Box number'), textColumn('Area')];
const AMOUNT_COLUMNS = [
  moneyColumn('Amount'),
  textColumn('Voided', 12),
  moneyColumn('Voided amount'),
  dateColumn('Voided on'),
  textColumn('Voided by'),
  textColumn('Void reason', 36),
];

/** A voided amount stands in a column of its own, so that a sum of "Amount" is right. */
function amountCells({ shown }: Extract, entry: Entry, mark = 'Voided'): Value[] {
  const amount = { money: entry.amount };
  const when = entry.voided_at && shown(entry.voided_at);
  return entry.voided
    ? [null, mark, amount, when, entry.voided_by_name, entry.void_reason]
    : [amount];
}

function customerCells({ customers }: Books, key: number): Value[] {
  return customers.get(key) ?? [null, null, null];
}

function inRange({ scope, start, end }: Extract, table: string, time: string): RawBuilder<SqlBool> {
  const at = sql.ref<Instant>(`${table}.${time}`);
  return sql`${sql.ref(`${table}.company_key`)} = ${scope.companyKey} and ${at} >= ${start.at} and ${at} < ${end.at}`;
}

function runsInRange({ db, scope, start, end }: Extract): Promise<Run[]> {
  return db
    .selectFrom('bill_runs')
    .selectAll()
    .where('company_key', '=', scope.companyKey)
    .where('period', '>=', start.period)
    .where('period', '<', end.period)
    .orderBy('period')
    .orderBy('key')
    .execute();
}

/** Refuses a range that is too long before any of it is written. */
export async function requireRoomForLedger(extract: Extract): Promise<void> {
  const payments = await extract.db
    .selectFrom('payments as p')
    .select(rowCount.as('count'))
    .where(inRange(extract, 'p', 'paid_at'))
    .executeTakeFirstOrThrow();
  requireRoom(payments.count);
  requireRoom((await runsInRange(extract)).reduce((count, run) => count + run.bill_count, 0));
}

export async function writeBills(books: Books): Promise<void> {
  const sheet = books.workbook.sheet(SHEET_NAMES.bills, [
    textColumn('Month', 10),
    dateColumn('Billed on'),
    ...CUSTOMER_COLUMNS,
    ...AMOUNT_COLUMNS,
  ]);
  for (const run of await runsInRange(books)) {
    const billedOn = books.shown(run.created_at);
    const voiding = {
      voided_at: run.cancelled_at,
      voided_by_name: run.cancelled_by_name,
      void_reason: run.cancel_reason,
    };
    const bills = books.db
      .selectFrom('bills')
      .select(['customer_key', 'amount', 'cancelled'])
      .where('run_key', '=', run.key)
      .orderBy('customer_key')
      .limit(PAGE);
    await eachRow<InferResult<typeof bills>[number]>(
      last => bills.where('customer_key', '>', last?.customer_key ?? 0).execute(),
      ({ customer_key, amount, cancelled }) => {
        if (!cancelled) {
          books.totals.add(run.period, 'billed', amount);
        }
        sheet.addRow([
          run.period,
          billedOn,
          ...customerCells(books, customer_key),
          ...amountCells(books, { amount, voided: cancelled, ...voiding }, 'Cancelled'),
        ]);
      },
    );
  }
  sheet.end();
}

export async function writePayments(books: Books): Promise<void> {
  const sheet = books.workbook.sheet(SHEET_NAMES.payments, [
    dateColumn('Paid on'),
    textColumn('Receipt', 14),
    ...CUSTOMER_COLUMNS,
    textColumn('Collected by'),
    textColumn('Method', 14),
    textColumn('Note'),
    ...AMOUNT_COLUMNS,
  ]);
  const payments = books.db
    .selectFrom('payments as p')
    .innerJoin('users as u', 'u.key', 'p.collector_key')
    .select([
      'p.key',
      'p.id',
      'paid_at',
      'customer_key',
      'u.name as collector',
      'method',
      'note',
      ...ENTRY,
    ])
    .where('p.company_key', '=', books.scope.companyKey)
    .where('paid_at', '<', books.end.at)
    .orderBy('paid_at')
    .orderBy('p.key')
    .limit(PAGE);
  await eachRow<InferResult<typeof payments>[number]>(
    last =>
      payments
        .where(
          sql<SqlBool>`(p.paid_at, p.key) > (${last?.paid_at ?? books.start.at}, ${last?.key ?? 0})`,
        )
        .execute(),
    payment => {
      const paidOn = books.shown(payment.paid_at);
      if (!payment.voided) {
        books.totals.add(periodOf(paidOn.day), payment.method, payment.amount);
      }
      sheet.addRow([
        paidOn,
        receiptNumber(payment.id),
        ...customerCells(books, payment.customer_key),
        payment.collector,
        METHODS[payment.method],
        payment.note,
        ...amountCells(books, payment),
      ]);
    },
  );
  sheet.end();
}

export async function writeAdjustments(books: Books): Promise<void> {
  const sheet = books.workbook.sheet(SHEET_NAMES.adjustments, [
    dateColumn('Recorded on'),
    ...CUSTOMER_COLUMNS,
    textColumn('Kind', 12),
    textColumn('Reason', 36),
    textColumn('Recorded by'),
    ...AMOUNT_COLUMNS,
  ]);
  const adjustments = books.db
    .selectFrom('adjustments as j')
    .select(['key', 'created_at', 'customer_key', 'kind', 'reason', 'recorded_by_name', ...ENTRY])
    .where(inRange(books, 'j', 'created_at'))
    .orderBy('key')
    .limit(PAGE);
  await eachRow<InferResult<typeof adjustments>[number]>(
    last => adjustments.where('key', '>', last?.key ?? 0).execute(),
    adjustment => {
      const { kind, reason, recorded_by_name } = adjustment;
      const recordedOn = books.shown(adjustment.created_at);
      if (!adjustment.voided) {
        books.totals.add(periodOf(recordedOn.day), kind, adjustment.amount);
      }
      sheet.addRow([
        recordedOn,
        ...customerCells(books, adjustment.customer_key),
        KINDS[kind],
        reason,
        recorded_by_name,
        ...amountCells(books, adjustment),
      ]);
    },
  );
  sheet.end();
}

export async function writeHandovers(books: Books): Promise<void> {
  const sheet = books.workbook.sheet(SHEET_NAMES.handovers, [
    dateColumn('Handed over on'),
    textColumn('Agent'),
    textColumn('Received by'),
    textColumn('Note', 36),
    moneyColumn('Cash held before'),
    ...AMOUNT_COLUMNS,
  ]);
  const handovers = books.db
    .selectFrom('handovers as h')
    .innerJoin('users as u', 'u.key', 'h.agent_key')
    .select([
      'h.key',
      'h.created_at',
      'u.name as agent',
      'received_by_name',
      'note',
      'expected',
      ...ENTRY,
    ])
    .where(inRange(books, 'h', 'created_at'))
    .orderBy('h.key')
    .limit(PAGE);
  await eachRow<InferResult<typeof handovers>[number]>(
    last => handovers.where('h.key', '>', last?.key ?? 0).execute(),
    handover => {
      const { created_at, agent, received_by_name, note, expected } = handover;
      sheet.addRow([
        books.shown(created_at),
        agent,
        received_by_name,
        note,
        { money: expected },
        ...amountCells(books, handover),
      ]);
    },
  );
  sheet.end();
}
