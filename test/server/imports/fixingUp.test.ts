import { openCompany } from '../../support/company';
import { serverForFile } from '../../support/server';
import { download, fixedUp, formOf, importFile } from './requests';

const DEFAULTS = { default_area: 'North Block', default_package: 'Basic', first_period: '2026-03' };
const server = serverForFile();

test('the rows saved after a commit are those that it listed', async () => {
  const { admin, addCustomer } = await openCompany(server());
  await addCustomer({ name: 'Imran', box_number: 'B9' });
  const file = [
    'Name,Box,Rent,Due',
    'Bala,B1,350,500',
    'Chitra,B1,350,750',
    'Dev,B2,350,10',
    'Dev,B2,350,20',
    'Esha,B3,350,lots',
    'Esha,B3,350,30',
    'Farid,B9,350,40',
    'imran,B9,350,50',
  ].join('\n');
  const options = { ...DEFAULTS, commit: true };
  const first = await importFile(admin, file, options);
  expect(first.problems.map(({ row, cause }) => [row, cause])).toEqual([
    [3, 'repeatedBox'],
    [5, 'repeatedBox'],
    [6, 'amount'],
    [8, 'takenBox'],
  ]);
  expect(first.tally).toMatchObject({ ready: { dues: '540.00' }, here: { dues: '50.00' } });
  const saved = await download(admin, '/customers/import/problems', formOf(file, options));
  expect(saved.sheets['To fix'].slice(1).map(row => row.at(-1))).toEqual(
    first.problems.map(({ row, message }) => `Row ${row}: ${message}`),
  );
  expect((await importFile(admin, saved.bytes)).problems[0]).toMatchObject({
    cause: 'takenBox',
    message: 'Box B1 already belongs to Bala.',
  });
});

test('the fixed rows are read with every answer of their import, and billed from its month', async () => {
  const { admin, ravi, bill } = await openCompany(server());
  const file = [
    'Who,Thing,Paid,Udhari,Father',
    'HILL TOP',
    'Asha,B1,5,100,Ram',
    'LAKE SIDE',
    'DISCONNECTED',
    'Bala,,9,750,Shyam',
    'BUS STAND',
    'Chitra,,7,20,Mohan',
  ].join('\n');
  const options = {
    columns: { name: 'Who', box_number: 'Thing', old_balance: 'Udhari' },
    left_out: ['Paid'],
    sections: {},
    default_package: 'HD',
    package_prices: { HD: '400' },
    agent_id: ravi.id,
    first_period: '2026-02',
    commit: true,
  };
  expect((await importFile(admin, file, options)).imported).toBe(1);
  const fixed = await fixedUp(admin, formOf(file, options), row => (row[1] = `${row[0]}1`));
  expect(await importFile(admin, fixed)).toMatchObject({
    questions: [],
    remembered: true,
    imported: 0,
  });
  await importFile(admin, fixed, { commit: true });
  expect((await bill('2026-02')).new_count).toBe(2);
  expect(await admin.all('/customers')).toMatchObject([
    { name: 'Asha', balance: '500.00' },
    {
      name: 'Bala',
      balance: '750.00',
      area_name: 'LAKE SIDE',
      status: 'disconnected',
      notes: 'Father: Shyam',
    },
    { name: 'Chitra', balance: '420.00', area_name: 'BUS STAND', first_period: '2026-02' },
  ]);
});

test('balances that include this month still do in the fixed rows', async () => {
  const { admin, bill } = await openCompany(server());
  const form = formOf('Name,Box,Due\nAsha,,350', { ...DEFAULTS, first_period: '2026-04' });
  await importFile(admin, await fixedUp(admin, form, row => (row[1] = 'B1')), { commit: true });
  expect((await bill('2026-03')).new_count).toBe(0);
});

test('an answer that no longer fits is asked again', async () => {
  const { admin, addAgent } = await openCompany(server());
  const meena = await addAgent();
  const options = { ...DEFAULTS, agent_id: meena.id, columns: { old_balance: 'Udhari' } };
  const form = formOf('Name,Box,Area,Udhari\nAsha,,Hill,350', options);
  const fixed = await fixedUp(admin, form, row => (row[1] = 'B1'));
  await admin.delete(`/agents/${meena.id}`);
  expect((await importFile(admin, fixed)).questions).toEqual(['agent_id']);
  expect((await importFile(admin, fixed.replace('Udhari', 'Baqi'))).questions).toEqual(['columns']);
});

test("a closed account's dues do not come in again, and its box is free for another", async () => {
  const { admin, addCustomer } = await openCompany(server());
  for (const box_number of ['B1', 'B2']) {
    const { id } = await addCustomer({ name: 'Asha', box_number });
    await admin.post(`/customers/${id}/close`, { reason: 'Left' });
  }
  expect(
    await importFile(admin, 'Name,Box\nAsha,B1\nRavi,B2', { ...DEFAULTS, commit: true }),
  ).toMatchObject({
    skipped: 1,
    imported: 1,
    sample: [{ name: 'Ravi' }],
  });
});
