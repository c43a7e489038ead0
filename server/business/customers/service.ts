import { randomUUID } from 'node:crypto';
import { dayIn, type Day, type Instant } from '../../../src/lib/domain/calendar';
import { toMoney } from '../../../src/lib/domain/money';
import type { CustomerInput } from '../../../src/lib/domain/routes/customers';
import { uniqueKey } from '../../../src/lib/domain/search';
import type { Customer } from '../../../src/lib/domain/types/customers';
import { decrypt, encrypt } from '../../plumbing/cipher';
import { writeRecords } from '../../plumbing/db/companyLock';
import { createOnce, type Saved } from '../../plumbing/db/createOnce';
import type { Db } from '../../plumbing/db/database';
import { flag } from '../../plumbing/db/tables/common';
import { found, referenced, HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { assignableAgent } from '../agents/queries';
import { liveArea } from '../areas/queries';
import { lockLedger, setOldBalance, type Ledger } from '../ledger/entries';
import { liveKey } from '../records/named';
import { findCustomer } from './queries';
import { identityColumns, insertCustomers, type NewCustomer } from './rows';

type Placement = Pick<NewCustomer, 'area_key' | 'agent_key' | 'package_key'>;

/** A new area brings its agent, unless the request names one. */
async function placementOf(
  tx: Db,
  scope: Scope,
  input: Pick<CustomerInput, 'area_id' | 'package_id' | 'agent_id'>,
  current?: Ledger,
): Promise<Placement> {
  const area = referenced(await liveArea(tx, scope, input.area_id), 'area');
  const package_key = referenced(await liveKey(tx, scope, 'packages', input.package_id), 'package');
  const usualAgent = current?.area_key === area.key ? current.agent_key : area.agent_key;
  const holders = [area.agent_key, current?.agent_key ?? usualAgent];
  const agent_key = input.agent_id
    ? await assignableAgent(tx, scope, { id: input.agent_id, holders })
    : usualAgent;
  return { area_key: area.key, agent_key, package_key };
}

async function requireFreeBox(tx: Db, scope: Scope, id: string, box: string): Promise<void> {
  const other = await tx
    .selectFrom('customers')
    .select('key')
    .where('company_key', '=', scope.companyKey)
    .where('unique_box', '=', uniqueKey(box))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (other) {
    throw new HttpError('DUPLICATE', 'Another customer has this box number.', 'box_number');
  }
}

function sealed(secretKey: Buffer, password: string | null | undefined): string | null {
  return password ? encrypt(secretKey, password) : null;
}

export function createCustomer(
  { database, clock, secretKey }: Services,
  scope: Scope,
  input: CustomerInput,
): Promise<Saved<Customer>> {
  const { id = randomUUID() } = input;
  const insert = async (tx: Db, now: Instant): Promise<void> => {
    const customer: NewCustomer = {
      ...input,
      ...(await placementOf(tx, scope, input)),
      id,
      status: input.status ?? 'connected',
      registration_date: input.registration_date ?? dayIn(scope.timeZone, now),
      old_balance: toMoney(input.old_balance ?? 0),
      portal_password: sealed(secretKey, input.portal_password),
    };
    await requireFreeBox(tx, scope, id, input.box_number);
    await insertCustomers(tx, scope, [customer], now);
  };
  return writeRecords(database, scope, tx =>
    createOnce(
      () => findCustomer(tx, scope, id),
      () => insert(tx, clock()),
    ),
  );
}

export function changeCustomer(
  { database, clock, secretKey }: Services,
  scope: Scope,
  id: string,
  change: Partial<CustomerInput>,
): Promise<Customer> {
  return writeRecords(database, scope, async tx => {
    const now = clock();
    const ledger = found(await lockLedger(tx, scope, id), 'customer');
    const customer = found(await findCustomer(tx, scope, id), 'customer');
    const changed = { ...customer, ...change };
    const placement = await placementOf(
      tx,
      scope,
      { ...changed, agent_id: change.agent_id },
      ledger,
    );
    await requireFreeBox(tx, scope, id, changed.box_number);
    await tx
      .updateTable('customers')
      .set({
        ...identityColumns(changed),
        portal_password:
          change.portal_password === undefined
            ? undefined
            : sealed(secretKey, change.portal_password),
        status_changed_at: changed.status === customer.status ? undefined : now,
      })
      .where('key', '=', ledger.customer_key)
      .execute();
    await tx
      .updateTable('subscriptions')
      .set({
        ...placement,
        connected: flag(changed.status === 'connected'),
        registration_date: changed.registration_date,
      })
      .where('company_key', '=', scope.companyKey)
      .where('customer_key', '=', ledger.customer_key)
      .execute();
    await setOldBalance(tx, ledger, toMoney(changed.old_balance), {
      edited_by_name: scope.userName,
      edited_at: now,
    });
    return found(await findCustomer(tx, scope, id), 'customer');
  });
}

export function reRegister(
  services: Services,
  scope: Scope,
  id: string,
  day?: Day,
): Promise<Customer> {
  const registration_date = day ?? dayIn(scope.timeZone, services.clock());
  return changeCustomer(services, scope, id, { status: 'connected', registration_date });
}

export async function revealPortalPassword(
  db: Db,
  secretKey: Buffer,
  scope: Scope,
  id: string,
): Promise<{ portal_password: string }> {
  const row = await db
    .selectFrom('customers')
    .select('portal_password')
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .executeTakeFirst();
  const stored = found(row, 'customer').portal_password;
  return { portal_password: stored === null ? '' : decrypt(secretKey, stored) };
}
