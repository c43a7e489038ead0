import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createMailer, type Mailer } from './accounts/mailer';
import { buildApp } from './app';
import { migrate } from './db/migrate';
import { openDatabase } from './db/open';
import { loadSecretKey } from './secretKey';
import { systemClock, type Clock, type Log, type Services } from './services';
import type { Settings } from './settings';
import { dependingOn } from './startupError';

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
    await dependingOn(storage, () => migrate(database));
    const secretKey = await dependingOn('DATA_DIR', () => loadSecretKey(database, settings));
    return { settings, database, clock, mailer, secretKey, log };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function startServer(
  settings: Settings,
  options: StartOptions = {},
): Promise<RunningServer> {
  const services = await openServices(settings, options);
  const app = await buildApp(services, options.webRoot);
  const stop = async (): Promise<void> => {
    await app.close();
    await services.database.close();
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
