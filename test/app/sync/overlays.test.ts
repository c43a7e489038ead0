// What an administrator sees offline must be what the server says once the writes have reached it.
import { randomUUID } from 'node:crypto';
import { areasQuery, packagesQuery } from '../../../src/api/setUp';
import { changesSince } from '../../../src/api/sync/changes';
import { withBillChanges } from '../../../src/api/sync/overlay/bills';
import { withCollectionChanges, withSummaryChanges } from '../../../src/api/sync/overlay/figures';
import { withHistoryChanges } from '../../../src/api/sync/overlay/history';
import { withPaymentChanges } from '../../../src/api/sync/overlay/payments';
import { withRecordChanges } from '../../../src/api/sync/overlay/records';
import { dayIn, periodOf } from '../../../src/lib/domain/calendar';
import { openCompany, paymentOf } from '../../support/company';
import { worldForEachTest } from './world';

const world = worldForEachTest();
// A zone where it is about noon, so that no test runs into tomorrow.
const hoursWest = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
const today = dayIn(timeZone, Date.now());
const period = periodOf(today);
const writer = { name: 'Owner', agentId: null };
let company, asha, bilal, meena, taken, charge;

const pick = (rows: readonly any[], fields: string) =>
  rows.map(row => Object.fromEntries(fields.split(' ').map(field => [field, row[field]])));

const queries = () => ({
  history: historyQuery(asha.id)(),
  bills: billsQuery({ period })(),
  summary: summaryQuery(period),
  collections: collectionsQuery(today),
  dayBook: dayPaymentsQuery(today, null),
  areas: areasQuery,
  packages: packagesQuery,
});

/** The figures of each screen, from the data and the changes that `source` gives for a query. */
function figures(customers: readonly any[], source: (query) => [any, any[]]) {
  const book = world.phone.workspace.book();
  const view = { agentId: null, timeZone, today, period, book };
  const show = (name: string, overlay) => overlay(...source(queries()[name]));
  return {
    customers: pick(customers, 'id name balance status area_name agent_id monthly_price last_bill'),
    history: show('history', ({ items }, changes) =>
      withHistoryChanges(items, changes, book.find(asha.id), writer),
    ),
    bills: show('bills', ({ items }, changes) => items.map(bill => withBillChanges(bill, changes))),
    summary: show('summary', (read, changes) => withSummaryChanges(read, changes, view)),
    collections: show('collections', (read, changes) => withCollectionChanges(read, changes, view)),
    dayBook: show('dayBook', (rows, changes) =>
      withPaymentChanges(rows, changes, writer, () => true),
    ),
    areas: show('areas', (rows, changes) => withRecordChanges('areas', rows, changes)),
    packages: show('packages', (rows, changes) => withRecordChanges('packages', rows, changes)),
  };
}

function compared({ customers, history, bills, summary, collections, dayBook, areas, packages }) {
  const byId = (rows: any[]) => rows.sort((a, b) => a.id.localeCompare(b.id));
  return {
    customers,
    history: pick(history, 'id kind amount voided running_balance state receipt_number'),
    bills: pick(
      bills,
      'id previous_balance total_due paid_amount remaining state customer_balance',
    ),
    summary: pick([summary], 'customers billed collected payment_count pending'),
    collections: pick(collections, 'agent_id count cash transfer other cash_held'),
    dayBook: byId(pick(dayBook, 'id amount method state receipt_number paid_at')),
    areas: pick(areas, 'id name agent_id'),
    packages: pick(packages, 'id name monthly_price'),
  };
}

function onPhone() {
  const { workspace } = world.phone;
  return compared(
    figures(workspace.book().rows, query => {
      const snapshot = workspace.cache.get(query);
      return [snapshot.data, changesSince(snapshot, workspace.outbox.state.getState())];
    }),
  );
}

/** Straight from the API, through no overlay. */
async function onServer() {
  const { admin } = company;
  const customers = await admin.all('/customers');
  return compared({
    customers: pick(customers, 'id name balance status area_name agent_id monthly_price last_bill'),
    history: await admin.all(`/customers/${asha.id}/history`),
    bills: await admin.all(`/bills?period=${period}`),
    summary: await admin.get(`/summary?period=${period}`),
    collections: await admin.all('/collections'),
    dayBook: await admin.all(`/payments?date=${today}&office=true`),
    areas: await admin.all('/areas'),
    packages: await admin.all('/packages'),
  });
}

function readAll() {
  const { cache } = world.phone.workspace;
  return Promise.all(Object.values(queries()).map(query => cache.read<any>(query)));
}

beforeEach(async () => {
  company = await openCompany(world.server, { time_zone: timeZone });
  asha = await company.addCustomer({ old_balance: '200' });
  bilal = await company.addCustomer({ name: 'Bilal Khan' });
  meena = await company.addAgent({ name: 'Meena K.' });
  await company.bill(period);
  taken = await company.agent.post('/payments', paymentOf(asha, '100'));
  charge = await company.admin.post('/adjustments', {
    customer_id: asha.id,
    kind: 'charge',
    amount: '40',
    reason: 'Cable',
  });
  await world.phone.signInAsOwner(company);
  await readAll();
});

const write = (resource, action, id, body?, more = {}) =>
  world.phone.write({ resource, action, id, body, ...more });
const adjust = (kind, amount) =>
  write('adjustments', 'create', randomUUID(), {
    customer_id: asha.id,
    kind,
    amount,
    reason: 'Agreed',
  });

const DAYS = {
  'part, full and advance payments': async () => {
    await world.phone.pay(asha, '50.50');
    await world.phone.pay(bilal, '350', { method: 'transfer' });
    await world.phone.pay(bilal, '100', { method: 'other' });
  },
  'a charge and a discount': async () => {
    await adjust('charge', '75');
    await adjust('discount', '450');
  },
  'voids of an agent’s payment and of a charge': async () => {
    await write(
      'payments',
      'void',
      taken.id,
      { reason: '' },
      { undoes: { ...taken, kind: 'payment' } },
    );
    await write('adjustments', 'void', charge.id, { reason: 'Free' }, { undoes: charge });
  },
  'a new area, package and customer, and a payment': async () => {
    const [area_id, package_id, id] = [randomUUID(), randomUUID(), randomUUID()];
    await write('areas', 'create', area_id, { name: 'Canal Side', agent_id: meena.id });
    await write('packages', 'create', package_id, { name: 'Family', monthly_price: '500' });
    await write(
      'customers',
      'create',
      id,
      company.customerBody({ name: 'Anil Das', area_id, package_id, old_balance: '80' }),
    );
    await world.phone.pay({ id, name: 'Anil Das' }, '30');
  },
  'a new price, a new agent for the area, a new name and a disconnection': async () => {
    const { basic, area, ravi } = company;
    await write('packages', 'update', basic.id, { monthly_price: '375.5' });
    await write(
      'areas',
      'update',
      area.id,
      { name: 'North', agent_id: meena.id },
      { formerAgentId: ravi.id },
    );
    await write('customers', 'update', asha.id, { name: 'Zoya Rao', status: 'disconnected' });
  },
  'an agent’s work handed on': () =>
    write('agents', 'transfer', company.ravi.id, { to_agent_id: meena.id }),
};

test.each(Object.entries(DAYS))('%s: waiting, answered and read again', async (_, work) => {
  const { phone, link } = world;
  const before = onPhone();
  link.set('refuse');
  await work();
  const waiting = onPhone();
  link.set('pass');
  link.set('refuse', 'GET');
  await phone.sync();
  const answered = onPhone();
  link.set('pass');
  await readAll();
  await phone.sync();

  const truth = await onServer();
  expect(phone.entries).toEqual([]);
  expect(truth).not.toEqual(before);
  expect(waiting).toEqual(truth);
  expect(answered).toEqual(truth);
  expect(onPhone()).toEqual(truth);
});

test.each([
  ['payment', () => world.phone.pay(asha, '50')],
  ['charge', () => adjust('charge', '75')],
])('a %s whose reply was lost counts once on every screen', async (_, work) => {
  world.link.set('loseReply', 'POST');
  await work();
  await world.phone.sync();
  await readAll();
  expect(onPhone()).toEqual(await onServer());
});

test('a payment that was voided before its retry counts nowhere', async () => {
  const { phone, link } = world;
  link.set('loseReply', 'POST');
  const id = await phone.pay(asha, '50');
  await company.admin.post(`/payments/${id}/void`, {});
  link.set('pass');
  link.set('refuse', 'GET');
  await phone.sync();
  expect(onPhone()).toEqual(await onServer());
  expect(phone.shown(asha).last_paid_at).toBe(taken.paid_at);
});

test('a payment dated in the future counts today once the server has answered', async () => {
  await world.phone.pay(asha, '50', { paid_at: '2099-01-01T00:00:00.000Z' });
  expect(onPhone()).toEqual(await onServer());
});
