// The books and browsers that release 1.0.0 left in test/fixtures/release-1.0.0.
import fs from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { scratchDatabase } from './scratchDatabase';

export const FIRST_RELEASE = path.resolve('test/fixtures/release-1.0.0');

export const readFixture = (name: string) =>
  fs.readFileSync(path.join(FIRST_RELEASE, name), 'utf8');

/** A copy of the books as that release left them: in PostgreSQL given an address, else in SQLite. */
export async function firstReleaseBooks(postgresUrl?: string | null) {
  const scratch = await scratchDatabase(postgresUrl);
  const { DATA_DIR, DATABASE_URL } = scratch.environment;
  fs.mkdirSync(DATA_DIR);
  for (const name of ['secret.key', ...(DATABASE_URL ? [] : ['cable-manager.sqlite'])]) {
    fs.copyFileSync(path.join(FIRST_RELEASE, name), path.join(DATA_DIR, name));
  }
  if (DATABASE_URL) {
    // Into the test's own schema, and without the lines that only psql reads.
    const dump = readFixture('postgres.sql').replace(/^\\.*|^.*search_path.*|\bpublic\./gm, '');
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  }
  return scratch;
}
