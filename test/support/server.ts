import { readSettings } from '../../server/plumbing/settings';
import {
  startServer,
  type RunningServer,
  type StartOptions,
} from '../../server/running/serving/start';
import { Client } from './client';
import { scratchDatabase } from './scratchDatabase';

export const START_TIME = '2026-03-15T06:00:00.000Z';

export interface TestServer extends RunningServer {
  /** The server's clock stands still here until a test moves it. */
  now: string;
  /** All that it logged, console mail included. */
  output: string;
  environment: Record<string, string>;
  anonymous: Client;
  passMinutes(minutes: number): void;
  /** Stops the server and removes its database. */
  dispose(): Promise<void>;
}

/** The whole server in this process, on a free port and an empty database. */
export async function startTestServer(
  settings: Record<string, string> = {},
  options: StartOptions = {},
): Promise<TestServer> {
  const scratch = await scratchDatabase();
  const environment = {
    PORT: '0',
    TRUST_PROXY: 'true',
    SIGNUP: 'open',
    ...scratch.environment,
    ...settings,
  };
  const state = { now: START_TIME, output: '' };
  const running = await startServer(readSettings(environment), {
    clock: () => state.now,
    log: line => (state.output += `${line}\n`),
    ...options,
  });
  return Object.assign(state, running, {
    environment,
    anonymous: new Client(running.url),
    passMinutes: (minutes: number) => {
      state.now = new Date(Date.parse(state.now) + minutes * 60_000).toISOString();
    },
    dispose: async () => {
      await running.stop();
      await scratch.remove();
    },
  });
}

/** One server for all the tests of a file, with its clock put back before each. */
export function serverForFile(
  settings?: Record<string, string>,
  options?: StartOptions,
): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(settings, options);
  });
  beforeEach(() => {
    server.now = START_TIME;
  });
  afterAll(() => server.dispose());
  return () => server;
}
