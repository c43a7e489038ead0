// What BACKUP_DIR holds. Each backup carries a serial number, since a clock can misdate its name.
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Instant } from '../../../src/lib/domain/calendar';
import { firstCompanyIn, inspect, withSqlite } from './inspect';
import { isBackup, isDaily, isDraft } from './names';

interface Backup {
  file: string;
  /** 0 for those of release 1.0.0. */
  serial: number;
  companyId?: string;
  lastPayment?: { key: number; id: string };
}

function filesIn(folder: string, passes: (name: string) => boolean): string[] {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names.filter(passes).map(name => path.join(folder, name));
}

function orElse<T>(fallback: T, attempt: () => T): T {
  try {
    return attempt();
  } catch {
    return fallback;
  }
}

function backupAt(file: string): Backup {
  return withSqlite(file, connection => ({
    file,
    serial: connection.pragma('user_version', { simple: true }) as number,
    companyId: firstCompanyIn(connection),
    lastPayment: connection
      .prepare<[], Backup['lastPayment']>('select key, id from payments order by key desc limit 1')
      .get(),
  }));
}

/** Newest first. A file that cannot be read is no backup, and is left alone. */
function backupsIn(folder: string, passes = isBackup): Backup[] {
  const payments = (backup: Backup): number => backup.lastPayment?.key ?? 0;
  return filesIn(folder, passes)
    .flatMap(file => orElse([], () => [backupAt(file)]))
    .sort((a, b) => b.serial - a.serial || payments(b) - payments(a) || (a.file < b.file ? 1 : -1));
}

function isWhole({ file }: Backup): boolean {
  return orElse(false, () => Boolean(inspect(file, file)));
}

/** Whether `later` grew out of the same books, and so has every payment that `earlier` has. */
function continues(later: Backup, { companyId, lastPayment }: Backup): boolean {
  const holds = (payment: object): unknown =>
    withSqlite(later.file, connection =>
      connection.prepare('select 1 from payments where key = :key and id = :id').get(payment),
    );
  return (
    (!companyId || later.companyId === companyId) &&
    (!lastPayment || orElse(false, () => Boolean(holds(lastPayment))))
  );
}

export function numberAsLatest(file: string, folder: string): void {
  const serial = (backupsIn(folder)[0]?.serial ?? 0) + 1;
  withSqlite(file, connection => connection.pragma(`user_version = ${serial}`));
}

export function isLatestDailyOf(now: Instant, folder: string): boolean {
  const [latest] = backupsIn(folder, isDaily);
  return path.basename(latest?.file ?? '').includes(now.slice(0, 10));
}

/** The newest that has a company and passes every check. */
export function latestGoodBackupIn(folder: string): string | undefined {
  return backupsIn(folder).find(backup => backup.companyId && isWhole(backup))?.file;
}

export function removeDrafts(folder: string): void {
  filesIn(folder, isDraft).forEach(file => rmSync(file));
}

/**
 * Keeps the latest `count` daily backups. An older one goes only if a whole one that stays has all
 * its payments, so the last of other books, or of those that a restore replaced, is never lost.
 */
export function rotateDailies(folder: string, count: number): void {
  const dailies = backupsIn(folder, isDaily);
  const kept = dailies.slice(0, count);
  for (const old of dailies.slice(count)) {
    // The latest was checked as it was written.
    if (kept.some((each, at) => continues(each, old) && (at === 0 || isWhole(each)))) {
      rmSync(old.file);
    } else {
      kept.push(old);
    }
  }
}
