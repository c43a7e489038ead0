import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { openDatabase } from '../../plumbing/db/open';
import { sqliteFileIn } from '../../plumbing/db/sqlite';
import { createMailer, type Mailer } from '../../plumbing/mailer';
import { migrate } from '../../plumbing/migrations/migrate';
import { systemClock, type Clock, type Log, type Services } from '../../plumbing/services';
import type { Settings } from '../../plumbing/settings';
import { dependingOn, StartupError } from '../../plumbing/startupError';
import { backUpBeforeUpgrade } from '../backups/backUp';
import { dailiesIn } from '../backups/names';
import { requireNotMoved, shareData, type Release } from '../data/dataFolder';
import { loadSecretKey } from '../data/secretKey';
import { buildApp } from './app';

export interface StartOptions {
  /** The built web app. Without it only the API is served. */
  webRoot?: string;
  clock?: Clock;
  mailer?: Mailer;
  log?: Log;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes the requests in flight, then closes the database. */
  stop(): Promise<void>;
}

/** Opens and migrates the database, and checks the key. The caller closes `database`. */
export async function openServices(
  settings: Settings,
  options: StartOptions = {},
): Promise<Services> {
  const { clock = systemClock, log = console.log } = options;
  const mailer = options.mailer ?? createMailer(settings, log);
  const storage = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
  const database = await dependingOn(storage, () => openDatabase(settings));
  try {
    if (database.kind === 'sqlite') {
      const backup = await dependingOn(storage, () =>
        backUpBeforeUpgrade(database, settings, clock()),
      );
      if (backup) {
        log(`Backed up to ${backup} before upgrading the database.`);
      }
    }
    await dependingOn(storage, () => migrate(database));
    const secretKey = await dependingOn('DATA_DIR', () => loadSecretKey(database, settings));
    return { settings, database, clock, mailer, secretKey, log };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Keeps a restore or a move away for as long as the server runs. */
async function holdSqlite({ dataDir, backupDir }: Settings): Promise<Release> {
  requireNotMoved(dataDir);
  const [latest] = await dependingOn('BACKUP_DIR', async () => dailiesIn(backupDir));
  // New books would hide the loss, and their backups would push the real ones out.
  if (latest && !existsSync(sqliteFileIn(dataDir))) {
    throw new StartupError(
      `${dataDir} has no database, but there are backups. Run "cable-manager restore ${path.join(backupDir, latest)}", or move ${backupDir} away to start afresh.`,
    );
  }
  return dependingOn('DATA_DIR', async () => shareData(dataDir));
}

export async function startServer(
  settings: Settings,
  options: StartOptions = {},
): Promise<RunningServer> {
  const release = settings.databaseUrl ? null : await holdSqlite(settings);
  const services = await openServices(settings, options).catch(error => {
    release?.();
    throw error;
  });
  const app = await buildApp(services, options.webRoot);
  const stop = async (): Promise<void> => {
    await app.close();
    await services.database.close();
    release?.();
  };
  const { host } = settings;
  try {
    await dependingOn('PORT and HOST', () => app.listen({ host, port: settings.port }));
  } catch (error) {
    await stop();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  return { url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`, app, services, stop };
}
