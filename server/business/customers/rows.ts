// How customers are stored.
import type { Day, Instant } from '../../../src/lib/domain/calendar';
import {
  storedDetails,
  type CustomerDetails,
  type DetailsInput,
} from '../../../src/lib/domain/customerDetails';
import type { Money } from '../../../src/lib/domain/money';
import { addressKey, naturalKey, uniqueKey } from '../../../src/lib/domain/search';
import { searchText } from '../../../src/lib/domain/searchRule';
import type { CustomerStatus } from '../../../src/lib/domain/types/customers';
import type { Db } from '../../plumbing/db/database';
import { flag } from '../../plumbing/db/tables/common';
import type { CustomersTable } from '../../plumbing/db/tables/customers';
import type { Scope } from '../../plumbing/scope';

// Keeps a statement well within both databases' limits on parameters.
const ROWS_PER_STATEMENT = 500;

export interface NewCustomer extends DetailsInput {
  id: string;
  area_key: number;
  agent_key: number;
  package_key: number;
  status: CustomerStatus;
  registration_date: Day;
  old_balance: Money;
  own_price?: Money | null;
  /** Already encrypted. */
  portal_password?: string | null;
}

type DetailColumns = CustomerDetails &
  Pick<CustomersTable, 'unique_box' | 'sort_name' | 'sort_address' | 'search_text'>;

export function detailColumns(input: DetailsInput): DetailColumns {
  const details = storedDetails(input);
  // Spreads come last in this file: V8 builds an object that starts with one several times slower.
  return {
    unique_box: uniqueKey(details.box_number),
    sort_name: naturalKey(details.name),
    sort_address: addressKey(details.address),
    search_text: searchText(details),
    ...details,
  };
}

async function insertSome(
  tx: Db,
  scope: Scope,
  customers: NewCustomer[],
  now: Instant,
): Promise<void> {
  const company_key = scope.companyKey;
  const inserted = await tx
    .insertInto('customers')
    .values(
      customers.map(customer => ({
        id: customer.id,
        company_key,
        portal_password: customer.portal_password ?? null,
        status_changed_at: now,
        created_at: now,
        ...detailColumns(customer),
      })),
    )
    .returning(['id', 'key'])
    .execute();
  const keys = new Map(inserted.map(row => [row.id, row.key]));
  const keyOf = (id: string): number => keys.get(id) as number;

  const subscriptions = customers.map(customer => ({
    company_key,
    customer_key: keyOf(customer.id),
    area_key: customer.area_key,
    agent_key: customer.agent_key,
    package_key: customer.package_key,
    connected: flag(customer.status === 'connected'),
    registration_date: customer.registration_date,
    old_balance: customer.old_balance,
    own_price: customer.own_price ?? null,
  }));
  await tx.insertInto('subscriptions').values(subscriptions).execute();
}

/** The caller holds the company's lock, and has checked the boxes and the keys. */
export async function insertCustomers(
  tx: Db,
  scope: Scope,
  customers: NewCustomer[],
  now: Instant,
): Promise<void> {
  for (let start = 0; start < customers.length; start += ROWS_PER_STATEMENT) {
    await insertSome(tx, scope, customers.slice(start, start + ROWS_PER_STATEMENT), now);
  }
}
