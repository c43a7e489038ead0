import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const imports: Migration = kind => {
  const { serial, int, text, clustered } = COLUMN_TYPES[kind];
  return [
    `create table imports (
      key ${serial},
      company_key ${int} not null references companies,
      id ${text} not null,
      created_at ${text} not null,
      state ${text} not null,
      file_name ${text} not null,
      imported ${int} not null default 0,
      dues ${int} not null default 0,
      made ${text} not null default '[]',
      created_by_name ${text} not null,
      undone_at ${text},
      unique (company_key, id)
    )`,
    `create table import_rows (
      import_key ${int} not null,
      customer_key ${int} not null,
      area ${text} not null,
      package ${text} not null,
      connected ${int} not null,
      own_price ${int},
      balance ${int} not null,
      advance_id ${text},
      registration_date ${text} not null,
      primary key (import_key, customer_key)
    ) ${clustered}`,
    // Without it, deleting a customer scans every subscription for its foreign key.
    'create index subscriptions_by_customer on subscriptions (customer_key)',
  ];
};
