import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { sqliteFileIn } from '../../plumbing/db/sqlite';
import { configuredKey } from '../data/secretKey';
import type { Settings } from '../../plumbing/settings';
import { StartupError } from '../../plumbing/startupError';
import type { Change } from './changes';
import { runAsService, serviceUser } from './service';

function restoreWith(key: string): void {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'cable-manager-'));
  try {
    const keyFile = path.join(folder, 'secret.key');
    const { uid, gid } = serviceUser();
    writeFileSync(keyFile, key);
    [folder, keyFile].forEach(place => chownSync(place, uid, gid));
    if (!runAsService(['restore', '--bucket', '--key', keyFile])) {
      throw new StartupError('Nothing was restored, so the server was not started.');
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Comes before the first start, so that no phone meets a server with empty books. */
export function restoring(key: string, settings: Settings): Change[] {
  if (!settings.bucket) {
    throw new StartupError('--restore needs the bucket, in --backup-url.');
  }
  if (!existsSync(sqliteFileIn(settings.dataDir))) {
    return [{ summary: 'Restore the latest copy in the bucket', make: () => restoreWith(key) }];
  }
  // An earlier run restored them, and they may have taken payments since.
  if (configuredKey(settings)?.toString('hex') === key.toLowerCase()) {
    return [];
  }
  throw new StartupError(
    `${settings.dataDir} holds other books, and setup replaces none. See "Restoring" in docs/backups.md.`,
  );
}
