// A customer as a row under `CUSTOMER_COLUMNS`.
import type { RawBuilder, SqlBool } from 'kysely';
import type { Day, Instant } from '../../../src/lib/domain/calendar';
import type { CustomerDetails } from '../../../src/lib/domain/customerDetails';
import type { Money } from '../../../src/lib/domain/money';
import { balance, price } from '../../business/ledger/scoping';
import type { Db } from '../../plumbing/db/database';
import type { Flag } from '../../plumbing/db/tables/common';
import type { Value } from '../workbooks/writer';
import { PAGE, type Extract } from './extract';

export interface ExportedCustomer extends CustomerDetails {
  key: number;
  area: string;
  agent: string;
  package: string;
  price: Money;
  own_price: Money | null;
  old_balance: Money;
  balance: Money;
  connected: Flag;
  registration_date: Day;
  created_at: Instant;
  closed_at: Instant | null;
  last_paid_at: Instant | null;
}

/** The first `PAGE` who pass a condition on `subscriptions as s`. */
export function customerRows(db: Db, condition: RawBuilder<SqlBool>): Promise<ExportedCustomer[]> {
  return db
    .selectFrom('subscriptions as s')
    .innerJoin('customers as c', 'c.key', 's.customer_key')
    .innerJoin('areas as a', 'a.key', 's.area_key')
    .innerJoin('packages as p', 'p.key', 's.package_key')
    .innerJoin('users as u', 'u.key', 's.agent_key')
    .select(['c.key', 'c.name', 'box_number', 'phone', 'address', 'id_number', 'portal_username'])
    .select(['notes', 'c.created_at', 'a.name as area', 'u.name as agent', 'p.name as package'])
    .select([price.as('price'), 'own_price', 'old_balance', balance.as('balance'), 'last_paid_at'])
    .select(['registration_date', 'connected', 'closed_at'])
    .where(condition)
    .orderBy('s.customer_key')
    .limit(PAGE)
    .execute();
}

export function customerCells(customer: ExportedCustomer, shown: Extract['shown']): Value[] {
  const { own_price, closed_at } = customer;
  const status = customer.connected ? 'Connected' : 'Disconnected';
  return [
    customer.name,
    customer.box_number,
    customer.phone,
    customer.address,
    customer.area,
    customer.agent,
    customer.package,
    { money: customer.price },
    { money: customer.balance },
    { day: customer.registration_date },
    closed_at ? 'Closed' : status,
    customer.id_number,
    customer.portal_username,
    own_price === null ? null : { money: own_price },
    closed_at && { day: shown(closed_at).day },
    customer.notes,
  ];
}
