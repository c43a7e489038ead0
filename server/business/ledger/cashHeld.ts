import { sql } from 'kysely';
import type { Money } from '../../../src/lib/domain/money';
import { prepared } from '../../plumbing/db/prepared';

/** Does nothing for the administrator: cash taken at the office has nowhere to be handed over to. */
export const shiftCashHeld = prepared(
  (db, { collectorKey, by }: { collectorKey: number; by: Money }) =>
    db
      .updateTable('agents')
      .set({ cash_held: sql`cash_held + ${by}` })
      .where('key', '=', collectorKey),
  // All of an agent's payments wait for this row, so it is held as briefly as can be.
  'withCommit',
);
