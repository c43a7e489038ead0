import { refusalText } from '../api/failureText';
import { pagedQuery } from '../api/query';
import type { PaymentReview, ReviewState } from '../lib/domain/types/cash';
import type { LoadedList } from '../lib/loading';
import { useOnlineCall } from './useOnlineCall';
import { asRead, usePagedRead } from './useRead';

export function useReviews(state: ReviewState): LoadedList<PaymentReview> {
  return usePagedRead(pagedQuery('GET /payment-reviews', { query: { state } }), asRead);
}

export function useReviewDecisions(): {
  busy: boolean;
  accept(id: string): void;
  reject(id: string, reason: string): void;
} {
  const { busy, call } = useOnlineCall({ rereads: true });
  return {
    busy,
    accept: id => call(client => client('POST /payment-reviews/:id/accept', { id })),
    reject: (id, reason) =>
      call(client => client('POST /payment-reviews/:id/reject', { id, body: { reason } })),
  };
}

/** The app hands in an error code, so that each reader gets the reason in their language. */
export function reviewReason({ reason }: PaymentReview): string {
  return /^[A-Z_]+$/.test(reason) ? refusalText({ code: reason, field: 'customer_id' }) : reason;
}
