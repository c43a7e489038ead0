import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { keyFileIn } from '../../../server/running/data/secretKey';
import { sqliteFileIn } from '../../../server/plumbing/db/sqlite';
import { keepBooks, PORTAL_PASSWORD, portalPasswordOf, readBooks } from '../../support/books';
import { paymentOf } from '../../support/company';
import { runCommand, startServer, type ServerProcess } from '../../support/serverProcess';

let server: ServerProcess;
let company: Awaited<ReturnType<typeof keepBooks>>;
let backedUp: object;
let backup: string;
let original: string;

const beside = (name: string) => path.join(original, '..', name);
const books = () => readBooks(server.url, company.admin.token);
const portalPassword = () => portalPasswordOf(server.url, company.admin.token, company.asha);
const restore = (args: string[], settings = {}) =>
  runCommand(['restore', ...args], { DATA_DIR: original, ...settings });
const refusal = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

beforeEach(async () => {
  server = await startServer({ BACKUP_KEEP: '0' });
  original = server.dataDir;
  company = await keepBooks(server);
  backedUp = await books();
  backup = beside('backup.sqlite');
  await runCommand(['backup', backup], { DATA_DIR: original });
  await company.agent.post('/payments', paymentOf(company.asha, '1'));
});
afterEach(() => server.dispose());

test('live data is replaced only when asked and unused, and can be brought back', async () => {
  const later = await books();
  expect(await restore([backup, '--replace'])).toEqual(refusal('Stop it first'));
  // Leaves the last payment in the log alone.
  await server.kill();
  expect(await restore([backup])).toEqual(refusal('--replace'));

  const { output } = await restore([backup, '--replace']);
  await server.start();
  expect(await books()).toEqual(backedUp);

  await server.stop();
  await restore([sqliteFileIn(/kept in (.*)/.exec(output)[1]), '--replace']);
  await server.start();
  expect(await books()).toEqual(later);
});

test('the log of a lost database is not played into the backup', async () => {
  await server.kill();
  fs.rmSync(sqliteFileIn(original));
  expect((await restore([backup])).code).toBe(0);
  await server.start();
  expect(await books()).toEqual(backedUp);
});

test('on a new machine the backup needs its key, and then reveals a portal password', async () => {
  const fresh = { DATA_DIR: beside('fresh') };
  expect(await restore([backup], fresh)).toEqual(refusal('needs its key'));
  expect((await restore([backup, '--key', keyFileIn(original)], fresh)).code).toBe(0);
  await server.restart(fresh);
  expect(await books()).toEqual(backedUp);
  expect(await portalPassword()).toBe(PORTAL_PASSWORD);
});

test('a key that a new machine made for itself is kept with what it replaces', async () => {
  const fresh = { DATA_DIR: beside('fresh') };
  await server.restart(fresh);
  await server.stop();
  const ownKey = fs.readFileSync(keyFileIn(fresh.DATA_DIR));
  expect(await restore([backup, '--replace'], fresh)).toEqual(refusal('does not fit'));
  const { output } = await restore([backup, '--replace', '--key', keyFileIn(original)], fresh);
  expect(fs.readFileSync(keyFileIn(/kept in (.*)/.exec(output)[1]))).toEqual(ownKey);
  await server.start();
  expect(await portalPassword()).toBe(PORTAL_PASSWORD);
});

test('a lost key costs the portal passwords and nothing else', async () => {
  const fresh = { DATA_DIR: beside('fresh') };
  expect((await restore([backup, '--lost-key'], fresh)).code).toBe(0);
  await server.restart(fresh);
  expect(await portalPassword()).toBe('');
  expect(await company.balanceOf(company.asha)).toBe('420.50');
});

test('a file that fails a check changes nothing', async () => {
  await server.stop();
  const bytes = fs.readFileSync(backup);
  const fileOf = (name: string, content: Buffer | string, statement?: string) => {
    fs.writeFileSync(beside(name), content);
    if (statement) {
      new Sqlite(beside(name)).exec(statement).close();
    }
    return beside(name);
  };
  const folder = () =>
    fs
      .readdirSync(original)
      .map(name => [name, fs.readFileSync(path.join(original, name), 'base64')]);
  const before = folder();
  for (const [file, words, settings] of [
    [fileOf('text', 'name,phone\n'.repeat(100)), 'is no database'],
    [fileOf('empty', ''), 'not a Cable Manager database'],
    [fileOf('foreign', '', 'create table customers (a)'), 'not a Cable Manager database'],
    [fileOf('cut', bytes.subarray(0, bytes.length / 2)), 'damaged'],
    [fileOf('holed', Buffer.from(bytes).fill(0, 40_960, 45_056)), 'damaged'],
    [fileOf('newer', bytes, 'insert into migrations values (999)'), 'newer version'],
    [backup, 'does not fit', { SECRET_KEY: 'ab'.repeat(32) }],
  ] as [string, string, object?][]) {
    expect(await restore([file, '--replace'], settings)).toEqual(refusal(words));
  }
  expect(folder()).toEqual(before);
});
