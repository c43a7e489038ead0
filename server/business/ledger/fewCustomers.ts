import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../plumbing/db/database';

/** Up to this many customers, reading their bills or payments is quicker than walking the company's. */
export const FEW_CUSTOMERS = 5000;

/**
 * The keys of the customers that a condition on `subscriptions as s` chooses, or null if they are
 * many. Neither database can tell which from the condition, and a wrong guess reads millions of rows.
 */
export async function fewCustomers(
  db: Db,
  customers: RawBuilder<SqlBool>,
): Promise<number[] | null> {
  const rows = await db
    .selectFrom('subscriptions as s')
    .select('s.customer_key')
    .where(customers)
    .limit(FEW_CUSTOMERS + 1)
    .execute();
  return rows.length > FEW_CUSTOMERS ? null : rows.map(row => row.customer_key);
}
