import { randomUUID } from 'node:crypto';
import { sql, type Insertable } from 'kysely';
import type { Instant } from '../../../src/lib/domain/calendar';
import { cleanText } from '../../../src/lib/domain/cleanText';
import type { AgentChange, AgentInput } from '../../../src/lib/domain/routes/agents';
import { naturalKey, uniqueKey } from '../../../src/lib/domain/search';
import { searchText } from '../../../src/lib/domain/searchRule';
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
import { changeCustomers } from '../events/changes';
import { hasCustomers } from '../ledger/scoping';
import { archive, liveKey, requireFreeName } from '../records/named';
import { storedPhone } from '../records/storedText';
import { assignableAgent, findAgent } from './queries';

function columnsOf(
  input: Omit<AgentInput, 'password'>,
): Omit<Insertable<Tables['agents']>, 'id' | 'company_key' | 'created_at'> {
  const phone = storedPhone(input.phone);
  return {
    phone,
    username: input.username.trim(),
    unique_name: uniqueKey(input.username),
    sort_name: naturalKey(cleanText(input.name)),
    search_text: searchText({ name: input.name, phone, portal_username: input.username }),
    active: flag(input.active ?? true),
  };
}

async function liveAgent(tx: Db, scope: Scope, id: string): Promise<{ key: number; agent: Agent }> {
  const key = found(await liveKey(tx, scope, 'agents', id), 'agent');
  return { key, agent: found(await findAgent(tx, scope, id), 'agent') };
}

/** Deleted agents too, who can still sign in to hand in payments. */
async function userOf(
  db: Db,
  scope: Scope,
  id: string,
): Promise<{ key: number; password_hash: string }> {
  const user = await db
    .selectFrom('users')
    .select(['key', 'password_hash'])
    .where('key', '=', keyOf('agents', scope, id))
    .executeTakeFirst();
  return found(user, 'agent');
}

/** Nothing for the password that the agent has already, so that a replayed change signs nobody out. */
async function hashIfNew(stored: string, password: string): Promise<string | undefined> {
  return (await passwordMatches(stored, password)) ? undefined : hashPassword(password);
}

async function moveWork(
  tx: Db,
  scope: Scope,
  { from, toAgentId, now }: { from: number; toAgentId: string; now: Instant },
): Promise<void> {
  const to = await assignableAgent(tx, scope, { id: toAgentId, field: 'to_agent_id' });
  if (to === from) {
    throw invalid('to_agent_id', 'Choose another agent.');
  }
  await tx
    .updateTable('areas')
    .set({ agent_key: to })
    .where('company_key', '=', scope.companyKey)
    .where('agent_key', '=', from)
    .execute();
  await changeCustomers(tx, scope, {
    who: sql`s.agent_key = ${from}`,
    change: { agent_key: to },
    now,
  });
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
        name: cleanText(input.name),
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
  { database, clock }: Services,
  scope: Scope,
  id: string,
  change: AgentChange,
): Promise<Agent> {
  const { password_hash } = await userOf(database.read, scope, id);
  const passwordHash = change.password && (await hashIfNew(password_hash, change.password));
  return writeRecords(database, scope, async tx => {
    const { key, agent } = await liveAgent(tx, scope, id);
    const changed = { ...agent, ...change };
    await requireFreeName(tx, scope, 'agents', { id, name: changed.username });
    // Before the agent's own row, as the order of locks asks.
    if (change.to_agent_id) {
      await moveWork(tx, scope, { from: key, toAgentId: change.to_agent_id, now: clock() });
    }
    await tx
      .updateTable('users')
      .set({ name: cleanText(changed.name) })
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
    if (agent.area_count > 0 || (await hasCustomers(tx, scope, 'agent_key', key))) {
      throw new HttpError(
        'IN_USE',
        "Move this agent's areas and customers to another agent first.",
      );
    }
    await tx
      .updateTable('agents')
      .set({ active: 0, former_username: uniqueKey(agent.username) })
      .where('key', '=', key)
      .execute();
    await archive(tx, 'agents', key);
  });
}

export function signOutAgent({ database }: Services, scope: Scope, id: string): Promise<void> {
  return database.write(async tx => endTokens(tx, (await userOf(tx, scope, id)).key));
}

/** Ends their tokens, even if the password is the one that they had. */
export async function setAgentPassword(
  { database }: Services,
  scope: Scope,
  id: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.write(async tx =>
    replacePassword(tx, (await userOf(tx, scope, id)).key, passwordHash),
  );
}
