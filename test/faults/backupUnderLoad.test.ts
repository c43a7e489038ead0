import path from 'node:path';
import { keyFileIn } from '../../server/running/data/secretKey';
import { PORTAL_PASSWORD, portalPasswordOf, signInAgain } from '../support/books';
import { runCommand, startServer, type ServerProcess } from '../support/serverProcess';
import { startCluster, type Cluster } from './cluster';
import { openTown, periodAt, report } from './town';

let server: ServerProcess;
let cluster: Cluster;

afterEach(async () => {
  await server.dispose();
  await cluster?.dispose();
});

test('a backup taken during payments restores elsewhere, and moves to PostgreSQL, with every balance', async () => {
  server = await startServer({ BACKUP_KEEP: '0' });
  const town = await openTown(server, 20_000);
  const [customer] = (await town.admin.get('/customers?limit=1')).items;
  await town.admin.patch(`/customers/${customer.id}`, { portal_password: PORTAL_PASSWORD });
  const periods = [0, 1, 2, 3, 4, 5].map(periodAt);
  for (const period of periods) {
    await town.bill(period);
    await Promise.all(Array.from({ length: 50 }, () => town.pay()));
  }
  const expectPortalPassword = async () => {
    expect(await portalPasswordOf(server.url, town.admin.token, customer)).toBe(PORTAL_PASSWORD);
  };

  const file = path.join(server.dataDir, '../backup.sqlite');
  const earlier = [...town.acknowledged.keys()];
  const stopPaying = town.keepPaying();
  const backup = await runCommand(['backup', file], { DATA_DIR: server.dataDir });
  const outcomes = await stopPaying();
  expect([backup.code, new Set(outcomes)]).toEqual([0, new Set(['201'])]);

  const DATA_DIR = path.join(server.dataDir, '../new-machine');
  const key = keyFileIn(server.dataDir);
  expect((await runCommand(['restore', file, '--key', key], { DATA_DIR })).code).toBe(0);
  await server.restart({ DATA_DIR });
  await signInAgain(town);
  await town.expectRestored(earlier, periods);
  await expectPortalPassword();

  cluster = await startCluster();
  await server.stop();
  const move = await runCommand(['move-to-postgres'], { DATA_DIR, DATABASE_URL: cluster.url });
  expect(move).toEqual({ code: 0, output: expect.stringContaining('all 20000 balances') });
  await server.start({ DATABASE_URL: cluster.url });
  await town.expectBooks(periods);
  await expectPortalPassword();
  report(`Backup: ${outcomes.length} payments taken meanwhile. ${move.output.split('\n')[0]}`);
}, 300_000);
