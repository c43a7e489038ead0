import type { Money } from '../../../src/lib/domain/money';
import type { Db } from '../../plumbing/db/database';
import type { Scope } from '../../plumbing/scope';
import type { Holdings } from './plan';

export interface StoredHoldings extends Holdings {
  areas: Map<string, { name: string; key: number; agent_key: number }>;
  packages: Map<string, { name: string; key: number; price: Money }>;
}

const BOXES_PER_QUERY = 5000;

function byUniqueName<T extends { unique_name: string | null }>(rows: T[]): Map<string, T> {
  return new Map(rows.map(row => [row.unique_name ?? '', row]));
}

/** Only the file's own boxes are looked up, so a small import costs little in a large company. */
export async function holdingsOf(
  db: Db,
  scope: Scope,
  boxKeys: readonly string[],
): Promise<StoredHoldings> {
  const boxes = new Set<string>();
  const customers = db
    .selectFrom('customers')
    .select('unique_box')
    .where('company_key', '=', scope.companyKey);
  for (let start = 0; start < boxKeys.length; start += BOXES_PER_QUERY) {
    const held = await customers
      .where('unique_box', 'in', boxKeys.slice(start, start + BOXES_PER_QUERY))
      .execute();
    held.forEach(row => boxes.add(row.unique_box));
  }
  const live = { company_key: scope.companyKey, archived: 0 } as const;
  const areas = await db
    .selectFrom('areas')
    .select(['unique_name', 'name', 'key', 'agent_key'])
    .where(where => where.and(live))
    .execute();
  const packages = await db
    .selectFrom('packages')
    .select(['unique_name', 'name', 'key', 'monthly_price as price'])
    .where(where => where.and(live))
    .execute();
  return { boxes, areas: byUniqueName(areas), packages: byUniqueName(packages) };
}
