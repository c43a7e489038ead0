import type { Generated } from 'kysely';
import type { Day, Instant, Period } from '../../../../src/lib/domain/calendar';
import type { Money } from '../../../../src/lib/domain/money';
import type { Archivable, CompanyRecord, Flag, Listed } from './common';

interface PackagesTable extends Archivable {
  name: string;
  monthly_price: Money;
  channel_count: number | null;
  description: string;
}

interface AreasTable extends Archivable {
  name: string;
  agent_key: number;
}

export interface CustomersTable extends CompanyRecord, Listed {
  name: string;
  phone: string;
  address: string;
  id_number: string | null;
  box_number: string;
  unique_box: string;
  portal_username: string;
  /** Encrypted. */
  portal_password: string | null;
  notes: Generated<string>;
  status_changed_at: Instant;
}

/** The narrow half of a customer, which runs rewrite and totals scan. Its row is the customer's lock. */
export interface SubscriptionsTable {
  company_key: number;
  customer_key: number;
  agent_key: number;
  area_key: number;
  package_key: number;
  connected: Flag;
  /** Null for their package's price. */
  own_price: Money | null;
  old_balance: Money;
  /** Live bills and charges. */
  debits: Generated<Money>;
  /** Live payments and discounts. */
  credits: Generated<Money>;
  last_seq: Generated<number>;
  /** The run of the newest live bill. */
  last_run_key: number | null;
  /** Live ones only. */
  bill_count: Generated<number>;
  /** Voided ones included. */
  payment_count: Generated<number>;
  registration_date: Day;
  first_period: Period | null;
  last_paid_at: Instant | null;
}

export interface CustomerTables {
  packages: PackagesTable;
  areas: AreasTable;
  customers: CustomersTable;
  subscriptions: SubscriptionsTable;
}
