import { currentZoneName, ianaName, isCountry } from '../../../../src/lib/domain/places';
import { uniqueKey } from '../../../../src/lib/domain/search';
import type { Db } from '../../db/database';
import { COLUMN_TYPES } from '../columnTypes';
import type { Migration } from '../step';

async function nameDeletedAgents(tx: Db): Promise<void> {
  const deleted = await tx
    .selectFrom('agents')
    .select(['key', 'username'])
    .where('archived', '=', 1)
    .execute();
  for (const { key, username } of deleted) {
    await tx
      .updateTable('agents')
      .set({ former_username: uniqueKey(username) })
      .where('key', '=', key)
      .execute();
  }
}

/** An abbreviation becomes the zone that Node took it for, whatever was meant, so no day moves. */
function zoneFor(typed: string): string {
  const taken = (): string =>
    new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
  return ianaName(typed) ?? currentZoneName(taken()) ?? typed;
}

/** A currency that is no ISO code cannot be guessed. The owner may correct it in the profile. */
async function mendPlaces(tx: Db): Promise<void> {
  const companies = await tx
    .selectFrom('companies')
    .select(['key', 'time_zone', 'country'])
    .execute();
  for (const { key, time_zone, country } of companies) {
    await tx
      .updateTable('companies')
      .set({
        time_zone: zoneFor(time_zone),
        country: country && isCountry(country) ? country : null,
      })
      .where('key', '=', key)
      .execute();
  }
}

export const accounts: Migration = kind => {
  const { int, text } = COLUMN_TYPES[kind];
  return [
    `alter table users add column role ${text} not null default 'agent'`,
    "update users set role = 'admin' where key not in (select key from agents)",
    `alter table companies add column advance_months ${int} not null default 1`,
    `alter table companies add column stored_bytes ${int} not null default 0`,
    `alter table agents add column former_username ${text}`,
    'create index deleted_agents on agents (former_username) where former_username is not null',
    nameDeletedAgents,
    mendPlaces,
  ];
};
