import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const imports: Migration = kind => {
  const { serial, int, text } = COLUMN_TYPES[kind];
  return [
    `create table imports (
      key ${serial},
      company_key ${int} not null references companies,
      id ${text} not null,
      created_at ${text} not null,
      unique (company_key, id)
    )`,
  ];
};
