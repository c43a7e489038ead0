import type { InferResult } from 'kysely';
import { periodOf } from '../../../src/lib/domain/calendar';
import { ZERO } from '../../../src/lib/domain/money';
import { inScope, price } from '../../business/ledger/scoping';
import { CUSTOMER_COLUMNS } from '../workbooks/customerColumns';
import { SHEET_NAMES } from '../workbooks/sheetNames';
import type { WorkbookWriter } from '../workbooks/writer';
import { balancesAt } from './balances';
import { eachRow, PAGE, type Extract } from './extract';
import type { MonthlyTotals } from './summarySheet';

/** Each customer's name, box number and area, by key, as the ledger's sheets repeat them. */
export type CustomerLabels = Map<number, [string, string, string]>;

export async function writeCustomers(
  workbook: WorkbookWriter,
  extract: Extract,
  totals: MonthlyTotals,
): Promise<CustomerLabels> {
  const { db, scope, start, end, shown } = extract;
  const balances = await balancesAt(extract, end);
  const labels: CustomerLabels = new Map();
  const sheet = workbook.sheet(SHEET_NAMES.customers, CUSTOMER_COLUMNS);
  const customers = db
    .selectFrom('subscriptions as s')
    .innerJoin('customers as c', 'c.key', 's.customer_key')
    .innerJoin('areas as a', 'a.key', 's.area_key')
    .innerJoin('packages as p', 'p.key', 's.package_key')
    .innerJoin('users as u', 'u.key', 's.agent_key')
    .select([
      'c.key',
      'c.name',
      'box_number',
      'phone',
      'address',
      'id_number',
      'portal_username',
      'c.created_at',
    ])
    .select([
      'a.name as area',
      'u.name as agent',
      'p.name as package',
      price.as('monthly_price'),
      'old_balance',
      'registration_date',
      'connected',
    ])
    .where(inScope(scope))
    .orderBy('s.customer_key')
    .limit(PAGE);
  await eachRow<InferResult<typeof customers>[number]>(
    last => customers.where('s.customer_key', '>', last?.key ?? 0).execute(),
    customer => {
      const { key, name, box_number, area, created_at } = customer;
      labels.set(key, [name, box_number, area]);
      if (created_at >= start.at && created_at < end.at) {
        totals.add(periodOf(shown(created_at).day), 'broughtIn', customer.old_balance);
      }
      sheet.addRow([
        name,
        box_number,
        customer.phone,
        customer.address,
        area,
        customer.agent,
        customer.package,
        { money: customer.monthly_price },
        { money: balances.get(key) ?? ZERO },
        { day: customer.registration_date },
        customer.connected ? 'Connected' : 'Disconnected',
        customer.id_number,
        customer.portal_username,
      ]);
    },
  );
  sheet.end();
  return labels;
}
