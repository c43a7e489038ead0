import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Client } from 'pg';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(POSTGRES_URL);

async function runOnPostgres(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: a schema of its own given a PostgreSQL address, else SQLite. */
export async function scratchDatabase(postgresUrl: string | null = POSTGRES_URL ?? null) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'cable-manager-'));
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const environment: { DATA_DIR: string; DATABASE_URL?: string } = {
    DATA_DIR: path.join(folder, 'data'),
  };
  if (postgresUrl) {
    await runOnPostgres(postgresUrl, `create schema ${schema}`);
    const url = new URL(postgresUrl);
    url.searchParams.set('options', `-csearch_path=${schema}`);
    environment.DATABASE_URL = url.href;
  }
  const remove = async () => {
    rmSync(folder, { recursive: true, force: true });
    if (postgresUrl) {
      await runOnPostgres(postgresUrl, `drop schema ${schema} cascade`);
    }
  };
  return { environment, remove };
}
