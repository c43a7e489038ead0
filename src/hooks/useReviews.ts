import { refusalText } from '../api/failureText';
import { pagedQuery } from '../api/query';
import type { DoublePayment, PaymentReview, ReviewState } from '../lib/domain/types/cash';
import type { LoadedList } from '../lib/loading';
import { useOnlineCall } from './useOnlineCall';
import { asRead, usePagedRead } from './useRead';

export function useReviews(state: ReviewState): LoadedList<PaymentReview> {
  return usePagedRead(pagedQuery('GET /payment-reviews', { query: { state } }), asRead);
}

export function useReviewDecisions(): {
  busy: boolean;
  /** With a customer, the payment goes to them instead. */
  accept(id: string, customerId?: string): void;
  acceptRecovered(onDone: (count: number) => void): void;
  reject(id: string, reason: string): void;
} {
  const { busy, call } = useOnlineCall({ rereads: true });
  return {
    busy,
    accept: (id, customer_id) =>
      call(client => client('POST /payment-reviews/:id/accept', { id, body: { customer_id } })),
    acceptRecovered: onDone =>
      call(
        client => client('POST /payment-reviews/accept-recovered', {}),
        ({ accepted }) => onDone(accepted),
      ),
    reject: (id, reason) =>
      call(client => client('POST /payment-reviews/:id/reject', { id, body: { reason } })),
  };
}

export function useDoublePayments(): LoadedList<DoublePayment> {
  return usePagedRead(pagedQuery('GET /double-payments', {}), asRead);
}

export function useDoubleDecisions(): {
  busy: boolean;
  keep(id: string): void;
  voidOne(id: string, reason: string): void;
} {
  const { busy, call } = useOnlineCall({ rereads: true });
  return {
    busy,
    keep: id => call(client => client('POST /double-payments/:id/keep', { id })),
    voidOne: (id, reason) =>
      call(client => client('POST /payments/:id/void', { id, body: { reason } })),
  };
}

/** The app hands in an error code, so that each reader gets the reason in their language. */
export function reviewReason({ reason }: PaymentReview): string {
  return /^[A-Z_]+$/.test(reason) ? refusalText({ code: reason, field: 'customer_id' }) : reason;
}
