import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { sqliteFileIn } from '../../server/plumbing/db/sqlite';
import { Client, outcomeOf } from '../support/client';
import { openCompany, paymentOf } from '../support/company';
import { expectConsistentLedger } from '../support/ledgerModel';
import { onPostgres } from '../support/scratchDatabase';
import { serverForFile, startTestServer } from '../support/server';

const server = serverForFile();
const onWriter = (statement: string) =>
  server().services.database.write(
    async tx => (await sql.raw(statement).execute(tx)).rows[0] as any,
  );

test('commits are synced to disk', async () => {
  const [question, answer] = onPostgres
    ? ["select current_setting('synchronous_commit') as setting", { setting: 'on' }]
    : [
        'select * from pragma_synchronous, pragma_journal_mode',
        { synchronous: 2, journal_mode: 'wal' },
      ];
  expect(await onWriter(question)).toEqual(answer);
});

test('of writes sent together, a failed one leaves nothing and spoils no other', async () => {
  const { database } = server().services;
  const writes = ['first', 'failed', 'last'].map(bucket =>
    database.write(async tx => {
      await tx.insertInto('rate_limits').values({ bucket, used: -7, resets_at: '2999' }).execute();
      if (bucket === 'failed') {
        throw new Error('Refused');
      }
    }),
  );
  expect((await Promise.allSettled(writes)).map(each => each.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  const stored = await database.read
    .selectFrom('rate_limits')
    .select('bucket')
    .where('used', '=', -7)
    .orderBy('bucket')
    .execute();
  expect(stored).toEqual([{ bucket: 'first' }, { bucket: 'last' }]);
});

(onPostgres ? describe.skip : describe)('SQLite', () => {
  test("a payment waits for another connection's lock while reads go on", async () => {
    const { agent, addCustomer, balanceOf } = await openCompany(server());
    const customer = await addCustomer();
    const other = new Sqlite(sqliteFileIn(server().environment.DATA_DIR));
    other.exec('begin immediate');
    const paying = agent.outcome('POST', '/payments', paymentOf(customer, '100'));
    await sleep(300);
    expect(await balanceOf(customer)).toBe('0.00');
    other.exec('commit').close();
    expect(await paying).toBe('201');
  });

  test('a full disk is a clear error, loses no answered payment, and passes', async () => {
    const { admin, agent, addCustomer } = await openCompany(server());
    const customer = await addCustomer();
    const pay = () =>
      agent.send('POST', '/payments', paymentOf(customer, '1', { note: 'x'.repeat(1000) }));
    // With this cap SQLite fails as it does on a full disk.
    await onWriter(
      `pragma max_page_count = ${(await onWriter('pragma page_count')).page_count + 2}`,
    );
    const outcomes = (await Promise.all(Array.from({ length: 40 }, pay))).map(outcomeOf);
    await onWriter('pragma max_page_count = 1000000');

    expect(outcomes.filter(outcome => outcome !== '201')).toContain('507 STORAGE_FULL');
    expect(outcomes.filter(outcome => !/^(201|507)/.test(outcome))).toEqual([]);
    expect((await pay()).status).toBe(201);
    const model = await expectConsistentLedger(admin, customer.id);
    expect(model.entries).toHaveLength(outcomes.filter(outcome => outcome === '201').length + 1);
    expect(await onWriter('pragma integrity_check')).toEqual({ integrity_check: 'ok' });
    expect(server().output).not.toContain(agent.token);
  });
});

(onPostgres ? describe : describe.skip)('PostgreSQL', () => {
  test('a lost database is a clear 503, and the server recovers by itself', async () => {
    const { admin, addCustomer } = await openCompany(server());
    const payment = paymentOf(await addCustomer(), '100');
    const url = new URL(server().environment.DATABASE_URL);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    const sockets: net.Socket[] = [];
    const relay = net.createServer(near => {
      const far = net.connect(target);
      sockets.push(...[near, far].map(socket => socket.on('error', () => {})));
      near.pipe(far).pipe(near);
    });
    const cut = () => {
      relay.close();
      sockets.splice(0).forEach(socket => socket.destroy());
    };
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const { port } = relay.address() as net.AddressInfo;
    url.host = `127.0.0.1:${port}`;
    const relayed = await startTestServer({ ...server().environment, DATABASE_URL: url.href });
    try {
      const client = new Client(relayed.url, admin.token);
      const inFlight = relayed.services.database.write(async tx => {
        cut();
        await sql`select 1`.execute(tx);
      });
      await expect(inFlight).rejects.toThrow();
      expect(await client.outcome('GET', '/health')).toBe('503 UNAVAILABLE');
      expect(await client.outcome('POST', '/payments', payment)).toBe('503 UNAVAILABLE');

      await once(relay.listen(port, '127.0.0.1'), 'listening');
      expect(await client.outcome('POST', '/payments', payment)).toBe('201');
    } finally {
      await relayed.dispose();
      cut();
    }
  });
});
