import {
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  statfsSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import type { Instant } from '../../../src/lib/domain/calendar';
import type { Database } from '../../plumbing/db/database';
import { SCHEMA_VERSION } from '../../plumbing/migrations/migrate';
import { systemClock } from '../../plumbing/services';
import type { Settings } from '../../plumbing/settings';
import { dependingOn, failingAs, StartupError } from '../../plumbing/startupError';
import {
  claimBackupTurn,
  requireDatabase,
  requireNotMoved,
  requireOwner,
  shareData,
  syncToDisk,
} from '../data/dataFolder';
import { inspect, withSqlite } from './inspect';
import { dailiesIn, dailyName, draftOf, draftsIn, manualName, upgradeName } from './names';

const MEGABYTE = 2 ** 20;
const MOST_SPARE_BYTES = 200 * MEGABYTE;

/** A backup must not be what fills the disk that payments are written to. */
function requireRoom(folder: string, bytes: number): void {
  const { bavail, bsize } = statfsSync(folder);
  const needed = bytes + Math.min(bytes, MOST_SPARE_BYTES);
  if (bavail * bsize < needed) {
    throw new StartupError(
      `The disk of ${folder} is too full for a backup. It needs ${Math.ceil(needed / MEGABYTE)} MB free.`,
    );
  }
}

/** The file gets its name only once it is complete, checked and on disk. */
function writeCopy(source: string, file: string): void {
  const folder = path.dirname(file);
  const draft = draftOf(file);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  try {
    withSqlite(source, connection => {
      const size = connection.prepare(
        'select page_count * page_size from pragma_page_count, pragma_page_size',
      );
      requireRoom(folder, size.pluck().get() as number);
      writeFileSync(draft, '', { mode: 0o600 });
      // One read transaction, which in WAL mode holds up no writer.
      connection.prepare('vacuum into ?').run(draft);
    });
    inspect(draft, `The copy of ${source}`);
    syncToDisk(draft);
    renameSync(draft, file);
    syncToDisk(folder);
  } finally {
    rmSync(draft, { force: true });
  }
}

function backUp({ dataDir, backupDir }: Settings, file: string): Promise<void> {
  return failingAs(`No backup was written to ${file}`, async () => {
    const release = claimBackupTurn(dataDir);
    try {
      // Backups take turns, so any draft was left by one that was killed.
      draftsIn(backupDir).forEach(name => rmSync(path.join(backupDir, name)));
      writeCopy(requireDatabase(dataDir), file);
    } finally {
      release();
    }
  });
}

async function backUpBesideServer(settings: Settings, file: string): Promise<void> {
  if (settings.databaseUrl) {
    throw new StartupError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  }
  requireOwner(settings.dataDir);
  requireDatabase(settings.dataDir);
  requireNotMoved(settings.dataDir);
  const release = await dependingOn('DATA_DIR', async () => shareData(settings.dataDir));
  await backUp(settings, file).finally(release);
}

/** Never replaces or removes another backup. */
export async function backUpByHand(settings: Settings, place?: string): Promise<string> {
  const isFolder =
    !place || place.endsWith('/') || statSync(place, { throwIfNoEntry: false })?.isDirectory();
  const file = path.resolve(place || settings.backupDir, isFolder ? manualName(systemClock()) : '');
  if (existsSync(file)) {
    throw new StartupError(`${file} exists already. Choose another name.`);
  }
  await backUpBesideServer(settings, file);
  return file;
}

export async function backUpDaily(settings: Settings, now = systemClock()): Promise<string> {
  const { backupDir, backupKeep } = settings;
  const today = dailyName(now);
  const file = path.join(backupDir, today);
  await backUpBesideServer(settings, file);
  // Today's stays even if a wrong clock once dated the others in the future.
  const others = dailiesIn(backupDir).filter(name => name !== today);
  for (const name of backupKeep > 0 ? others.slice(backupKeep - 1) : []) {
    rmSync(path.join(backupDir, name), { force: true });
  }
  return file;
}

/** Gives the backup's path, or null if no migration is due. */
export function backUpBeforeUpgrade(
  database: Database,
  settings: Settings,
  now: Instant,
): Promise<string | null> {
  // Under the write lock, so that no other process migrates between the look and the copy.
  return database.write(async tx => {
    const begun = await sql`select 1 from sqlite_schema where name = 'migrations'`.execute(tx);
    if (begun.rows.length === 0) {
      return null;
    }
    const { schema } = await tx
      .selectFrom('migrations')
      .select(row => row.fn.max('version').as('schema'))
      .executeTakeFirstOrThrow();
    if (schema >= SCHEMA_VERSION) {
      return null;
    }
    const file = path.join(settings.backupDir, upgradeName(now, schema));
    await backUp(settings, file);
    return file;
  });
}
