import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Services } from '../../plumbing/services';
import { dailyName } from './names';

const LOOK_EVERY_MS = 15 * 60_000;

type TakeBackup = (signal: AbortSignal) => Promise<string>;

/** A copy blocks its thread throughout. Unlike a thread, a process can be ended midway at SIGTERM. */
export async function backUpInChild(signal: AbortSignal): Promise<string> {
  // This file runs as part of the command's bundle.
  const command = [__filename, 'backup', '--daily'];
  const { stdout } = await promisify(execFile)(process.execPath, command, { signal });
  return stdout.trim();
}

async function isDue({ settings, clock, database }: Services): Promise<boolean> {
  if (existsSync(path.join(settings.backupDir, dailyName(clock())))) {
    return false;
  }
  // Copies of an empty database would only push real backups out.
  return Boolean(await database.read.selectFrom('companies').select('key').executeTakeFirst());
}

/**
 * Takes a backup whenever today has none. The folder is the only record, so restarts and hours
 * without power neither skip a day nor double one. Gives the function that stops it.
 */
export function scheduleBackups(
  services: Services,
  takeBackup: TakeBackup,
  lookEveryMs = LOOK_EVERY_MS,
): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function look(): Promise<void> {
    try {
      if (await isDue(services)) {
        services.log(await takeBackup(signal));
      }
    } catch (error) {
      const { stderr, message } = error as Error & { stderr?: string };
      if (!signal.aborted) {
        services.log(
          `The daily backup failed, and will be tried again. ${stderr?.trim() || message}`,
        );
      }
    }
  }
  async function run(): Promise<void> {
    while (!signal.aborted) {
      await look();
      await sleep(lookEveryMs, null, { signal }).catch(() => {});
    }
  }
  void run();
  return () => stopping.abort();
}
