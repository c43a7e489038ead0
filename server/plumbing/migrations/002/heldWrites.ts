import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

export const heldWrites: Migration = kind => {
  const { int, text, clustered } = COLUMN_TYPES[kind];
  return [
    // No foreign key, whose check would lock the user's row at every payment.
    // In order of time, so that payments which share a commit share a page too.
    `create table held_writes (
      user_key ${int} not null,
      write_key ${text} not null,
      noted_at ${text} not null,
      primary key (user_key, noted_at, write_key)
    ) ${clustered}`,
  ];
};
