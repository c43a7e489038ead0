import type { ReviewInput } from '../lib/domain/schemas';
import type { PaymentReview, ReviewState } from '../lib/domain/types/cash';
import { having, type Client } from './client';
import { pagedQuery, type PagedQuery } from './query';

export function reviewsQuery(state: ReviewState): PagedQuery<PaymentReview> {
  return pagedQuery('/payment-reviews', { state });
}

/** A repeat answers the review as it stands, which is how a phone learns the decision. */
export function handIn(client: Client, data: ReviewInput): Promise<PaymentReview> {
  return client({
    method: 'POST',
    url: '/payment-reviews',
    data,
    accepts: answer => answer.data?.id === data.id,
  });
}

export function acceptReview(client: Client, id: string): Promise<PaymentReview> {
  return client({
    method: 'POST',
    url: `/payment-reviews/${id}/accept`,
    data: {},
    accepts: having('state'),
  });
}

export function rejectReview(client: Client, id: string, reason: string): Promise<PaymentReview> {
  return client({
    method: 'POST',
    url: `/payment-reviews/${id}/reject`,
    data: { reason },
    accepts: having('state'),
  });
}
