import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';
import { refreshStoredText } from './storedText';

export const customers: Migration = kind => {
  const { serial, int, text, clustered } = COLUMN_TYPES[kind];
  return [
    `alter table subscriptions add column own_price ${int}`,
    `alter table subscriptions add column closed_at ${text}`,
    `alter table subscriptions add column promise_key ${int}`,
    `alter table customers add column notes ${text} not null default ''`,
    `alter table customers add column sort_address ${text} not null default ''`,
    `alter table customers add column last_visit_key ${int}`,
    'create index closed_subscriptions on subscriptions (company_key, agent_key, area_key, package_key, own_price, closed_at) where closed_at is not null',
    refreshStoredText,
    'create index customers_by_address on customers (company_key, sort_address, key)',
    `create table customer_events (
      key ${serial},
      company_key ${int} not null,
      customer_key ${int} not null references customers on delete cascade,
      field ${text} not null,
      from_value ${text},
      to_value ${text} not null,
      reason ${text} not null default '',
      recorded_by_name ${text},
      after_seq ${int} not null,
      created_at ${text} not null
    )`,
    'create index events_by_customer on customer_events (customer_key)',
    "create index reconnections on customer_events (company_key, created_at) where field = 'status' and from_value = 'disconnected'",
    // Release 1.0.0 kept the date of the last change of status. Before a reconnection it is not
    // known since when they were cut off, so that event has no `from_value`.
    `insert into customer_events (company_key, customer_key, field, from_value, to_value, after_seq, created_at)
      select c.company_key, c.key, 'status',
        case when s.connected = 0 then 'connected' end,
        case when s.connected = 0 then 'disconnected' else 'connected' end,
        (select coalesce(max(seq), 0) from (
          select seq from payments where customer_key = c.key and created_at <= c.status_changed_at
          union all select seq from adjustments where customer_key = c.key and created_at <= c.status_changed_at
          union all select seq from bills where customer_key = c.key and run_key in (
            select key from bill_runs where company_key = c.company_key and created_at <= c.status_changed_at
          )
        ) as earlier),
        c.status_changed_at
      from customers as c
      join subscriptions as s on s.company_key = c.company_key and s.customer_key = c.key
      where c.status_changed_at <> c.created_at`,
    `create table visits (
      key ${serial},
      company_key ${int} not null,
      id ${text} not null,
      customer_key ${int} not null references customers on delete cascade,
      outcome ${text} not null,
      promised_on ${text},
      note ${text} not null,
      recorded_by_name ${text} not null,
      after_seq ${int} not null,
      visited_at ${text} not null,
      created_at ${text} not null,
      unique (id, company_key)
    )`,
    'create index visits_by_customer on visits (customer_key, visited_at)',
    `create table bulk_changes (
      company_key ${int} not null references companies,
      id ${text} not null,
      changed ${int} not null,
      primary key (company_key, id)
    ) ${clustered}`,
    "create index open_reviews on payment_reviews (company_key, customer_id) where state = 'open'",
  ];
};
