import { randomUUID } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import type { Instant } from '../../src/lib/domain/calendar';
import { paymentLimit } from '../../src/lib/domain/ledger';
import { negate, toAmount, toMoney, type Money } from '../../src/lib/domain/money';
import type { PaymentInput } from '../../src/lib/domain/schemas';
import type { Payment } from '../../src/lib/domain/types/ledger';
import { IN_STATE } from '../bills/figures';
import { shiftCashHeld } from '../cash/cashHeld';
import type { Db } from '../db/database';
import { optionalText, type Saved } from '../db/records';
import type { PaymentsTable } from '../db/tables';
import {
  balanceOf,
  lockLedger,
  postEntry,
  reverseEntry,
  updateLedger,
  voidingBy,
  type Ledger,
} from '../ledger/entries';
import { found, referenced, Refusal } from '../refusal';
import type { Scope } from '../scope';
import type { Services } from '../services';
import { findPayment } from './queries';

/** Money that a collector says they took. */
export type Claim = Pick<
  Selectable<PaymentsTable>,
  'id' | 'collector_key' | 'amount' | 'method' | 'note' | 'paid_at'
>;

type StoredPayment = Selectable<PaymentsTable>;

/** Phone clocks go wrong, so a time that cannot be true becomes now. */
function timeAtDoor(scope: Scope, claimed: Instant | undefined, now: Instant): Instant {
  const time = new Date(claimed ?? now).toISOString();
  return time > now || (scope.agentKey !== null && time < scope.userSince) ? now : time;
}

export function claimOf(scope: Scope, input: PaymentInput, now: Instant): Claim {
  return {
    id: input.id ?? randomUUID(),
    collector_key: scope.userKey,
    amount: toMoney(input.amount),
    method: input.method,
    note: optionalText(input.note),
    paid_at: timeAtDoor(scope, input.paid_at, now),
  };
}

export function storedPayment(
  db: Db,
  scope: Scope,
  id: string,
): Promise<StoredPayment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function isSamePayment(
  stored: StoredPayment,
  claim: Claim,
  ledger: Ledger | undefined,
): boolean {
  return (
    stored.customer_key === ledger?.customer_key &&
    stored.amount === claim.amount &&
    stored.collector_key === claim.collector_key
  );
}

/** The package's price, and the run of the newest live bill if that is unpaid. */
export function termsOf(
  tx: Db,
  ledger: Ledger,
): Promise<{ monthly_price: Money; unpaid_run_key: number | null }> {
  return tx
    .selectFrom('subscriptions as s')
    .innerJoin('packages', 'packages.key', 's.package_key')
    .leftJoin('bills as b', join =>
      join
        .onRef('b.run_key', '=', 's.last_run_key')
        .onRef('b.customer_key', '=', 's.customer_key')
        .on(sql<boolean>`not ${IN_STATE.paid}`),
    )
    .select(['packages.monthly_price', 'b.run_key as unpaid_run_key'])
    .where('s.company_key', '=', ledger.company_key)
    .where('s.customer_key', '=', ledger.customer_key)
    .executeTakeFirstOrThrow();
}

/** Records a payment with no further check. The caller holds the customer's lock. */
export async function postPayment(
  tx: Db,
  ledger: Ledger,
  payment: Claim & Pick<StoredPayment, 'bill_run_key' | 'created_at'>,
): Promise<void> {
  const { company_key, customer_key, payment_count, last_paid_at } = ledger;
  const seq = await postEntry(
    tx,
    ledger,
    { side: 'credits', amount: payment.amount },
    {
      payment_count: payment_count + 1,
      last_paid_at: last_paid_at && last_paid_at > payment.paid_at ? last_paid_at : payment.paid_at,
    },
  );
  await tx
    .insertInto('payments')
    .values({ ...payment, company_key, customer_key, seq })
    .execute();
  if (payment.method === 'cash') {
    await shiftCashHeld(tx, payment.collector_key, payment.amount);
  }
}

export async function isHeldInReview(tx: Db, scope: Scope, id: string): Promise<boolean> {
  const review = await tx
    .selectFrom('payment_reviews')
    .select('key')
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .executeTakeFirst();
  return review !== undefined;
}

export function recordPayment(
  { database, clock }: Services,
  scope: Scope,
  input: PaymentInput,
): Promise<Saved<Payment>> {
  return database.write(async tx => {
    const now = clock();
    const claim = claimOf(scope, input, now);
    const answer = async (isNew: boolean): Promise<Saved<Payment>> => ({
      record: found(await findPayment(tx, scope, claim.id), 'payment'),
      isNew,
    });
    const locked = await lockLedger(tx, scope, input.customer_id);

    const stored = await storedPayment(tx, scope, claim.id);
    if (stored) {
      if (!isSamePayment(stored, claim, locked)) {
        throw new Refusal('ID_REUSED', 'Another payment has this id.');
      }
      return answer(false);
    }
    if (await isHeldInReview(tx, scope, claim.id)) {
      throw new Refusal('CONFLICT', "This payment was handed in for the administrator's decision.");
    }
    const ledger = referenced(locked, 'customer');
    if (scope.agentKey !== null && ledger.agent_key !== scope.agentKey) {
      throw new Refusal('CONFLICT', 'This customer belongs to another agent.');
    }
    const terms = await termsOf(tx, ledger);
    const limit = paymentLimit(balanceOf(ledger), terms.monthly_price);
    if (claim.amount > limit) {
      throw new Refusal(
        'OVER_LIMIT',
        `The most this customer can pay now is ${toAmount(limit)}.`,
        'amount',
      );
    }
    await postPayment(tx, ledger, {
      ...claim,
      bill_run_key: terms.unpaid_run_key,
      created_at: now,
    });
    return answer(true);
  });
}

export function voidPayment(
  { database, clock }: Services,
  scope: Scope,
  id: string,
  reason?: string | null,
): Promise<Payment> {
  return database.write(async tx => {
    const payment = found(await storedPayment(tx, scope, id), 'payment');
    const ledger = found(await lockLedger(tx, scope, payment.customer_key), 'customer');
    const voided = await tx
      .updateTable('payments')
      .set(voidingBy(scope, clock(), reason))
      .where('key', '=', payment.key)
      .where('voided', '=', 0)
      .returning('key')
      .executeTakeFirst();
    if (voided) {
      await reverseEntry(tx, ledger, { side: 'credits', amount: payment.amount, seq: payment.seq });
      const latest = await tx
        .selectFrom('payments')
        .select(sql<Instant | null>`max(paid_at)`.as('last_paid_at'))
        .where('customer_key', '=', payment.customer_key)
        .where('voided', '=', 0)
        .executeTakeFirstOrThrow();
      await updateLedger(tx, ledger, latest);
      if (payment.method === 'cash') {
        await shiftCashHeld(tx, payment.collector_key, negate(payment.amount));
      }
    }
    return found(await findPayment(tx, scope, id), 'payment');
  });
}
