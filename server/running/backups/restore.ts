import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { sqliteFileIn } from '../../plumbing/db/sqlite';
import { SCHEMA_VERSION } from '../../plumbing/migrations/migrate';
import { systemClock } from '../../plumbing/services';
import type { Settings } from '../../plumbing/settings';
import { failingAs, StartupError } from '../../plumbing/startupError';
import { claimData, requireOwner, syncToDisk } from '../data/dataFolder';
import { configuredKey, keyFileIn, keyFits, readKeyFile, writeKeyFile } from '../data/secretKey';
import { inspect, withSqlite, type Contents } from './inspect';
import { stamp } from './names';

// A log left beside the restored file would be played into it.
const SUFFIXES = ['', '-wal', '-shm', '-journal'];

export interface RestoreOptions {
  replace?: boolean;
  /** A key file. */
  key?: string;
  lostKey?: boolean;
}

interface Restored extends Contents {
  keptIn: string | null;
}

function partsOf(database: string): string[] {
  return SUFFIXES.map(suffix => database + suffix).filter(part => existsSync(part));
}

function discard(database: string): void {
  partsOf(database).forEach(part => rmSync(part));
}

function copyIn(file: string, draft: string): void {
  discard(draft);
  // A database that was set aside after a crash has its last payments in its log.
  for (const suffix of ['', '-wal'].filter(each => existsSync(file + each))) {
    copyFileSync(file + suffix, draft + suffix);
    chmodSync(draft + suffix, 0o600);
  }
}

/** Gives the key to put into DATA_DIR, if one was brought along. */
function checkKey(settings: Settings, digest: string, keyFile?: string): Buffer | null {
  const brought = keyFile ? readKeyFile(keyFile) : null;
  // SECRET_KEY wins over any file once the server starts.
  const key = settings.secretKey || !brought ? configuredKey(settings) : brought;
  if (!key || !keyFits(key, digest) || (brought && !keyFits(brought, digest))) {
    throw new StartupError(
      `${key ? 'The key does not fit this backup' : 'This backup needs its key'}. Give its secret.key with --key, or its SECRET_KEY. If the key is gone, --lost-key restores all but the portal passwords.`,
    );
  }
  return brought;
}

/** The next start then takes whichever key it is given, or makes one. */
function forgetKey(draft: string): void {
  withSqlite(draft, connection =>
    connection.exec(
      'update customers set portal_password = null; delete from codes; delete from key_check',
    ),
  );
}

/** Moves the present database, with a copy of its key, into a new folder. */
function setAside(dataDir: string, replacingKey: boolean): string | null {
  const parts = partsOf(sqliteFileIn(dataDir));
  const hasKey = existsSync(keyFileIn(dataDir));
  if (parts.length === 0 && !(hasKey && replacingKey)) {
    return null;
  }
  const folder = path.join(dataDir, `replaced-${stamp(systemClock())}`);
  mkdirSync(folder, { mode: 0o700 });
  if (hasKey) {
    copyFileSync(keyFileIn(dataDir), keyFileIn(folder));
    syncToDisk(keyFileIn(folder));
  }
  parts.forEach(part => renameSync(part, path.join(folder, path.basename(part))));
  syncToDisk(folder);
  return folder;
}

/** Every check runs on a copy, before anything in use is touched. */
function putInPlace(settings: Settings, file: string, options: RestoreOptions): Restored {
  const { dataDir } = settings;
  const live = sqliteFileIn(dataDir);
  if (existsSync(live) && !options.replace) {
    throw new StartupError(
      `${dataDir} has a database already. Add --replace to set it aside and restore the backup.`,
    );
  }
  const draft = `${live}.restoring`;
  try {
    copyIn(file, draft);
    const contents = inspect(draft, file);
    if (contents.schema > SCHEMA_VERSION) {
      throw new StartupError(
        `${file} was made by a newer version of Cable Manager. Restore it with that version.`,
      );
    }
    if (options.lostKey) {
      forgetKey(draft);
    }
    // A database has no digest between a restore without its key and its next start.
    const isKeyed = !options.lostKey && contents.keyDigest;
    const key = isKeyed ? checkKey(settings, contents.keyDigest, options.key) : null;
    syncToDisk(draft);

    const keptIn = setAside(dataDir, key !== null);
    if (key) {
      writeKeyFile(keyFileIn(dataDir), key);
    }
    renameSync(draft, live);
    syncToDisk(dataDir);
    return { ...contents, keptIn };
  } finally {
    discard(draft);
  }
}

export function restore(
  settings: Settings,
  file: string,
  options: RestoreOptions,
): Promise<Restored> {
  return failingAs('The restore failed', async () => {
    if (settings.databaseUrl) {
      throw new StartupError('DATABASE_URL is set. Restore PostgreSQL with pg_restore.');
    }
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
      throw new StartupError(`There is no file at ${file}.`);
    }
    requireOwner(settings.dataDir);
    const release = claimData(settings.dataDir);
    try {
      return putInPlace(settings, file, options);
    } finally {
      release();
    }
  });
}
