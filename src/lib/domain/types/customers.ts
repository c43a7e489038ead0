// Optional text is '' when blank, except where the type says null.
import type { Day, Instant, Period } from '../calendar';
import type { Amount } from '../money';

export const CUSTOMER_STATUSES = ['connected', 'disconnected'] as const;
export type CustomerStatus = (typeof CUSTOMER_STATUSES)[number];

/** The newest live bill. With the balance, it shows how a due adds up. */
export interface LastBill {
  period: Period;
  /** Its place in the customer's ledger. */
  seq: number;
  amount: Amount;
  previous_balance: Amount;
  /** Live charges and discounts recorded after the bill. */
  later_charges: Amount;
  later_discounts: Amount;
}

export interface Customer {
  id: string;
  company_id: string;
  name: string;
  phone: string;
  address: string;
  id_number: string | null;
  area_id: string;
  area_name: string;
  agent_id: string;
  package_id: string;
  monthly_price: Amount;
  box_number: string;
  portal_username: string;
  has_portal_password: boolean;
  old_balance: Amount;
  balance: Amount;
  last_bill: LastBill | null;
  /** The latest `paid_at` among successful payments. */
  last_paid_at: Instant | null;
  first_period: Period | null;
  registration_date: Day;
  status: CustomerStatus;
  status_changed_at: Instant;
  created_at: Instant;
}

export interface CustomerFilter {
  q?: string;
  status?: CustomerStatus;
  area_id?: string;
  agent_id?: string;
  state?: 'pending' | 'paid';
}

/** `GET /round?cursor&version`: the caller's customers in the order they were added, for the phone to keep. */
export interface RoundPage {
  /** A digest of the page's items. */
  version: string;
  /** Null when the request named this version, and empty when `total` is above `MAX_ROUND`. */
  items: Customer[] | null;
  total: number;
  next_cursor: string | null;
}
