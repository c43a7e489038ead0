// The steps that a payment and an accepted review share.
import { randomUUID } from 'node:crypto';
import { sql, type Insertable, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Instant } from '../../../src/lib/domain/calendar';
import { SIDE_OF } from '../../../src/lib/domain/ledger';
import { toMoney, type Money } from '../../../src/lib/domain/money';
import type { PaymentInput } from '../../../src/lib/domain/routes/payments';
import { searchText } from '../../../src/lib/domain/searchRule';
import type { Db } from '../../plumbing/db/database';
import { prepared } from '../../plumbing/db/prepared';
import type { Flag } from '../../plumbing/db/tables/common';
import type { PaymentsTable } from '../../plumbing/db/tables/ledger';
import type { Scope } from '../../plumbing/scope';
import { IN_STATE } from '../ledger/billFigures';
import { shiftCashHeld } from '../ledger/cashHeld';
import { lockLedger, postEntry, type Ledger } from '../ledger/entries';
import { price } from '../ledger/scoping';
import { optionalText } from '../records/storedText';
import { PAYMENT_NAMES, type PaymentNames } from './queries';

/** Money that a collector says they took. */
export type Claim = Pick<
  Selectable<PaymentsTable>,
  | 'id'
  | 'collector_key'
  | 'amount'
  | 'method'
  | 'note'
  | 'paid_at'
  | 'claimed_paid_at'
  | 'recorded_by_name'
>;

type Identity = Pick<Selectable<PaymentsTable>, 'customer_key' | 'amount' | 'collector_key'>;

interface Terms extends PaymentNames {
  monthly_price: Money;
  advance_months: number;
  /** The run of the newest live bill, if that is unpaid. */
  unpaid_run_key: number | null;
  /** Whether a payment or a review has the id that was given. */
  is_id_taken: Flag;
}

interface CompanyId {
  companyKey: number;
  id: string;
}

/** Clocks go wrong, so a time that cannot be true becomes now. It is kept, since the server's may be the wrong one. */
function timeAtDoor(
  scope: Scope,
  claimed: Instant | undefined,
  now: Instant,
): Pick<Claim, 'paid_at' | 'claimed_paid_at'> {
  const time = new Date(claimed ?? now).toISOString();
  const isImpossible = time > now || (scope.agentKey !== null && time < scope.userSince);
  return isImpossible
    ? { paid_at: now, claimed_paid_at: time }
    : { paid_at: time, claimed_paid_at: null };
}

/** The agent whom the administrator names as having taken the money, archived or not. */
export async function namedCollector(
  db: Db,
  scope: Scope,
  { agent_id }: PaymentInput,
): Promise<{ key: number; archived: Flag } | undefined> {
  if (!agent_id || scope.agentKey !== null) {
    return undefined;
  }
  return db
    .selectFrom('agents')
    .select(['key', 'archived'])
    .where(where => where.and({ company_key: scope.companyKey, id: agent_id }))
    .executeTakeFirst();
}

export function claimOf(
  scope: Scope,
  input: PaymentInput,
  now: Instant,
  collector?: { key: number },
): Claim {
  return {
    id: input.id ?? randomUUID(),
    collector_key: collector?.key ?? scope.userKey,
    recorded_by_name: collector ? scope.userName : null,
    amount: toMoney(input.amount),
    method: input.method,
    note: optionalText(input.note),
    ...timeAtDoor(scope, input.paid_at, now),
  };
}

const paymentWithId = prepared((db, { companyKey, id }: CompanyId) =>
  db
    .selectFrom('payments')
    .select(['customer_key', 'amount', 'collector_key'])
    .where('company_key', '=', companyKey)
    .where('id', '=', id),
);

export async function storedPayment(
  db: Db,
  { companyKey }: Scope,
  id: string,
): Promise<Identity | undefined> {
  return (await paymentWithId(db, { companyKey, id }))[0];
}

export function isSamePayment(stored: Identity, claim: Claim, ledger: Ledger | undefined): boolean {
  return (
    stored.customer_key === ledger?.customer_key &&
    stored.amount === claim.amount &&
    stored.collector_key === claim.collector_key
  );
}

const reviewWithId = prepared((db, { companyKey, id }: CompanyId) =>
  db
    .selectFrom('payment_reviews')
    .select('key')
    .where('company_key', '=', companyKey)
    .where('id', '=', id),
);

export async function isHeldInReview(db: Db, { companyKey }: Scope, id: string): Promise<boolean> {
  return (await reviewWithId(db, { companyKey, id })).length > 0;
}

const termsOf = prepared(
  (
    db,
    {
      companyKey,
      customerId,
      collectorKey,
      id,
    }: CompanyId & { customerId: string; collectorKey: number },
  ) => {
    const hasId = (table: 'payments' | 'payment_reviews'): RawBuilder<SqlBool> =>
      sql`exists (select 1 from ${sql.table(table)} where company_key = ${companyKey} and id = ${id})`;
    return db
      .selectFrom('customers as c')
      .innerJoin('subscriptions as s', join =>
        join.onRef('s.company_key', '=', 'c.company_key').onRef('s.customer_key', '=', 'c.key'),
      )
      .innerJoin('companies as o', 'o.key', 's.company_key')
      .innerJoin('users as u', join => join.on('u.key', '=', collectorKey))
      .leftJoin('agents as a', 'a.key', 'u.key')
      .leftJoin('bills as b', join =>
        join
          .onRef('b.run_key', '=', 's.last_run_key')
          .onRef('b.customer_key', '=', 's.customer_key')
          .on(sql<boolean>`not ${IN_STATE.paid}`),
      )
      .leftJoin('bill_runs as r', 'r.key', 'b.run_key')
      .select(PAYMENT_NAMES)
      .select([price.as('monthly_price'), 'o.advance_months', 'b.run_key as unpaid_run_key'])
      .select(
        sql<Flag>`case when ${hasId('payments')} or ${hasId('payment_reviews')} then 1 else 0 end`.as(
          'is_id_taken',
        ),
      )
      .where('c.company_key', '=', companyKey)
      .where('c.id', '=', customerId);
  },
);

/** Takes the customer's lock, and reads all that a new payment needs to know, in one round trip. */
export async function lockForPayment(
  tx: Db,
  scope: Scope,
  customerId: string,
  { id, collector_key }: Pick<Claim, 'id' | 'collector_key'>,
): Promise<{ ledger: Ledger; terms: Terms } | undefined> {
  // Two statements, in this order: one that waits for a lock reads other rows as they were before.
  const [ledger, [terms]] = await Promise.all([
    lockLedger(tx, scope, customerId),
    termsOf(tx, { companyKey: scope.companyKey, customerId, collectorKey: collector_key, id }),
  ]);
  return ledger && terms && { ledger, terms };
}

const insertPayment = prepared(
  (db, row: Insertable<PaymentsTable>) => db.insertInto('payments').values(row),
  'ahead',
);

/** Records a payment with no further check. The caller holds the customer's lock. */
export async function postPayment(
  tx: Db,
  ledger: Ledger,
  payment: Claim & Pick<PaymentsTable, 'bill_run_key' | 'created_at'>,
): Promise<void> {
  const { company_key, customer_key, last_paid_at } = ledger;
  const { amount, note, paid_at } = payment;
  const paid = {
    ...ledger,
    payment_count: ledger.payment_count + 1,
    last_paid_at: last_paid_at && last_paid_at > paid_at ? last_paid_at : paid_at,
  };
  const seq = await postEntry(tx, paid, { side: SIDE_OF.payment, amount });
  await insertPayment(tx, {
    company_key,
    customer_key,
    seq,
    search_note: note ? searchText({ name: note }) : null,
    ...payment,
  });
  if (payment.method === 'cash') {
    await shiftCashHeld(tx, { collectorKey: payment.collector_key, by: amount });
  }
}
