import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const customers: Migration = kind => {
  const { int, text } = COLUMN_TYPES[kind];
  return [
    `alter table subscriptions add column own_price ${int}`,
    `alter table customers add column notes ${text} not null default ''`,
  ];
};
