import { openCompany, paymentOf } from '../support/company';
import { serverForFile } from '../support/server';

const server = serverForFile();

async function billedCustomer() {
  const company = await openCompany(server());
  const asha = await company.addCustomer();
  await company.bill('2026-03');
  const pay = (client, amount, seen_balance?) =>
    client.post('/payments', paymentOf(asha, amount, { seen_balance }));
  return { ...company, asha, pay, doubles: () => company.admin.all('/double-payments') };
}

test.each(['keep', 'void the first', 'void the second'])(
  'the office and an agent take one due, until the owner chooses to %s',
  async choice => {
    const { admin, agent, asha, pay, doubles, balanceOf } = await billedCustomer();
    const first = await pay(admin, '350', '350.00');
    const second = await pay(agent, '350', '350.00');
    expect(await balanceOf(asha)).toBe('-350.00');
    expect(await doubles()).toMatchObject([
      { id: second.id, payment: { id: second.id }, earlier: { id: first.id } },
    ]);

    await admin.post(
      choice === 'keep'
        ? `/double-payments/${second.id}/keep`
        : `/payments/${(choice.endsWith('first') ? first : second).id}/void`,
    );
    expect(await doubles()).toEqual([]);
  },
);

test('an advance that the collector meant, or a part that makes none, raises no doubt', async () => {
  const { admin, agent, pay, doubles } = await billedCustomer();
  await pay(admin, '100', '350.00');
  await pay(agent, '200', '350.00');
  await pay(agent, '300', '50.00');
  await pay(agent, '50');
  expect(await doubles()).toEqual([]);
});

test("an advance that a discount made is not blamed on last month's payment", async () => {
  const { admin, agent, asha, bill, pay, doubles } = await billedCustomer();
  await pay(agent, '350', '350.00');
  await bill('2026-04');
  await admin.post('/adjustments', {
    customer_id: asha.id,
    kind: 'discount',
    amount: '50',
    reason: 'No signal',
  });
  await pay(agent, '350', '350.00');
  expect(await doubles()).toEqual([]);
});

test('one person has at most 1,000 open reviews, and the next gets in once one is decided', async () => {
  const { admin, agent, asha, ravi } = await billedCustomer();
  const handIn = () => paymentOf(asha, '1', { reason: 'CONFLICT' });
  const bodies = Array.from({ length: 1000 }, handIn);
  for (let start = 0; start < bodies.length; start += 25) {
    await Promise.all(
      bodies.slice(start, start + 25).map(body => agent.post('/payment-reviews', body)),
    );
  }
  const next = handIn();
  expect(await agent.outcome('POST', '/payment-reviews', next)).toBe('429 RATE_LIMITED');
  expect(await agent.outcome('POST', '/payment-reviews', bodies[0])).toBe('200');
  await admin.post(`/payment-reviews/${bodies[0].id}/accept`);
  expect(await agent.post('/payment-reviews', next)).toMatchObject({
    state: 'open',
    agent_id: ravi.id,
  });
}, 120_000);

test('a refused paper receipt is accepted under its collector, with who typed it', async () => {
  const { admin, asha, ravi, email } = await billedCustomer();
  const body = paymentOf(asha, '5000', { agent_id: ravi.id, reason: 'OVER_LIMIT' });
  await admin.post('/payment-reviews', body);
  expect(await admin.outcome('POST', '/payment-reviews', body)).toBe('200');
  await admin.post(`/payment-reviews/${body.id}/accept`);
  expect(await admin.all('/payments')).toMatchObject([
    { agent_id: ravi.id, recorded_by_name: email },
  ]);
});
