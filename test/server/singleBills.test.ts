import { randomUUID } from 'node:crypto';
import { openCompany, paymentOf } from '../support/company';
import { expectConsistentLedger } from '../support/ledgerModel';
import { serverForFile } from '../support/server';

const server = serverForFile();
const period = '2026-03';

test('a single bill is at the price or a chosen amount, and a run then leaves that customer out', async () => {
  const { admin, addCustomer, bill, balanceOf } = await openCompany(server());
  const billOne = async (fields, amount?) =>
    admin.post('/bills', { customer_id: (await addCustomer(fields)).id, period, amount });
  expect(await billOne({ own_price: '200' })).toMatchObject({ amount: '200.00', state: 'pending' });
  expect(await billOne({}, 0)).toMatchObject({ amount: '0.00', state: 'paid' });
  expect(await billOne({ status: 'disconnected' })).toMatchObject({ amount: '350.00' });
  const half = await billOne({ old_balance: '20' }, '150');
  expect(half).toMatchObject({ previous_balance: '20.00', total_due: '170.00' });

  expect((await bill(period)).new_count).toBe(0);
  expect(await balanceOf({ id: half.customer_id })).toBe('170.00');
  expect((await admin.get('/bill-runs')).items).toMatchObject([
    { singles: true, count: 4, total: '700.00' },
  ]);
  expect((await admin.post('/payments', paymentOf({ id: half.customer_id }, '1'))).bill_id).toBe(
    half.id,
  );
});

test('a bill is made once, whatever is repeated or raced', async () => {
  const { admin, addCustomer, balanceOf } = await openCompany(server());
  const customer = await addCustomer();
  const request = { id: randomUUID(), customer_id: customer.id, period, amount: '150' };
  const send = fields => admin.outcome('POST', '/bills', { ...request, ...fields });
  expect((await Promise.all([send({}), send({}), send({})])).sort()).toEqual(['200', '200', '201']);
  expect(await send({ id: undefined })).toBe('409 DUPLICATE period');
  expect(await send({ amount: '15' })).toBe('409 ID_REUSED');
  expect(await send({ period: '2026-04' })).toBe('409 ID_REUSED');
  expect(await balanceOf(customer)).toBe('150.00');

  await admin.post(`/bills/${request.id}/cancel`, { reason: 'Wrong' });
  expect(await send({})).toBe('200');
  expect(await balanceOf(customer)).toBe('0.00');
});

test('a closed account, an unknown customer and a far month get no bill', async () => {
  const { admin, addCustomer } = await openCompany(server());
  const { id } = await addCustomer();
  const send = fields => admin.outcome('POST', '/bills', { customer_id: id, period, ...fields });
  expect(await send({ customer_id: randomUUID() })).toBe('422 INVALID customer_id');
  expect(await send({ period: '2027-04' })).toBe('422 INVALID period');
  expect(await send({ amount: '-1' })).toBe('422 INVALID amount');
  await admin.post(`/customers/${id}/close`, { reason: 'Left' });
  expect(await send({})).toBe('409 CONFLICT');
  expect((await admin.get('/bill-runs')).total).toBe(0);
});

test("cancelling one bill of an older run lowers the later bill, and leaves the neighbour's alone", async () => {
  const { admin, email, addCustomer, bill, balanceOf } = await openCompany(server());
  const [wrong, neighbour] = [await addCustomer(), await addCustomer()];
  const { items } = await bill('2026-02');
  await bill(period);
  server().passMinutes(5);
  const cancel = reason => admin.post(`/bills/${items[0].id}/cancel`, { reason });
  const cancelled = await cancel(' Was away ');
  expect(cancelled).toMatchObject({
    id: items[0].id,
    cancelled_at: server().now,
    cancelled_by_name: email,
    cancel_reason: 'Was away',
    customer_balance: '350.00',
  });
  expect(await cancel('Again')).toEqual(cancelled);

  expect((await expectConsistentLedger(admin, wrong.id)).bills()).toMatchObject([
    { period, previous_balance: '0.00' },
  ]);
  expect(await balanceOf(neighbour)).toBe('700.00');
  expect((await admin.get(`/customers/${wrong.id}/history`)).items[1]).toMatchObject({
    voided: true,
    void_reason: 'Was away',
  });
  expect((await admin.get('/bill-runs')).items[1]).toMatchObject({
    state: 'live',
    count: 2,
    live_count: 1,
    live_total: '350.00',
  });
});

test('History pages through a bill and those that it replaced, which share one place', async () => {
  const { admin, addCustomer } = await openCompany(server());
  const customer = await addCustomer();
  const billAt = amount => admin.post('/bills', { customer_id: customer.id, period, amount });
  let { id } = await billAt(300);
  await admin.post('/payments', paymentOf(customer, '300'));
  for (const amount of [3300, 330]) {
    await admin.post(`/bills/${id}/cancel`, { reason: 'Wrong' });
    ({ id } = await billAt(amount));
  }
  const lines = await admin.all(`/customers/${customer.id}/history`, 1);
  expect(lines.map(line => [line.seq, line.amount, line.running_balance])).toEqual([
    [2, '300.00', '30.00'],
    [1, '330.00', '330.00'],
    [1, '3300.00', '0.00'],
    [1, '300.00', '0.00'],
    [0, '0.00', '0.00'],
  ]);
});
