import { randomUUID } from 'node:crypto';
import { dayIn, periodOf, type Instant } from '../../../src/lib/domain/calendar';
import { negate, positivePart, toAmount } from '../../../src/lib/domain/money';
import type { ImportOptions } from '../../../src/lib/domain/types/imports';
import { insertArea } from '../../business/areas/service';
import { insertCustomers, type NewCustomer } from '../../business/customers/rows';
import { insertPackage } from '../../business/packages/service';
import type { Db } from '../../plumbing/db/database';
import { invalid } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { StoredHoldings } from './holdings';
import type { Plan, PlannedArea, PlannedPackage } from './plan';
import { agentChooser } from './questions';

const ADVANCE_REASON = 'Advance brought in';

// More means that the wrong column was chosen, and each one takes its own queries under the lock.
const MAX_NEW_NAMES = 5000;

interface Saving {
  plan: Plan;
  holdings: StoredHoldings;
  options: ImportOptions;
  now: Instant;
}

function settled<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) {
    throw new Error('An import was saved while a question was open.');
  }
  return value;
}

/** The caller holds the company's lock, and made the plan under it. */
export async function savePlan(
  tx: Db,
  scope: Scope,
  { plan, holdings, options, now }: Saving,
): Promise<void> {
  if ([...plan.areas, ...plan.packages].filter(planned => planned.isNew).length > MAX_NEW_NAMES) {
    throw invalid(
      'columns',
      `One import can create at most ${MAX_NEW_NAMES} areas and packages. Check their columns.`,
    );
  }
  const agentOf = agentChooser(options);
  const areas = new Map<PlannedArea | null, { key: number; agent_key: number }>();
  for (const area of plan.areas) {
    const held = holdings.areas.get(area.key);
    areas.set(
      area,
      held ??
        (await insertArea(tx, scope, { name: area.name, agent_id: settled(agentOf(area)) }, now)),
    );
  }
  const packageKeys = new Map<PlannedPackage | null, number>();
  for (const planned of plan.packages) {
    const input = { name: planned.name, monthly_price: toAmount(settled(planned.price)) };
    packageKeys.set(
      planned,
      holdings.packages.get(planned.key)?.key ?? (await insertPackage(tx, scope, input, now)),
    );
  }
  const first_period = options.first_period ?? periodOf(dayIn(scope.timeZone, now));
  // Ids in rising order fill their index from one end, which is much faster than at random.
  const ids = plan.ready.map(() => randomUUID()).sort();
  const customers = plan.ready.map((row, index): NewCustomer => {
    const { name, phone, address, id_number, box_number, portal_username, status } = row.entry;
    const balance = settled(row.entry.old_balance);
    const area = settled(areas.get(row.area));
    return {
      id: settled(ids[index]),
      name,
      phone,
      address,
      id_number,
      box_number,
      portal_username,
      status,
      area_key: area.key,
      agent_key: area.agent_key,
      package_key: settled(packageKeys.get(row.package)),
      registration_date: settled(row.entry.registration_date),
      first_period,
      old_balance: positivePart(balance),
      opening_discount:
        balance < 0 ? { amount: negate(balance), reason: ADVANCE_REASON } : undefined,
    };
  });
  await insertCustomers(tx, scope, customers, now);
}
