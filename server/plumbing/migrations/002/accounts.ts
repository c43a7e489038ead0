import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const accounts: Migration = kind => {
  const { int, text } = COLUMN_TYPES[kind];
  return [
    `alter table users add column role ${text} not null default 'agent'`,
    "update users set role = 'admin' where key not in (select key from agents)",
    `alter table companies add column advance_months ${int} not null default 1`,
    `alter table companies add column stored_bytes ${int} not null default 0`,
  ];
};
