import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const reviews: Migration = kind => {
  const { int, text } = COLUMN_TYPES[kind];
  return [
    `alter table payment_reviews add column claimed_name ${text}`,
    `alter table payment_reviews add column claimed_box ${text}`,
    `alter table payment_reviews add column assigned_customer_id ${text}`,
    `alter table payment_reviews add column seen_balance ${int}`,
    'create index payment_reviews_by_claimed_id on payment_reviews (company_key, claimed_id)',
    'create index payment_reviews_by_collector on payment_reviews (collector_key, state)',
    `create table double_payments (
      key ${int} primary key references payments,
      company_key ${int} not null references companies,
      earlier_key ${int} not null references payments
    )`,
    'create index double_payments_by_company on double_payments (company_key, key)',
  ];
};
