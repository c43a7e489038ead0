// An import is saved in steps, and is still all or nothing.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../../server/plumbing/db/database';
import { rowCount } from '../../../server/plumbing/db/expressions';
import { openDatabase } from '../../../server/plumbing/db/open';
import { readSettings } from '../../../server/plumbing/settings';
import { openCompany, paymentOf, type TestCompany } from '../../support/company';
import { scratchDatabase } from '../../support/scratchDatabase';
import { startServer, type ServerProcess } from '../../support/serverProcess';
import { manyCustomers } from './files';
import { formOf, importFile } from './requests';

const ROWS = 30_000;
const FILE = manyCustomers(ROWS);
let scratch: Awaited<ReturnType<typeof scratchDatabase>>;
let server: ServerProcess;
let database: Database;
let company: TestCompany;

beforeEach(async () => {
  scratch = await scratchDatabase();
  server = await startServer(scratch.environment);
  database = await openDatabase(readSettings(scratch.environment));
  company = await openCompany(server);
});

afterEach(async () => {
  await database.close();
  await server.dispose();
  await scratch.remove();
});

const options = () => ({ commit: true, agent_id: company.ravi.id });
const totalOf = async (path: string) => (await company.admin.get(path)).total;

async function staged() {
  return (await database.read.selectFrom('import_rows').select(rowCount.as('rows')).execute())[0]
    .rows;
}

async function untilBegun() {
  while ((await staged()) === 0) {
    await sleep(5);
  }
}

test('payments are recorded between its steps, and nobody sees a part of it', async () => {
  const payer = await company.addCustomer({ old_balance: '100000' });
  let isDone = false;
  const importing = importFile(company.admin, FILE, options()).finally(() => (isDone = true));
  await untilBegun();
  let paidMeanwhile = 0;
  while (!isDone) {
    await company.agent.post('/payments', paymentOf(payer, '1'));
    paidMeanwhile += (await staged()) < ROWS ? 1 : 0;
    expect([0, ROWS]).toContain(await totalOf('/customers?q=customer&limit=1'));
  }
  expect((await importing).imported).toBe(ROWS);
  expect(paidMeanwhile).toBeGreaterThan(0);
});

test('one that is killed leaves nothing, and can be repeated', async () => {
  const importing = importFile(company.admin, FILE, options()).catch(() => 'cut off');
  await untilBegun();
  await server.kill();
  expect(await importing).toBe('cut off');
  await server.start();
  expect(await Promise.all(['/customers', '/areas', '/packages', '/imports'].map(totalOf))).toEqual(
    [0, 1, 1, 0],
  );
  await company.addCustomer({ box_number: 'B0', name: 'Customer 0' });
  expect(await importFile(company.admin, manyCustomers(9), options())).toMatchObject({
    imported: 8,
    skipped: 1,
  });
});

test('a box that is given out meanwhile stops it, and nothing is saved', async () => {
  const importing = company.admin.outcome('POST', '/customers/import', formOf(FILE, options()));
  await untilBegun();
  await company.addCustomer({ box_number: `B${ROWS - 1}` });
  expect(await importing).toBe('409 CONFLICT');
  expect([await totalOf('/customers'), await staged()]).toEqual([1, 0]);
});
