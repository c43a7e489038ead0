import type { DatabaseKind } from '../db/database';
import { COLUMN_TYPES } from './columnTypes';

// db/tables.ts says what the columns mean.
export function initial(kind: DatabaseKind): string[] {
  const { serial, int, text, clustered } = COLUMN_TYPES[kind];
  const record = `key ${serial},
      company_key ${int} not null references companies,
      id ${text} not null,
      created_at ${text} not null`;
  const listed = `sort_name ${text} not null,
      search_text ${text} not null`;
  const voidable = `voided ${int} not null default 0,
      voided_at ${text},
      voided_by_name ${text},
      void_reason ${text}`;
  // SQLite searches this index alone. An index row of PostgreSQL's is too small for the text.
  const searchable = kind === 'sqlite' ? ', search_text' : '';

  return [
    `create table key_check (digest ${text} primary key)`,
    `create table rate_limits (
      bucket ${text} primary key,
      used ${int} not null,
      resets_at ${text} not null
    )`,
    `create table companies (
      key ${serial},
      id ${text} not null,
      code ${text} not null unique,
      owner_user_id ${text} not null unique,
      name ${text} not null,
      phone ${text} not null,
      billing_day ${int} not null,
      currency ${text} not null,
      time_zone ${text} not null,
      country ${text},
      created_at ${text} not null
    )`,
    `create table users (
      key ${serial},
      id ${text} not null unique,
      company_key ${int} references companies,
      name ${text} not null,
      email ${text} unique,
      verified ${int} not null,
      password_hash ${text} not null,
      last_seen_at ${text},
      created_at ${text} not null
    )`,
    `create table tokens (
      digest ${text} primary key,
      user_key ${int} not null references users,
      used_at ${text} not null
    ) ${clustered}`,
    'create index tokens_by_user on tokens (user_key)',
    `create table codes (
      user_key ${int} primary key references users,
      digest ${text} not null,
      tries_left ${int} not null,
      expires_at ${text} not null
    )`,
    `create table agents (
      key ${int} primary key references users,
      company_key ${int} not null references companies,
      id ${text} not null,
      created_at ${text} not null,
      ${listed},
      phone ${text} not null,
      username ${text} not null,
      unique_name ${text},
      active ${int} not null,
      archived ${int} not null default 0,
      cash_held ${int} not null default 0,
      unique (company_key, id),
      unique (unique_name, company_key)
    )`,
    `create table packages (
      ${record},
      ${listed},
      name ${text} not null,
      unique_name ${text},
      monthly_price ${int} not null,
      channel_count ${int},
      description ${text} not null,
      archived ${int} not null default 0,
      unique (company_key, id),
      unique (company_key, unique_name)
    )`,
    `create table areas (
      ${record},
      ${listed},
      name ${text} not null,
      unique_name ${text},
      agent_key ${int} not null references agents,
      archived ${int} not null default 0,
      unique (company_key, id),
      unique (company_key, unique_name)
    )`,
    `create table customers (
      ${record},
      ${listed},
      name ${text} not null,
      phone ${text} not null,
      address ${text} not null,
      id_number ${text},
      box_number ${text} not null,
      unique_box ${text} not null,
      portal_username ${text} not null,
      portal_password ${text},
      status_changed_at ${text} not null,
      unique (company_key, id),
      unique (company_key, unique_box)
    )`,
    `create index customers_by_name on customers (company_key, sort_name, key${searchable})`,
    `create table subscriptions (
      company_key ${int} not null,
      customer_key ${int} not null references customers,
      agent_key ${int} not null references agents,
      area_key ${int} not null references areas,
      package_key ${int} not null references packages,
      connected ${int} not null,
      old_balance ${int} not null,
      debits ${int} not null default 0,
      credits ${int} not null default 0,
      last_seq ${int} not null default 0,
      last_run_key ${int},
      bill_count ${int} not null default 0,
      payment_count ${int} not null default 0,
      registration_date ${text} not null,
      first_period ${text},
      last_paid_at ${text},
      primary key (company_key, customer_key)
    ) ${clustered}`,
    'create index subscriptions_by_agent on subscriptions (company_key, agent_key)',
    'create index subscriptions_by_area on subscriptions (company_key, area_key)',
    'create index subscriptions_by_package on subscriptions (company_key, package_key)',
    `create table opening_edits (
      key ${serial},
      customer_key ${int} not null references customers,
      from_amount ${int} not null,
      to_amount ${int} not null,
      edited_by_name ${text} not null,
      edited_at ${text} not null
    )`,
    'create index opening_edits_by_customer on opening_edits (customer_key)',
    `create table bill_runs (
      ${record},
      period ${text} not null,
      state ${text} not null,
      done_through ${int} not null,
      bill_count ${int} not null default 0,
      total ${int} not null default 0,
      created_by_name ${text} not null,
      cancelled_at ${text},
      cancelled_by_name ${text},
      cancel_reason ${text},
      unique (company_key, id)
    )`,
    'create index bill_runs_by_company on bill_runs (company_key, key)',
    // No second index and no foreign key, so that a run only appends.
    `create table bills (
      run_key ${int} not null,
      customer_key ${int} not null,
      seq ${int} not null,
      amount ${int} not null,
      debits_before ${int} not null,
      credits_before ${int} not null,
      previous_run_key ${int},
      cancelled ${int} not null default 0,
      primary key (run_key, customer_key)
    ) ${clustered}`,
    `create table payments (
      ${record},
      customer_key ${int} not null references customers,
      seq ${int} not null,
      amount ${int} not null check (amount > 0),
      method ${text} not null,
      note ${text} not null,
      collector_key ${int} not null references users,
      bill_run_key ${int},
      paid_at ${text} not null,
      ${voidable},
      unique (id, company_key)
    )`,
    // Holds all that the month's and the day's totals need.
    'create index payments_by_time on payments (company_key, paid_at, key, collector_key, customer_key, voided, method, amount)',
    'create index payments_by_collector on payments (collector_key, paid_at, key, customer_key, voided)',
    'create index payments_by_customer on payments (customer_key, paid_at, key, collector_key, voided)',
    'create index voided_payments on payments (company_key, voided, paid_at, key, collector_key, customer_key) where voided = 1',
    `create table adjustments (
      ${record},
      customer_key ${int} not null references customers,
      seq ${int} not null,
      kind ${text} not null,
      amount ${int} not null check (amount > 0),
      reason ${text} not null,
      recorded_by_name ${text} not null,
      ${voidable},
      unique (company_key, id),
      unique (customer_key, seq)
    )`,
    `create table payment_reviews (
      ${record},
      claimed_id ${text} not null,
      collector_key ${int} not null references users,
      customer_id ${text} not null,
      amount ${int} not null check (amount > 0),
      method ${text} not null,
      note ${text} not null,
      paid_at ${text} not null,
      reason ${text} not null,
      state ${text} not null,
      decided_at ${text},
      decision_reason ${text},
      unique (company_key, id),
      unique (collector_key, claimed_id, customer_id, amount)
    )`,
    `create table handovers (
      ${record},
      agent_key ${int} not null references agents,
      amount ${int} not null check (amount > 0),
      expected ${int} not null,
      note ${text} not null,
      received_by_name ${text} not null,
      ${voidable},
      unique (company_key, id)
    )`,
    'create index handovers_by_company on handovers (company_key, key)',
  ];
}
