import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Period } from '../../../src/lib/domain/calendar';
import { toAmount, type Money } from '../../../src/lib/domain/money';
import type { Customer, CustomerFilter } from '../../../src/lib/domain/types/customers';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, keyOf, matches, sumOf } from '../../plumbing/db/expressions';
import { byName, countRows, pageOf, type PageRequest } from '../../plumbing/db/paging';
import { flag, type Flag } from '../../plumbing/db/tables/common';
import type { Scope } from '../../plumbing/scope';
import { previousBalance } from '../ledger/billFigures';
import { balance, chosen, inScope, isNarrowed, price } from '../ledger/scoping';
import { isSearch, searchFor } from './search';

// Up to this many customers, sorting them is quicker than looking for them among all the names.
const FEW_CUSTOMERS = 2500;

type Named = { key: number; id: string };
type Amounts = 'monthly_price' | 'old_balance' | 'balance';

interface Row
  extends
    Omit<Customer, Amounts | 'company_id' | 'status' | 'last_bill' | 'has_portal_password'>,
    Record<Amounts, Money> {
  connected: Flag;
  has_portal_password: Flag;
  bill_amount: Money | null;
  bill_seq: number | null;
  bill_period: Period | null;
  previous_balance: Money;
  later_charges: Money;
  later_discounts: Money;
}

function present(scope: Scope, row: Row): Customer {
  const {
    connected,
    bill_amount,
    bill_seq,
    bill_period,
    previous_balance,
    later_charges,
    later_discounts,
    ...shown
  } = row;
  return {
    ...shown,
    company_id: scope.companyId,
    status: connected ? 'connected' : 'disconnected',
    has_portal_password: row.has_portal_password === 1,
    monthly_price: toAmount(row.monthly_price),
    old_balance: toAmount(row.old_balance),
    balance: toAmount(row.balance),
    last_bill:
      bill_amount === null || bill_seq === null || bill_period === null
        ? null
        : {
            period: bill_period,
            seq: bill_seq,
            amount: toAmount(bill_amount),
            previous_balance: toAmount(previous_balance),
            later_charges: toAmount(later_charges),
            later_discounts: toAmount(later_discounts),
          },
  };
}

/** The customers in scope that a condition on `s` picks, in the order they were added. */
export async function loadCustomers(
  db: Db,
  scope: Scope,
  condition: RawBuilder<SqlBool>,
): Promise<Customer[]> {
  const rows = await db
    .selectFrom('subscriptions as s')
    .innerJoin('customers as c', 'c.key', 's.customer_key')
    .innerJoin('areas', 'areas.key', 's.area_key')
    .innerJoin('agents', 'agents.key', 's.agent_key')
    .innerJoin('packages', 'packages.key', 's.package_key')
    .leftJoin('bill_runs as r', 'r.key', 's.last_run_key')
    .leftJoin('bills as b', join =>
      join.onRef('b.run_key', '=', 's.last_run_key').onRef('b.customer_key', '=', 's.customer_key'),
    )
    .select([
      'c.id',
      'c.name',
      'c.phone',
      'c.address',
      'c.id_number',
      'c.box_number',
      'c.portal_username',
      'c.status_changed_at',
      'c.created_at',
    ])
    .select([
      'areas.id as area_id',
      'areas.name as area_name',
      'agents.id as agent_id',
      'packages.id as package_id',
      price.as('monthly_price'),
    ])
    .select([
      's.connected',
      's.old_balance',
      's.first_period',
      's.registration_date',
      's.last_paid_at',
      'b.amount as bill_amount',
      'b.seq as bill_seq',
      'r.period as bill_period',
    ])
    .select([
      balance.as('balance'),
      previousBalance.as('previous_balance'),
      sql<Money>`s.debits - b.debits_before - b.amount`.as('later_charges'),
      sql<Money>`(select ${sumOf(sql`j.amount`)} from adjustments as j where j.customer_key = s.customer_key and j.seq > b.seq and j.kind = 'discount' and j.voided = 0)`.as(
        'later_discounts',
      ),
      sql<Flag>`case when c.portal_password is null then 0 else 1 end`.as('has_portal_password'),
    ])
    .where(inScope(scope))
    .where(condition)
    .orderBy('s.customer_key')
    .execute();
  return rows.map(row => present(scope, row));
}

export async function findCustomer(
  db: Db,
  scope: Scope,
  id: string,
): Promise<Customer | undefined> {
  const [customer] = await loadCustomers(
    db,
    scope,
    sql`s.customer_key = ${keyOf('customers', scope, id)}`,
  );
  return customer;
}

function passing(scope: Scope, filter: CustomerFilter): RawBuilder<SqlBool> {
  return allOf([
    chosen(scope, filter),
    filter.status && sql`s.connected = ${flag(filter.status === 'connected')}`,
    filter.state && (filter.state === 'pending' ? sql`${balance} > 0` : sql`${balance} <= 0`),
  ]);
}

async function pageOfKeys(
  db: Db,
  scope: Scope,
  request: CustomerFilter & PageRequest,
): Promise<Page<Named>> {
  const { q, status, state } = request;
  const paging = { order: byName('c'), request, present: (row: Named): Named => row };
  const everyone = db.selectFrom('customers as c').select(['c.key', 'c.id']);
  const searched = everyone
    .where('c.company_key', '=', scope.companyKey)
    .where(matches('c.search_text', q));
  const isFiltered = status || state || isNarrowed(scope, request);
  if (isSearch(q) && !isFiltered) {
    return pageOf(searched, paging);
  }
  const wanted = db
    .selectFrom('subscriptions as s')
    .where(passing(scope, request))
    .where(await searchFor(db, scope, request));
  const total = await countRows(wanted);
  const query =
    total <= FEW_CUSTOMERS
      ? everyone.where('c.key', 'in', wanted.select('s.customer_key'))
      : searched.where(
          sql<SqlBool>`exists (select 1 from subscriptions as s where s.customer_key = c.key and ${passing(scope, request)})`,
        );
  return pageOf(query, { ...paging, count: async () => total });
}

export async function listCustomers(
  db: Db,
  scope: Scope,
  request: CustomerFilter & PageRequest,
): Promise<Page<Customer>> {
  const page = await pageOfKeys(db, scope, request);
  const customers = await loadCustomers(
    db,
    scope,
    among(
      's.customer_key',
      page.items.map(row => row.key),
    ),
  );
  const byId = new Map(customers.map(customer => [customer.id, customer]));
  return { ...page, items: page.items.map(row => byId.get(row.id) as Customer) };
}
