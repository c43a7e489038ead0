import { create } from 'zustand';
import type { Receipt } from './messages';

/** The payment just saved, whose receipt the screen behind the form offers. */
export const useReceiptOffer = create<{ receipt: Receipt | null }>(() => ({ receipt: null }));

export function offerReceipt(receipt: Receipt | null): void {
  useReceiptOffer.setState({ receipt });
}
