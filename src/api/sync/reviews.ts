// A payment that the server refused, or has lost, goes to the administrator.
import { MAX_PAGE, MAX_TEXT } from '../../lib/domain/limits';
import type { Client } from '../client';
import { failureOf, type Failure } from '../failure';
import { batches } from './disk';
import type { OutboxEntry } from './entry';
import type { Outbox } from './outbox';
import { isPayment } from './writes';

function isAtLimit(failure: Failure): boolean {
  return failure.kind === 'busy' && failure.status === 429;
}

async function stillOpen(client: Client, entries: OutboxEntry[]): Promise<Set<string>> {
  const open: string[] = [];
  for (const payment_ids of batches(
    entries.map(({ write }) => write.id),
    MAX_PAGE,
  )) {
    open.push(...(await client('POST /outbox/check', { body: { payment_ids } })).open_payments);
  }
  return new Set(open);
}

/** True if the review's state is news. A repeat answers the review as it stands. */
async function handIn(outbox: Outbox, client: Client, entry: OutboxEntry): Promise<boolean> {
  const { write, label, box, refusal, review } = entry;
  if (!refusal || !isPayment(write)) {
    return false;
  }
  const { id } = write;
  const body = {
    ...write.body,
    id,
    reason: refusal.code,
    customer_name: label.slice(0, MAX_TEXT),
    box_number: box,
  };
  const answer = await client('POST /payment-reviews', { body, expectedId: id });
  return answer.state !== review?.state && outbox.noteReview(entry, answer);
}

/** Puts refused payments on the administrator's list, and asks after those on it. Gives those with news. */
export async function followReviews(outbox: Outbox, client: Client): Promise<OutboxEntry[]> {
  const news: OutboxEntry[] = [];
  const undecided = outbox.entries.filter(({ review }) => (review?.state ?? 'open') === 'open');
  try {
    const open = await stillOpen(
      client,
      undecided.filter(({ review }) => review),
    );
    for (const entry of undecided.filter(({ write }) => !open.has(write.id))) {
      // One that fails by itself must not hold up the others.
      const hasNews = await handIn(outbox, client, entry).catch(thrown =>
        failureOf(thrown).kind === 'unreachable' || isAtLimit(failureOf(thrown))
          ? Promise.reject(thrown)
          : false,
      );
      news.push(...(hasNews ? [entry] : []));
    }
  } catch (thrown) {
    failureOf(thrown);
  }
  return news;
}
