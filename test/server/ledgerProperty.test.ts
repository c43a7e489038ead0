import fc from 'fast-check';
import { openCompany, paymentOf, type TestCompany } from '../support/company';
import { decimal, expectLedger, ModelLedger } from '../support/ledgerModel';
import { serverForFile } from '../support/server';

const server = serverForFile();
const PERIODS = ['2026-01', '2026-02', '2026-03', '2026-04'];
const OFTEN = ['bill', 'bill', 'pay', 'pay', 'payAll', 'undo', 'undo'];
const SELDOM = ['charge', 'discount', 'oldBalance', 'price', 'cancelRun', 'toggle'];

const step = fc.record({
  action: fc.constantFrom(...OFTEN, ...SELDOM),
  who: fc.nat(1),
  which: fc.nat(50),
  amount: fc.oneof(fc.constantFrom(100_00, 350_00, 700_00), fc.integer({ min: 1, max: 900_00 })),
});

/** Does each action on the server and on the model. */
function actionsOn({ admin, agent, basic, bill }: TestCompany, people) {
  const runs: string[] = [];
  let price = 350_00;
  const pay = async ({ person, amount }) => {
    const payment = paymentOf(person, decimal(amount));
    const answer = await agent.send('POST', '/payments', payment);
    expect(answer.status).toBe(amount <= person.model.balance() + price ? 201 : 422);
    if (answer.status === 201) {
      const newest = person.model.bills().at(-1);
      expect(answer.body.bill_id !== null).toBe(Boolean(newest) && newest.state !== 'paid');
      person.model.entries.push({ kind: 'payment', amount, id: payment.id });
    }
  };
  const adjust =
    kind =>
    async ({ person, amount }) => {
      const { id } = await admin.post('/adjustments', {
        customer_id: person.id,
        kind,
        amount: decimal(amount),
        reason: 'Agreed',
      });
      person.model.entries.push({ kind, amount, id });
    };
  return {
    pay,
    payAll: ({ person }) => pay({ person, amount: Math.max(person.model.balance(), 1) }),
    charge: adjust('charge'),
    discount: adjust('discount'),
    bill: async ({ which }) => {
      const period = PERIODS[which % PERIODS.length];
      const due = people.filter(person => person.connected && !person.model.isBilled(period));
      const expected = { new_count: due.length, total: decimal(due.length * price) };
      expect(await admin.get(`/bills/preview?period=${period}`)).toMatchObject(expected);
      const run = await bill(period);
      expect(run).toMatchObject(expected);
      due.forEach(({ model }) =>
        model.entries.push({ kind: 'bill', amount: price, period, id: run.run_id }),
      );
      runs.push(...(run.run_id ? [run.run_id] : []));
    },
    cancelRun: async () => {
      const id = runs.pop();
      if (id) {
        await admin.post(`/bill-runs/${id}/cancel`, { reason: 'Wrong' });
        people.forEach(({ model }) => model.void(id));
      }
    },
    undo: async ({ person, which }) => {
      const entries = person.model.entries.filter(entry => entry.kind !== 'bill');
      const entry = entries[which % entries.length];
      if (entry) {
        await admin.post(
          `/${entry.kind === 'payment' ? 'payments' : 'adjustments'}/${entry.id}/void`,
          { reason: 'Mistake' },
        );
        person.model.void(entry.id);
      }
    },
    oldBalance: async ({ person, amount }) => {
      await admin.patch(`/customers/${person.id}`, { old_balance: decimal(amount) });
      person.model.oldBalance = amount;
    },
    price: async ({ amount, which }) => {
      price = which % 5 === 0 ? 0 : amount;
      await admin.patch(`/packages/${basic.id}`, { monthly_price: decimal(price) });
    },
    toggle: async ({ person }) => {
      person.connected = !person.connected;
      await admin.patch(`/customers/${person.id}`, {
        status: person.connected ? 'connected' : 'disconnected',
      });
    },
  };
}

async function expectTotals({ admin, ravi }: TestCompany, models: ModelLedger[]) {
  const live = models.flatMap(model => model.entries).filter(entry => !entry.voided);
  const sumOf = entries => decimal(entries.reduce((sum, entry) => sum + entry.amount, 0));
  const payments = live.filter(entry => entry.kind === 'payment');
  const bills = models.flatMap(model => model.bills());
  const inMarch = state =>
    bills.filter(bill => bill.period === '2026-03' && bill.state === state).length;
  expect(await admin.get('/summary')).toMatchObject({
    billed: sumOf(live.filter(entry => entry.period === '2026-03')),
    collected: sumOf(payments),
    payment_count: payments.length,
    pending: sumOf(models.map(model => ({ amount: Math.max(model.balance(), 0) }))),
    bills: { pending: inMarch('pending'), partial: inMarch('partial'), paid: inMarch('paid') },
  });
  expect((await admin.get(`/agents/${ravi.id}`)).cash_held).toBe(sumOf(payments));
  expect((await admin.get('/payments?state=successful&limit=1')).total).toBe(payments.length);
  expect((await admin.get('/bills?limit=1')).total).toBe(bills.length);
  for (const state of ['pending', 'partial', 'paid']) {
    expect((await admin.get(`/bills?state=${state}&limit=1`)).total).toBe(
      bills.filter(bill => bill.state === state).length,
    );
  }
}

test('random histories give the balances, bills and totals of the plain model', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 45 }),
    async steps => {
      const company = await openCompany(server());
      const customers = [await company.addCustomer(), await company.addCustomer()];
      const people = customers.map(({ id }) => ({ id, connected: true, model: new ModelLedger() }));
      const actions = actionsOn(company, people);
      for (const { action, who, ...values } of steps) {
        await actions[action]({ ...values, person: people[who] });
      }
      for (const { id, model } of people) {
        await expectLedger(company.admin, id, model);
      }
      await expectTotals(
        company,
        people.map(person => person.model),
      );
    },
  );
  await fc.assert(property, { seed: 20260315, numRuns: 30, endOnFailure: true });
});
