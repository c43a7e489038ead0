import { randomUUID } from 'node:crypto';
import { prepared } from '../../server/plumbing/db/prepared';
import { Client } from '../support/client';
import { openCompany, PASSWORD, paymentOf } from '../support/company';
import { serverForFile } from '../support/server';

const server = serverForFile();
const withHeader = (client: Client, name, value) =>
  new Client(client.url, client.token, { [name]: value });
const keyed = (client, key) => withHeader(client, 'outbox-key', key);
const read = (client, path) => withHeader(client, 'outbox-held', 'true').get(path);

test("a read names the user's own writes that went through, until they are released", async () => {
  const { admin, agent, addCustomer } = await openCompany(server());
  const asha = await addCustomer();
  const [paid, refused] = [randomUUID(), randomUUID()];
  const payment = paymentOf(asha, '100');
  await keyed(agent, paid).post('/payments', payment);
  await keyed(agent, paid).post('/payments', payment);
  expect(await keyed(agent, refused).outcome('POST', '/payments', paymentOf(asha, '9000'))).toBe(
    '422 OVER_LIMIT amount',
  );
  expect(await keyed(agent, 'x').outcome('POST', '/payments', paymentOf(asha, '1'))).toBe(
    '400 BAD_REQUEST',
  );

  expect(await read(agent, '/summary')).toMatchObject({ collected: '100.00', held_writes: [paid] });
  expect((await read(admin, '/summary')).held_writes).toEqual([]);
  expect(await agent.get('/summary')).not.toHaveProperty('held_writes');
  await admin.post('/outbox/release', { keys: [paid] });
  expect((await read(agent, '/summary')).held_writes).toEqual([paid]);
  await agent.post('/outbox/release', { keys: [paid] });
  expect((await read(agent, '/summary')).held_writes).toEqual([]);
});

test('a route that saves in several steps refuses a key before it saves anything', async () => {
  const { admin, addCustomer, balanceOf } = await openCompany(server());
  const asha = await addCustomer();
  for (const [path, body] of Object.entries({
    '/bills/generate': { period: '2026-03' },
    '/bills': { customer_id: asha.id, period: '2026-03' },
    '/auth/password': { current_password: PASSWORD, password: 'another password' },
  })) {
    expect(await keyed(admin, randomUUID()).outcome('POST', path, body)).toBe('400 BAD_REQUEST');
  }
  expect(await balanceOf(asha)).toBe('0.00');
});

test('a read amid payments names exactly those that it counts', async () => {
  const { agent, addCustomer } = await openCompany(server());
  const asha = await addCustomer();
  const paying = async () => {
    for (let count = 0; count < 25; count++) {
      await keyed(agent, randomUUID()).post('/payments', paymentOf(asha, '1'));
    }
  };
  const reading = async () => {
    for (let count = 0; count < 25; count++) {
      const { payment_count, held_writes } = await read(agent, '/summary');
      expect(held_writes).toHaveLength(payment_count);
    }
  };
  await Promise.all([paying(), paying(), reading(), reading()]);
});

test('a key that is never released goes after 90 days', async () => {
  const { agent, addCustomer } = await openCompany(server());
  await keyed(agent, randomUUID()).post('/payments', paymentOf(await addCustomer(), '1'));
  const counts = [];
  for (const days of [60, 31]) {
    server().passMinutes(days * 24 * 60);
    await agent.get('/company');
    // The pruning is a write that nobody waits for.
    for (
      let tries = 0;
      tries < 50 && days === 31 && (await read(agent, '/company')).held_writes.length > 0;
      tries++
    ) {
      await new Promise(resolve => setTimeout(resolve, 50));
    }
    counts.push((await read(agent, '/company')).held_writes.length);
  }
  expect(counts).toEqual([1, 0]);
});

test('a prepared insert stores a field that its first call did not have', async () => {
  const insert = prepared((db, row: any) =>
    db.insertInto('companies').values(row).returning('country'),
  );
  const company = () => ({
    id: randomUUID(),
    code: randomUUID(),
    owner_user_id: randomUUID(),
    name: 'Net',
    phone: '',
    billing_day: 1,
    currency: 'INR',
    time_zone: 'UTC',
    created_at: server().now,
  });
  const stored = await server().services.database.write(async tx => [
    ...(await insert(tx, company())),
    ...(await insert(tx, { ...company(), country: 'IN' })),
  ]);
  expect(stored).toEqual([{ country: null }, { country: 'IN' }]);
});
