import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { backUpByHand, backUpDaily } from '../../../server/running/backups/backUp';
import { inspect } from '../../../server/running/backups/inspect';
import { scheduleBackups } from '../../../server/running/backups/schedule';
import { sqliteFileIn } from '../../../server/plumbing/db/sqlite';
import { readSettings } from '../../../server/plumbing/settings';
import { keepBooks } from '../../support/books';
import { openCompany } from '../../support/company';
import { startTestServer } from '../../support/server';
import { runCommand, startServer, type ServerProcess } from '../../support/serverProcess';

const day = (number: number) => `2026-01-${String(number).padStart(2, '0')}`;
const daily = (number: number) => `daily-${day(number)}.sqlite`;

describe('beside a server process', () => {
  let server: ServerProcess;
  const settings = () => readSettings({ DATA_DIR: server.dataDir });
  const backups = () => fs.readdirSync(settings().backupDir).sort();
  const backUpOn = (number: number) => backUpDaily(settings(), `${day(number)}T01:00:00.000Z`);

  beforeEach(async () => {
    server = await startServer();
    await keepBooks(server);
  });
  afterEach(() => server.dispose());

  test('the command writes one whole, owner-only file, and overwrites none', async () => {
    const file = path.join(server.dataDir, '../copies/books.sqlite');
    const backUp = () => runCommand(['backup', file], { DATA_DIR: server.dataDir });
    expect(await backUp()).toEqual({ code: 0, output: expect.stringContaining(file) });
    expect(fs.readdirSync(path.dirname(file))).toEqual(['books.sqlite']);
    expect(fs.statSync(file).mode.toString(8).slice(-3)).toBe('600');
    expect(inspect(file, file)).toMatchObject({ customers: 2, payments: 2 });
    expect(await backUp()).toEqual({ code: 1, output: expect.stringContaining('exists already') });
  });

  test('a start makes up for a missed day once, unless BACKUP_KEEP is 0', async () => {
    await server.restart({ BACKUP_KEEP: '0' });
    await server.restart({ BACKUP_KEEP: '' });
    const [, file] = await server.waitForOutput(/Backed up to (.*daily.*)\n/);
    const { ino } = fs.statSync(file);
    await server.restart();
    await server.restart();
    expect(fs.statSync(file).ino).toBe(ino);
    expect(server.output.split(`Backed up to ${file}`)).toHaveLength(2);
  });

  test('the last seven days are kept, with manual backups and without drafts', async () => {
    const manual = path.basename(await backUpByHand(settings()));
    fs.writeFileSync(path.join(settings().backupDir, `${daily(1)}.99.partial`), 'half');
    for (let number = 1; number <= 9; number++) {
      await backUpOn(number);
    }
    expect(backups()).toEqual([...[3, 4, 5, 6, 7, 8, 9].map(daily), manual]);

    await backUpByHand({ ...settings(), backupKeep: 1 });
    expect(backups()).toHaveLength(9);
    await backUpOn(1);
    expect(backups()).toContain(daily(1));
  });

  test('a damaged database gives no backup, and costs no earlier one', async () => {
    await backUpOn(1);
    await server.stop();
    const file = sqliteFileIn(server.dataDir);
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(file, bytes.fill(7, bytes.length / 2));
    await expect(backUpDaily({ ...settings(), backupKeep: 1 })).rejects.toThrow(
      /malformed|damaged/,
    );
    expect(backups()).toEqual([daily(1)]);
  });

  test('a server that lost its database points to the backups instead of starting afresh', async () => {
    await backUpOn(1);
    await server.stop();
    fs.rmSync(sqliteFileIn(server.dataDir));
    await expect(server.start()).rejects.toThrow(/cable-manager restore .*daily-2026-01-01/);
  });

  test('an upgrade is backed up first, and does not happen if that fails', async () => {
    await server.stop();
    let openServices;
    jest.isolateModules(() => {
      require('../../../server/plumbing/migrations').MIGRATIONS.push(() => [
        'create table later (a text)',
      ]);
      ({ openServices } = require('../../../server/running/serving/start'));
    });
    const live = sqliteFileIn(server.dataDir);
    const { schema } = inspect(live, live);
    const upgrade = async (changes = {}) =>
      (await openServices({ ...settings(), ...changes }, { log: () => {} })).database.close();

    await expect(upgrade({ backupDir: path.join(__filename, 'backups') })).rejects.toThrow(
      'No backup',
    );
    expect(inspect(live, live).schema).toBe(schema);

    await upgrade();
    await upgrade();
    expect(inspect(live, live).schema).toBe(schema + 1);
    expect(backups()).toEqual([expect.stringMatching(/^before-upgrade/)]);
    expect(inspect(path.join(settings().backupDir, backups()[0]), 'It')).toMatchObject({
      schema,
      payments: 2,
    });
  });
});

test('a running server backs up each day once it has a company, and tries again after a failure', async () => {
  const server = await startTestServer({ DATABASE_URL: '' });
  const { services } = server;
  const take = jest.fn(() => backUpDaily(services.settings, server.now));
  take.mockRejectedValueOnce(new Error('The disk is away.'));
  const stop = scheduleBackups(services, take, 5);
  const logged = async (words: string) => {
    while (!server.output.includes(words)) {
      await sleep(5);
    }
    await sleep(50);
  };
  try {
    await sleep(50);
    expect(take).not.toHaveBeenCalled();
    await openCompany(server);
    await logged('daily-2026-03-15');
    server.passMinutes(24 * 60);
    await logged('daily-2026-03-16');
    expect(take).toHaveBeenCalledTimes(3);
    expect(server.output).toContain('will be tried again. The disk is away.');
  } finally {
    stop();
    await server.dispose();
  }
});
