import { monthName, openBusiness, THIS_MONTH, TODAY } from '../../support/app/business';
import { see, seeNo } from '../../support/app/look';
import { phoneForFile } from '../../support/app/phone';
import { control, search, tap } from '../../support/app/touch';
import { paymentOf } from '../../support/company';

const phone = phoneForFile();

test('Home finds a customer, and names those whose promise is due', async () => {
  const business = await openBusiness(phone.server);
  const promise = { outcome: 'promised', promised_on: TODAY };
  await business.agent.post('/visits', { ...promise, customer_id: business.imran.id });
  await phone.startAsAdmin(business);
  await see('1 promise is due', '350.00', 'Imran Khan');
  await tap('1 promise is due');
  await see('Imran Khan');
  await seeNo('Asha Rao');
  await tap('Back');

  await search('nair 14');
  await seeNo('Total customers');
  await tap(/^Lakshmi Nair/);
  await control('Record payment');
});

test('a search marks a closed account, whose box may be another’s now', async () => {
  const business = await openBusiness(phone.server);
  await business.admin.post(`/customers/${business.imran.id}/close`, { reason: 'Moved' });
  await phone.startAsAdmin(business);
  await search('imran');
  await see('BOX-2 · North Block · 10 Temple St', 'Closed');
});

test('the report says who collected, opens the dues of an area, and tells of what it lacks', async () => {
  const business = await openBusiness(phone.server);
  await business.agent.post('/payments', paymentOf(business.imran, '350'));
  await phone.startAsAdmin(business);
  await tap('Monthly report');
  await see('Ravi A.', 'Billed', '1,050.00', 'Collected', '350.00', 'Pending', '900.00');
  await control(`${monthName(THIS_MONTH)}, Collected 350.00`);

  await tap('North Block, Pending 900.00');
  await see('Asha Rao');
  await seeNo('Imran Khan');
  await tap(/^Asha Rao/, 'Record payment');
  await phone.finishRequests();
  phone.goOffline();
  await tap('Save 550.00 cash', 'Done');
  await control('Record payment');
  await tap('Back', 'Back');
  await see('1 entry that waits to sync is not counted here yet.');
  phone.reconnect();
  await see('Office', 'Collected', '550.00');
  await seeNo(/waits to sync/);
});
