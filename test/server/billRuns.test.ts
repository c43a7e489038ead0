import { CUSTOMERS_PER_STEP } from '../../server/business/bills/steps';
import { Client } from '../support/client';
import { openCompany, paymentOf } from '../support/company';
import { addCrowd } from '../support/crowd';
import { decimal, expectConsistentLedger } from '../support/ledgerModel';
import { serverForFile, startTestServer } from '../support/server';

const server = serverForFile();
const CROWD = CUSTOMERS_PER_STEP + 150;
const cancel = (admin, runId) =>
  admin.post(`/bill-runs/${runId}/cancel`, { reason: 'Wrong price' });

/** Lets the next write through and fails the one after it, as a crash between two steps would. */
function interruptAfterOneStep() {
  const { database } = server().services;
  const { write } = database;
  database.write = work => {
    database.write = () => {
      database.write = write;
      return Promise.reject(new Error('Interrupted'));
    };
    return write(work);
  };
}

test('the preview says who is billed and why the rest are not, and a second run adds nothing', async () => {
  const { admin, addCustomer, bill } = await openCompany(server());
  await addCustomer({ name: 'On the last day', registration_date: '2026-03-31', old_balance: 200 });
  await addCustomer({ registration_date: '2026-04-01' });
  await addCustomer({ status: 'disconnected', registration_date: '2026-04-01' });
  const skipped = { already_billed: 0, disconnected: 1, registered_later: 1, covered_by_import: 0 };
  expect(await admin.get('/bills/preview?period=2026-03')).toEqual({
    new_count: 1,
    total: '350.00',
    skipped,
  });

  expect(await bill('2026-03')).toMatchObject({
    new_count: 1,
    items: [
      {
        customer_name: 'On the last day',
        previous_balance: '200.00',
        total_due: '550.00',
        state: 'pending',
      },
    ],
  });
  expect(await admin.get('/bills/preview?period=2026-03')).toEqual({
    new_count: 0,
    total: '0.00',
    skipped: { ...skipped, already_billed: 1 },
  });
  expect(await bill('2026-03')).toEqual({
    run_id: null,
    new_count: 0,
    total: '0.00',
    items: [],
    next_cursor: null,
  });
  expect((await admin.get('/bill-runs')).total).toBe(1);
});

test('a month more than 12 ahead is refused', async () => {
  const { admin } = await openCompany(server());
  expect(await admin.outcome('POST', '/bills/generate', { period: '2027-03' })).toBe('200');
  expect(await admin.outcome('POST', '/bills/generate', { period: '2027-04' })).toBe(
    '422 INVALID period',
  );
  expect(await admin.outcome('GET', '/bills/preview?period=2027-04')).toBe('422 INVALID period');
});

test('six runs of one month at once give one bill each', async () => {
  const company = await openCompany(server());
  await addCrowd(server(), company, CROWD);
  const runs = await Promise.all(Array.from({ length: 6 }, () => company.bill('2026-03')));

  expect(runs.map(run => run.new_count).sort()).toEqual([0, 0, 0, 0, 0, CROWD]);
  const { run_id, items, next_cursor } = runs.find(run => run.run_id);
  const bills = await company.admin.all(`/bills?run_id=${run_id}`);
  expect(bills).toHaveLength(CROWD);
  expect(new Set(bills.map(bill => bill.customer_id)).size).toBe(CROWD);
  expect(new Set(bills.map(bill => bill.id)).size).toBe(CROWD);
  const second = await company.admin.get(`/bills?run_id=${run_id}&cursor=${next_cursor}`);
  expect([...items, ...second.items]).toEqual(bills.slice(0, 100));
  expect((await company.admin.get('/summary')).pending).toBe(decimal(CROWD * 350_00));
});

test('two servers racing runs, payments and voids leave every ledger whole', async () => {
  const twin = await startTestServer(server().environment);
  try {
    const company = await openCompany(server());
    const crowd = await addCrowd(server(), company, CROWD);
    const admins = [company.admin, new Client(twin.url, company.admin.token)];
    const payers = [...crowd.slice(0, 5), ...crowd.slice(-5)];
    const runs = ['2026-01', '2026-02'].flatMap(period =>
      admins.map(admin => admin.post('/bills/generate', { period })),
    );
    const paying = payers.map(async payer => {
      for (let turn = 0; turn < 6; turn++) {
        const { id } = await admins[turn % 2].post('/payments', paymentOf(payer, '10'));
        if (turn % 3 === 0) {
          await Promise.all(admins.map(admin => admin.post(`/payments/${id}/void`)));
        }
      }
    });
    await Promise.all([...runs, ...paying]);

    expect((await company.admin.get('/bill-runs')).items).toMatchObject([
      { count: CROWD },
      { count: CROWD },
    ]);
    for (const { id } of payers) {
      expect((await expectConsistentLedger(company.admin, id)).balance()).toBe(660_00);
    }
  } finally {
    await twin.dispose();
  }
});

test('repeating an interrupted run or cancellation finishes it under the same run', async () => {
  const company = await openCompany(server());
  const { admin } = company;
  await addCrowd(server(), company, CROWD);

  interruptAfterOneStep();
  await expect(company.bill('2026-03')).rejects.toThrow('500');
  const [run] = (await admin.get('/bill-runs')).items;
  expect(run).toMatchObject({ state: 'billing', count: CUSTOMERS_PER_STEP });
  expect(await company.bill('2026-03')).toMatchObject({ run_id: run.id, new_count: CROWD });

  interruptAfterOneStep();
  await expect(cancel(admin, run.id)).rejects.toThrow('500');
  expect((await admin.get('/bill-runs')).items).toMatchObject([
    { state: 'cancelling', can_cancel: true },
  ]);
  expect((await admin.get('/bills')).total).toBe(150);
  expect(await cancel(admin, run.id)).toMatchObject({ state: 'cancelled', count: CROWD });
  expect(await admin.get('/summary')).toMatchObject({ billed: '0.00', pending: '0.00' });
});

test('another month waits for an interrupted run to be finished', async () => {
  const company = await openCompany(server());
  const crowd = await addCrowd(server(), company, CROWD);
  interruptAfterOneStep();
  await expect(company.bill('2026-02')).rejects.toThrow('500');

  expect((await company.bill('2026-03')).new_count).toBe(CROWD);
  const model = await expectConsistentLedger(company.admin, crowd.at(-1).id);
  expect(model.bills().map(bill => bill.period)).toEqual(['2026-02', '2026-03']);
});

test('only the latest live run can be cancelled, and History keeps who and why', async () => {
  const { admin, email, addCustomer, bill } = await openCompany(server());
  const [leaver] = [await addCustomer(), await addCustomer()];
  const [february, march] = [await bill('2026-02'), await bill('2026-03')];
  await admin.patch(`/customers/${leaver.id}`, { status: 'disconnected' });
  expect((await admin.get('/bill-runs')).items).toMatchObject([
    { id: march.run_id, count: 2, total: '700.00', can_cancel: true, not_rebilled: 1 },
    { id: february.run_id, can_cancel: false, not_rebilled: null },
  ]);

  await expect(cancel(admin, february.run_id)).rejects.toThrow('CONFLICT');
  const cancelled = await cancel(admin, march.run_id);
  expect(await cancel(admin, march.run_id)).toEqual(cancelled);
  expect((await admin.get(`/customers/${leaver.id}/history`)).items[0]).toMatchObject({
    kind: 'bill',
    voided: true,
    state: null,
    voided_by_name: email,
    void_reason: 'Wrong price',
    running_balance: '350.00',
  });
  expect((await admin.get('/bill-runs')).items.map(run => run.can_cancel)).toEqual([false, true]);
  expect((await bill('2026-03')).new_count).toBe(1);
});

test('bills are filtered by month, state, text, area and agent', async () => {
  const { admin, agent, addAgent, addCustomer, bill } = await openCompany(server());
  const meena = await addAgent();
  const south = await admin.post('/areas', { name: 'South', agent_id: meena.id });
  const asha = await addCustomer({ name: 'Asha' });
  await addCustomer({ name: 'Bilal', area_id: south.id });
  await bill('2026-02');
  await bill('2026-03');
  await admin.post('/payments', paymentOf(asha, '400'));
  const listed = async (query, client = admin) => {
    const bills = await client.all(`/bills?${query}`, 1);
    expect((await client.get(`/bills?${query}&limit=1`)).total).toBe(bills.length);
    return bills.map(each => `${each.customer_name} ${each.period.slice(5)}`).join(', ');
  };

  expect(await listed('')).toBe('Asha 03, Bilal 03, Asha 02, Bilal 02');
  expect(await listed('period=2026-02')).toBe('Asha 02, Bilal 02');
  expect(await listed('state=partial')).toBe('Asha 03');
  expect(await listed('q=BIL')).toBe('Bilal 03, Bilal 02');
  expect(await listed(`area_id=${south.id}&period=2026-03`)).toBe('Bilal 03');
  expect(await listed(`agent_id=${meena.id}`)).toBe('Bilal 03, Bilal 02');
  expect(await listed('', agent)).toBe('Asha 03, Asha 02');
  expect(await listed('q=bilal', agent)).toBe('');
});
