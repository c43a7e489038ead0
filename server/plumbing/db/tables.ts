// Rows are joined by integer `key`; `id` is the UUID that the API shows. Money is in hundredths.
import type { Generated } from 'kysely';
import type { Day, Instant, Period } from '../../../src/lib/domain/calendar';
import type { Money } from '../../../src/lib/domain/money';
import type { ReviewState } from '../../../src/lib/domain/types/cash';
import type {
  AdjustmentKind,
  BillRun,
  PaymentMethod,
  Voiding,
} from '../../../src/lib/domain/types/ledger';

export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

interface CompanyRecord {
  key: Generated<number>;
  company_key: number;
  id: string;
  created_at: Instant;
}

interface Listed {
  sort_name: string;
  search_text: string;
}

interface Archivable extends CompanyRecord, Listed {
  /** The folded name or username. Null once archived, which frees it. */
  unique_name: string | null;
  archived: Generated<Flag>;
}

interface Voidable extends Voiding {
  voided: Generated<Flag>;
}

interface LedgerLine {
  customer_key: number;
  /** Its place in the customer's ledger, counted across bills, payments and adjustments. */
  seq: number;
  amount: Money;
}

export interface CompaniesTable extends Omit<CompanyRecord, 'company_key'> {
  code: string;
  owner_user_id: string;
  name: string;
  phone: string;
  billing_day: number;
  currency: string;
  time_zone: string;
  country: string | null;
}

interface UsersTable extends Omit<CompanyRecord, 'company_key'> {
  company_key: number | null;
  name: string;
  /** Null for an agent. */
  email: string | null;
  verified: Flag;
  password_hash: string;
  last_seen_at: Instant | null;
}

/** An agent has the key of their user. */
interface AgentsTable extends Archivable {
  phone: string;
  username: string;
  active: Flag;
  /** Successful cash payments less live hand-overs. */
  cash_held: Generated<Money>;
}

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

interface OpeningEditsTable {
  key: Generated<number>;
  customer_key: number;
  from_amount: Money;
  to_amount: Money;
  edited_by_name: string;
  edited_at: Instant;
}

export interface BillRunsTable extends CompanyRecord {
  period: Period;
  state: BillRun['state'];
  /** The last customer key that the billing or cancelling under way has dealt with. */
  done_through: number;
  bill_count: Generated<number>;
  total: Generated<Money>;
  created_by_name: string;
  cancelled_at: Instant | null;
  cancelled_by_name: string | null;
  cancel_reason: string | null;
}

/** Its id comes from its run and customer, and its period and time are its run's. */
interface BillsTable extends LedgerLine {
  run_key: number;
  /** The subscription's totals just before it. Voiding an earlier entry lowers them. */
  debits_before: Money;
  credits_before: Money;
  /** What `last_run_key` goes back to when this bill is cancelled. */
  previous_run_key: number | null;
  cancelled: Generated<Flag>;
}

export interface PaymentsTable extends CompanyRecord, LedgerLine, Voidable {
  method: PaymentMethod;
  note: string;
  collector_key: number;
  bill_run_key: number | null;
  paid_at: Instant;
}

interface AdjustmentsTable extends CompanyRecord, LedgerLine, Voidable {
  kind: AdjustmentKind;
  reason: string;
  recorded_by_name: string;
}

export interface PaymentReviewsTable extends CompanyRecord {
  /** The id that the phone sent. `id` differs only when another review had it first. */
  claimed_id: string;
  collector_key: number;
  /** As handed in: the company may have no such customer. */
  customer_id: string;
  amount: Money;
  method: PaymentMethod;
  note: string;
  paid_at: Instant;
  reason: string;
  state: ReviewState;
  decided_at: Instant | null;
  decision_reason: string | null;
}

interface HandoversTable extends CompanyRecord, Voidable {
  agent_key: number;
  amount: Money;
  expected: Money;
  note: string;
  received_by_name: string;
}

export interface Tables {
  migrations: { version: number };
  key_check: { digest: string };
  rate_limits: { bucket: string; used: number; resets_at: Instant };
  companies: CompaniesTable;
  users: UsersTable;
  tokens: { digest: string; user_key: number; used_at: Instant };
  codes: { user_key: number; digest: string; tries_left: number; expires_at: Instant };
  agents: AgentsTable;
  packages: PackagesTable;
  areas: AreasTable;
  customers: CustomersTable;
  subscriptions: SubscriptionsTable;
  opening_edits: OpeningEditsTable;
  bill_runs: BillRunsTable;
  bills: BillsTable;
  payments: PaymentsTable;
  adjustments: AdjustmentsTable;
  payment_reviews: PaymentReviewsTable;
  handovers: HandoversTable;
}
