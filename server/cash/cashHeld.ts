import { sql } from 'kysely';
import type { Money } from '../../src/lib/domain/money';
import type { Db } from '../db/database';

/** Does nothing for the administrator: cash taken at the office has nowhere to be handed over to. */
export async function shiftCashHeld(tx: Db, collectorKey: number, by: Money): Promise<void> {
  await tx
    .updateTable('agents')
    .set({ cash_held: sql`cash_held + ${by}` })
    .where('key', '=', collectorKey)
    .execute();
}
