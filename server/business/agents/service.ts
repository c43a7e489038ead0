import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { AgentInput } from '../../../src/lib/domain/routes/agents';
import { fold, uniqueKey } from '../../../src/lib/domain/search';
import type { Agent } from '../../../src/lib/domain/types/records';
import { writeRecords } from '../../plumbing/db/companyLock';
import { createOnce, type Saved } from '../../plumbing/db/createOnce';
import type { Db } from '../../plumbing/db/database';
import { keyOf } from '../../plumbing/db/expressions';
import type { Tables } from '../../plumbing/db/tables';
import { flag } from '../../plumbing/db/tables/common';
import { found, invalid, HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { hashPassword, passwordMatches } from '../accounts/passwords';
import { endTokens, replacePassword } from '../accounts/tokens';
import { archive, liveKey, requireFreeName } from '../records/named';
import { sortName, storedPhone } from '../records/storedText';
import { assignableAgent, findAgent } from './queries';

function columnsOf(
  input: Omit<AgentInput, 'password'>,
): Omit<Insertable<Tables['agents']>, 'id' | 'company_key' | 'created_at'> {
  const phone = storedPhone(input.phone);
  return {
    phone,
    username: input.username.trim(),
    unique_name: uniqueKey(input.username),
    sort_name: sortName(input.name),
    search_text: [input.name, input.username, phone].map(fold).join('\n'),
    active: flag(input.active ?? true),
  };
}

async function liveAgent(tx: Db, scope: Scope, id: string): Promise<{ key: number; agent: Agent }> {
  const key = found(await liveKey(tx, scope, 'agents', id), 'agent');
  return { key, agent: found(await findAgent(tx, scope, id), 'agent') };
}

/** Nothing for the password that the agent has already, so that a replayed change signs nobody out. */
async function hashIfNew(
  db: Db,
  scope: Scope,
  id: string,
  password: string,
): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('password_hash')
    .where('key', '=', keyOf('agents', scope, id))
    .executeTakeFirst();
  return (await passwordMatches(found(user, 'agent').password_hash, password))
    ? undefined
    : hashPassword(password);
}

export async function createAgent(
  { database, clock }: Services,
  scope: Scope,
  input: AgentInput,
): Promise<Saved<Agent>> {
  const { id = randomUUID() } = input;
  const password_hash = await hashPassword(input.password);
  const insert = async (tx: Db): Promise<void> => {
    await requireFreeName(tx, scope, 'agents', { id, name: input.username });
    const origin = { company_key: scope.companyKey, created_at: clock() };
    const { key } = await tx
      .insertInto('users')
      .values({
        ...origin,
        id: randomUUID(),
        role: 'agent',
        name: input.name.trim(),
        verified: 1,
        password_hash,
      })
      .returning('key')
      .executeTakeFirstOrThrow();
    await tx
      .insertInto('agents')
      .values({ ...origin, ...columnsOf(input), key, id })
      .execute();
  };
  return writeRecords(database, scope, tx =>
    createOnce(
      () => findAgent(tx, scope, id),
      () => insert(tx),
    ),
  );
}

export async function changeAgent(
  { database }: Services,
  scope: Scope,
  id: string,
  change: Partial<AgentInput>,
): Promise<Agent> {
  const passwordHash =
    change.password && (await hashIfNew(database.read, scope, id, change.password));
  return writeRecords(database, scope, async tx => {
    const { key, agent } = await liveAgent(tx, scope, id);
    const changed = { ...agent, ...change };
    await requireFreeName(tx, scope, 'agents', { id, name: changed.username });
    await tx
      .updateTable('users')
      .set({ name: changed.name.trim() })
      .where('key', '=', key)
      .execute();
    await tx.updateTable('agents').set(columnsOf(changed)).where('key', '=', key).execute();
    if (passwordHash) {
      await replacePassword(tx, key, passwordHash);
    }
    return found(await findAgent(tx, scope, id), 'agent');
  });
}

/** Their tokens stay, like a deactivated agent's, so that queued cash can still be handed in. */
export function deleteAgent({ database }: Services, scope: Scope, id: string): Promise<void> {
  return writeRecords(database, scope, async tx => {
    const { key, agent } = await liveAgent(tx, scope, id);
    if (agent.area_count + agent.customer_count > 0) {
      throw new HttpError(
        'IN_USE',
        "Move this agent's areas and customers to another agent first.",
      );
    }
    await tx.updateTable('agents').set({ active: 0 }).where('key', '=', key).execute();
    await archive(tx, 'agents', key);
  });
}

export function signOutAgent({ database }: Services, scope: Scope, id: string): Promise<void> {
  return database.write(async tx => {
    const agent = await tx
      .selectFrom('agents')
      .select('key')
      .where('key', '=', keyOf('agents', scope, id))
      .executeTakeFirst();
    await endTokens(tx, found(agent, 'agent').key);
  });
}

export function transferWork(
  { database }: Services,
  scope: Scope,
  id: string,
  toAgentId: string,
): Promise<Agent> {
  return writeRecords(database, scope, async tx => {
    const from = found(await liveKey(tx, scope, 'agents', id), 'agent');
    const to = await assignableAgent(tx, scope, { id: toAgentId, field: 'to_agent_id' });
    if (to === from) {
      throw invalid('to_agent_id', 'Choose another agent.');
    }
    for (const table of ['areas', 'subscriptions'] as const) {
      await tx
        .updateTable(table)
        .set({ agent_key: to })
        .where('company_key', '=', scope.companyKey)
        .where('agent_key', '=', from)
        .execute();
    }
    return found(await findAgent(tx, scope, id), 'agent');
  });
}
