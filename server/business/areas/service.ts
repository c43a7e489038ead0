import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import type { Instant } from '../../../src/lib/domain/calendar';
import type { AreaInput } from '../../../src/lib/domain/routes/areas';
import type { Area } from '../../../src/lib/domain/types/records';
import { writeRecords } from '../../plumbing/db/companyLock';
import { createOnce, type Saved } from '../../plumbing/db/createOnce';
import type { Db } from '../../plumbing/db/database';
import { found, HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { assignableAgent } from '../agents/queries';
import { changeCustomers } from '../events/changes';
import { hasCustomers } from '../ledger/scoping';
import { archive, requireFreeName } from '../records/named';
import { nameColumns } from '../records/storedText';
import { findArea, liveArea } from './queries';

/** The caller holds the company's lock. */
export async function insertArea(
  tx: Db,
  scope: Scope,
  input: AreaInput,
  now: Instant,
): Promise<{ key: number; agent_key: number }> {
  const { id = randomUUID(), name } = input;
  const agent_key = await assignableAgent(tx, scope, { id: input.agent_id });
  await requireFreeName(tx, scope, 'areas', { id, name });
  return tx
    .insertInto('areas')
    .values({ ...nameColumns(name), id, agent_key, company_key: scope.companyKey, created_at: now })
    .returning(['key', 'agent_key'])
    .executeTakeFirstOrThrow();
}

export function createArea(
  { database, clock }: Services,
  scope: Scope,
  input: AreaInput,
): Promise<Saved<Area>> {
  const { id = randomUUID() } = input;
  return writeRecords(database, scope, tx =>
    createOnce(
      () => findArea(tx, scope, id, { evenArchived: true }),
      () => insertArea(tx, scope, { ...input, id }, clock()),
    ),
  );
}

export function changeArea(
  { database, clock }: Services,
  scope: Scope,
  id: string,
  change: Partial<AreaInput>,
): Promise<Area> {
  return writeRecords(database, scope, async tx => {
    const area = found(await liveArea(tx, scope, id), 'area');
    const { name = area.name } = change;
    const agent_key = change.agent_id
      ? await assignableAgent(tx, scope, { id: change.agent_id, holders: [area.agent_key] })
      : area.agent_key;
    await requireFreeName(tx, scope, 'areas', { id, name });
    await tx
      .updateTable('areas')
      .set({ ...nameColumns(name), agent_key })
      .where('key', '=', area.key)
      .execute();
    if (agent_key !== area.agent_key) {
      // Customers who were given an agent of their own stay with that agent.
      const who = sql<SqlBool>`s.area_key = ${area.key} and s.agent_key = ${area.agent_key}`;
      await changeCustomers(tx, scope, { who, change: { agent_key }, now: clock() });
    }
    return found(await findArea(tx, scope, id), 'area');
  });
}

export function deleteArea({ database }: Services, scope: Scope, id: string): Promise<void> {
  return writeRecords(database, scope, async tx => {
    const { key } = found(await liveArea(tx, scope, id), 'area');
    if (await hasCustomers(tx, scope, 'area_key', key)) {
      throw new HttpError('IN_USE', 'This area has customers. Move them to another area first.');
    }
    await archive(tx, 'areas', key);
  });
}
