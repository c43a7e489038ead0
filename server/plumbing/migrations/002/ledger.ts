import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const ledger: Migration = kind => {
  const { text } = COLUMN_TYPES[kind];
  return [`alter table payments add column claimed_paid_at ${text}`];
};
