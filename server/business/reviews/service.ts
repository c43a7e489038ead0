import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { ReviewInput } from '../../../src/lib/domain/routes/reviews';
import type { PaymentReview } from '../../../src/lib/domain/types/cash';
import type { Payment } from '../../../src/lib/domain/types/ledger';
import type { Saved } from '../../plumbing/db/createOnce';
import type { Db } from '../../plumbing/db/database';
import type { PaymentReviewsTable } from '../../plumbing/db/tables/cash';
import { found, referenced, HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { lockLedger } from '../ledger/entries';
import {
  claimOf,
  isHeldInReview,
  isSamePayment,
  postPayment,
  storedPayment,
  termsOf,
} from '../payments/posting';
import { findPayment } from '../payments/queries';
import { loadReview } from './queries';

type Review = Selectable<PaymentReviewsTable>;

/** A payment that reached the ledger after all needs no decision. */
function alreadyAccepted(scope: Scope, payment: Payment, reason: string): PaymentReview {
  const { id, customer_id, amount, method, note, agent_id, collector_name, paid_at, created_at } =
    payment;
  const customer = scope.agentKey === null ? payment : undefined;
  return {
    id,
    state: 'accepted',
    customer_id,
    customer_name: customer?.customer_name ?? null,
    box_number: customer?.box_number ?? null,
    customer_balance: customer?.customer_balance ?? null,
    amount,
    method,
    note,
    reason,
    agent_id,
    collector_name,
    paid_at,
    created_at,
    decided_at: created_at,
    decision_reason: null,
  };
}

/** Never refuses: whatever was wrong with the payment, somebody is holding the money. */
export function handIn(
  { database, clock }: Services,
  scope: Scope,
  input: ReviewInput,
): Promise<Saved<PaymentReview>> {
  const { customer_id } = input;
  const reason = input.reason.trim();
  return database.write(async tx => {
    const now = clock();
    const claim = claimOf(scope, input, now);
    // Under this lock the same payment cannot be recorded and handed in at once.
    const ledger = await lockLedger(tx, scope, customer_id);
    const answer = async (key: number, isNew: boolean): Promise<Saved<PaymentReview>> => ({
      record: { ...(await loadReview(tx, scope, key)), id: claim.id },
      isNew,
    });

    const earlier = await tx
      .selectFrom('payment_reviews')
      .select('key')
      .where(where =>
        where.and({
          collector_key: scope.userKey,
          claimed_id: claim.id,
          customer_id,
          amount: claim.amount,
        }),
      )
      .executeTakeFirst();
    if (earlier) {
      return answer(earlier.key, false);
    }
    const stored = await storedPayment(tx, scope, claim.id);
    if (stored && isSamePayment(stored, claim, ledger)) {
      const payment = found(await findPayment(tx, scope, claim.id), 'payment');
      return { record: alreadyAccepted(scope, payment, reason), isNew: false };
    }
    const id = (await isHeldInReview(tx, scope, claim.id)) ? randomUUID() : claim.id;
    const { key } = await tx
      .insertInto('payment_reviews')
      .values({
        ...claim,
        id,
        claimed_id: claim.id,
        company_key: scope.companyKey,
        customer_id,
        reason,
        state: 'open',
        created_at: now,
      })
      .returning('key')
      .executeTakeFirstOrThrow();
    return answer(key, true);
  });
}

async function recordReviewed(tx: Db, scope: Scope, review: Review, now: string): Promise<void> {
  const { collector_key, amount, method, note, paid_at } = review;
  const ledger = referenced(await lockLedger(tx, scope, review.customer_id), 'customer');
  // If a different payment has the id, this money still needs a line of its own.
  const id = (await storedPayment(tx, scope, review.id)) ? randomUUID() : review.id;
  const { unpaid_run_key } = await termsOf(tx, ledger);
  await postPayment(tx, ledger, {
    id,
    collector_key,
    amount,
    method,
    note,
    paid_at,
    bill_run_key: unpaid_run_key,
    created_at: now,
  });
}

export function decideReview(
  { database, clock }: Services,
  scope: Scope,
  id: string,
  decision: { state: 'accepted' | 'rejected'; reason?: string },
): Promise<PaymentReview> {
  return database.write(async tx => {
    const now = clock();
    const row = await tx
      .selectFrom('payment_reviews')
      .selectAll()
      .where('company_key', '=', scope.companyKey)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const review = found(row, 'review');
    if (review.state === 'open') {
      if (decision.state === 'accepted') {
        await recordReviewed(tx, scope, review, now);
      }
      await tx
        .updateTable('payment_reviews')
        .set({
          state: decision.state,
          decided_at: now,
          decision_reason: decision.reason?.trim() ?? null,
        })
        .where('key', '=', review.key)
        .execute();
    } else if (review.state !== decision.state) {
      throw new HttpError('CONFLICT', `This payment was already ${review.state}.`);
    }
    return loadReview(tx, scope, review.key);
  });
}
