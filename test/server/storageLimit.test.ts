import { openCompany, paymentOf } from '../support/company';
import { serverForFile } from '../support/server';

const server = serverForFile({ COMPANY_LIMIT_MB: '1' });
const NOTE = 'क'.repeat(1000);

/** Repeats a write until it is refused, and gives the refusal with how many were taken. */
async function untilRefused(write: (at: number) => Promise<string>) {
  for (let taken = 0; taken < 400; taken++) {
    const outcome = await write(taken);
    if (!outcome.startsWith('20')) {
      return { outcome, taken };
    }
  }
  throw new Error('Never refused');
}

async function storedText() {
  const rows = await server().services.database.read.selectFrom('customers').selectAll().execute();
  return Buffer.byteLength(JSON.stringify(rows));
}

test('a full company adds no record, takes payments a while longer, and hinders no other', async () => {
  const { admin, agent, ravi, addCustomer, balanceOf } = await openCompany(server());
  const other = await openCompany(server());
  const customer = await addCustomer({ old_balance: '1000' });
  const packages = await untilRefused(at =>
    admin.outcome('POST', '/packages', { name: `P${at}`, monthly_price: '1', description: NOTE }),
  );
  expect(packages.outcome).toBe('403 STORAGE_LIMIT');
  expect(packages.taken).toBeGreaterThan(20);
  expect(await admin.outcome('PATCH', `/customers/${customer.id}`, { old_balance: '5' })).toBe(
    '403 STORAGE_LIMIT',
  );

  const payments = await untilRefused(() =>
    agent.outcome('POST', '/payments', paymentOf(customer, '1', { note: NOTE })),
  );
  // A phone keeps what is answered with 5xx, and sends it again.
  expect(payments.outcome).toBe('507 STORAGE_FULL');
  expect(payments.taken).toBeGreaterThan(10);
  expect(await balanceOf(customer)).toBe(`${1000 - payments.taken}.00`);
  expect(
    await agent.outcome('POST', '/payment-reviews', paymentOf(customer, '1', { reason: 'Full' })),
  ).toBe('507 STORAGE_FULL');

  expect(await admin.outcome('POST', `/agents/${ravi.id}/sign-out`)).toBe('204');
  expect(await admin.outcome('POST', `/imports/${customer.id}/undo`)).toBe('404 NOT_FOUND');
  expect(await other.admin.outcome('POST', '/customers', other.customerBody())).toBe('201');
});

test.each([
  ['that folding makes 18 times as long', '\ufdfa'],
  ['whose numbers are padded for sorting', '1a'],
])('text %s takes about as much room as the limit says', async (_, piece) => {
  const { admin, customerBody } = await openCompany(server());
  const text = (length: number) => piece.repeat(length / piece.length);
  const before = await storedText();
  await untilRefused(() =>
    admin.outcome('POST', '/customers', customerBody({ name: text(200), address: text(1000) })),
  );
  // Twice, for the indexes. The last write that is taken may pass the limit.
  expect(2 * ((await storedText()) - before)).toBeLessThan(1.5e6);
});

test('the count is kept in the database, where a restart finds it', async () => {
  const { admin, company } = await openCompany(server());
  await server().services.database.write(tx =>
    tx.updateTable('companies').set({ stored_bytes: 1e6 }).where('id', '=', company.id).execute(),
  );
  expect(await admin.outcome('POST', '/packages', { name: 'Gold', monthly_price: '1' })).toBe(
    '403 STORAGE_LIMIT',
  );
});
