import type { Instant } from '../calendar';

export interface Company {
  id: string;
  name: string;
  phone: string;
  billing_day: number;
  currency: string;
  time_zone: string;
  country: string | null;
  code: string;
  owner_user_id: string;
  created_at: Instant;
}
