import { importCustomers, openReviews, worldForEachTest } from './world';

const world = worldForEachTest();

test('a queued payment for a customer whose import was undone reaches review', async () => {
  const { phone, link, company } = world;
  await importCustomers(company, 1);
  await phone.signIn(company.ravi);
  const [customer] = await company.admin.all('/customers?q=BULK0');
  link.set('refuse');
  const id = await phone.pay(customer, '350');
  const [past] = await company.admin.all('/imports');
  expect(await company.admin.post(`/imports/${past.id}/undo`)).toEqual({ removed: 1, kept: 0 });

  link.set('pass');
  await phone.sync();
  expect(await openReviews(company)).toMatchObject([{ id, amount: '350.00' }]);
  expect(phone.entries).toMatchObject([{ key: id, review: { state: 'open' } }]);
});
