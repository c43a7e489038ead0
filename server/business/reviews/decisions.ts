import { randomUUID } from 'node:crypto';
import { sql, type Selectable, type SqlBool } from 'kysely';
import { RECOVERED, type PaymentReview } from '../../../src/lib/domain/types/cash';
import type { Db } from '../../plumbing/db/database';
import type { PaymentReviewsTable } from '../../plumbing/db/tables/cash';
import { found, HttpError, referenced } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { lockLedger } from '../ledger/entries';
import { postPayment, storedPayment, termsOf } from '../payments/posting';
import { loadReview, twinKey } from './queries';

type Review = Selectable<PaymentReviewsTable>;

async function recordReviewed(tx: Db, scope: Scope, review: Review, now: string): Promise<void> {
  const { collector_key, amount, method, note, paid_at, claimed_paid_at, recorded_by_name } =
    review;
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
    claimed_paid_at,
    recorded_by_name,
    bill_run_key: unpaid_run_key,
    created_at: now,
  });
}

export function decideReview(
  { database, clock }: Services,
  scope: Scope,
  id: string,
  decision: { state: 'accepted' | 'rejected'; reason?: string; customer_id?: string },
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
        await recordReviewed(
          tx,
          scope,
          { ...review, customer_id: decision.customer_id ?? review.customer_id },
          now,
        );
      }
      await tx
        .updateTable('payment_reviews')
        .set({
          state: decision.state,
          decided_at: now,
          assigned_customer_id: decision.customer_id ?? null,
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

/** Accepts the recovered payments whose customer is there and that have no twin, oldest first. */
export async function acceptRecovered(
  services: Services,
  scope: Scope,
): Promise<{ accepted: number }> {
  const reviews = await services.database.read
    .selectFrom('payment_reviews as v')
    .innerJoin('customers as c', join =>
      join.onRef('c.company_key', '=', 'v.company_key').onRef('c.id', '=', 'v.customer_id'),
    )
    .select('v.id')
    .where(where =>
      where.and({ 'v.company_key': scope.companyKey, 'v.state': 'open', 'v.reason': RECOVERED }),
    )
    .where(sql<SqlBool>`${twinKey} is null`)
    .orderBy('v.paid_at')
    .execute();
  // One transaction each, so that no payment at a door waits for them all.
  for (const { id } of reviews) {
    await decideReview(services, scope, id, { state: 'accepted' });
  }
  return { accepted: reviews.length };
}
