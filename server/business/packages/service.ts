import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Instant } from '../../../src/lib/domain/calendar';
import { toMoney } from '../../../src/lib/domain/money';
import type { PackageInput } from '../../../src/lib/domain/routes/packages';
import type { Package } from '../../../src/lib/domain/types/records';
import { writeRecords } from '../../plumbing/db/companyLock';
import { createOnce, type Saved } from '../../plumbing/db/createOnce';
import type { Db } from '../../plumbing/db/database';
import type { Tables } from '../../plumbing/db/tables';
import { found, HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { hasCustomers } from '../ledger/scoping';
import { archive, liveKey, requireFreeName } from '../records/named';
import { nameColumns, optionalText } from '../records/storedText';
import { findPackage } from './queries';

function columnsOf(
  input: PackageInput,
): Omit<Insertable<Tables['packages']>, 'id' | 'company_key' | 'created_at'> {
  return {
    ...nameColumns(input.name),
    monthly_price: toMoney(input.monthly_price),
    channel_count: input.channel_count ?? null,
    description: optionalText(input.description),
  };
}

/** Answers the new package's key. The caller holds the company's lock. */
export async function insertPackage(
  tx: Db,
  scope: Scope,
  input: PackageInput,
  now: Instant,
): Promise<number> {
  const { id = randomUUID(), name } = input;
  await requireFreeName(tx, scope, 'packages', { id, name });
  const row = { ...columnsOf(input), id, company_key: scope.companyKey, created_at: now };
  return (await tx.insertInto('packages').values(row).returning('key').executeTakeFirstOrThrow())
    .key;
}

export function createPackage(
  { database, clock }: Services,
  scope: Scope,
  input: PackageInput,
): Promise<Saved<Package>> {
  const { id = randomUUID() } = input;
  return writeRecords(database, scope, tx =>
    createOnce(
      () => findPackage(tx, scope, id),
      () => insertPackage(tx, scope, { ...input, id }, clock()),
    ),
  );
}

export function changePackage(
  { database }: Services,
  scope: Scope,
  id: string,
  change: Partial<PackageInput>,
): Promise<Package> {
  return writeRecords(database, scope, async tx => {
    const key = found(await liveKey(tx, scope, 'packages', id), 'package');
    const changed = { ...found(await findPackage(tx, scope, id), 'package'), ...change };
    await requireFreeName(tx, scope, 'packages', { id, name: changed.name });
    await tx.updateTable('packages').set(columnsOf(changed)).where('key', '=', key).execute();
    return found(await findPackage(tx, scope, id), 'package');
  });
}

export function deletePackage({ database }: Services, scope: Scope, id: string): Promise<void> {
  return writeRecords(database, scope, async tx => {
    const key = found(await liveKey(tx, scope, 'packages', id), 'package');
    if (await hasCustomers(tx, scope, 'package_key', key)) {
      throw new HttpError('IN_USE', 'Customers use this package. Give them another one first.');
    }
    await archive(tx, 'packages', key);
  });
}
