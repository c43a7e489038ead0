import type { Instant } from '../calendar';

export interface Company {
  id: string;
  name: string;
  phone: string;
  billing_day: number;
  /** How many months a customer may pay ahead. */
  advance_months: number;
  currency: string;
  time_zone: string;
  country: string | null;
  code: string;
  owner_user_id: string;
  created_at: Instant;
}
