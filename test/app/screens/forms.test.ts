import { openBusiness, type Business } from '../../support/app/business';
import { eventually, isInView, see, seeNo } from '../../support/app/look';
import { phoneForFile } from '../../support/app/phone';
import { openCustomer, signInAsAdmin } from '../../support/app/steps';
import {
  choose,
  control,
  doubleTap,
  field,
  fill,
  hasControl,
  pickDate,
  pressAndroidBack,
  search,
  tap,
} from '../../support/app/touch';
import { Client } from '../../support/client';
import { PASSWORD, paymentOf } from '../../support/company';
import { phoneStorage } from '../../support/jest/phoneStorage';

const NO_ANSWER = 'No answer from the server. This needs a connection to finish.';
const SAFE = /^Safe on this device/;
const phone = phoneForFile();
let business: Business;

beforeEach(async () => {
  business = await openBusiness(phone.server);
});

async function packageNames() {
  return (await business.admin.all('/packages')).map(({ name }) => name);
}

async function typeNewPackage() {
  await phone.startAsAdmin(business);
  await tap('More', 'Packages', 'Add package');
  await fill({ Name: 'Sports', 'Monthly price': '1,200' });
}

describe('saving', () => {
  test('a duplicate shows beside its field, and the corrected form saves', async () => {
    await phone.startAsAdmin(business);
    await tap('Add', 'Add agent');
    await fill({
      Name: 'Meena S.',
      Username: business.ravi.username,
      'Initial password': PASSWORD,
    });
    await tap('Save agent');
    await see('Username', 'Another agent has this username.');
    await fill({ Username: 'meena02' });
    await tap('Save agent', 'Add', 'Add area');

    await fill({ 'Area name': 'north block ' });
    await choose('Agent', 'Meena S.');
    await tap('Save area');
    await see('Area name', 'This name is already in use.');
    await fill({ 'Area name': 'Lake Side' });
    await tap('Save area', 'More', 'Sync list');
    await see('Nothing waits. Everything saved here is on the server.');
    expect(await business.admin.all('/areas')).toHaveLength(2);
  });

  test('a 5xx keeps the form, locked, with a retry toast', async () => {
    await typeNewPackage();
    phone.link.set('serverError', 'POST /packages');
    await tap('Save package');
    await see(/^The server is not available right now. Safe on this device/, 'Retry');
    await see('Waiting to sync');
    expect(await field('Name')).toHaveDisplayValue('Sports');
    expect(await field('Name')).toBeDisabled();

    phone.link.set('hang', 'POST /packages');
    await tap('Retry');
    phone.link.set('pass');
    phone.link.release();
    await see('Sports', '1,200.00');
    expect(isInView('Retry')).toBe(false);
    expect(await packageNames()).toEqual(['Basic', 'Sports']);
  });

  test('a hanging request locks the form at once, and offers a retry after 15 s', async () => {
    await typeNewPackage();
    phone.link.set('holdReply', 'POST /packages');
    await tap('Save package');
    await see('Waiting to sync', 'Done');
    expect(await field('Monthly price')).toBeDisabled();
    expect(isInView(SAFE)).toBe(false);

    await eventually(async () => expect(await packageNames()).toContain('Sports'));
    expect(phone.timeOutRequests()).toBeGreaterThan(0);
    await see(SAFE, 'Retry');
    expect(await field('Monthly price')).toHaveDisplayValue('1,200');

    await tap('Retry');
    phone.link.set('pass');
    phone.link.release();
    await see('Sports', '1,200.00');
    expect(await packageNames()).toEqual(['Basic', 'Sports']);
  });

  test('nobody has to wait for the answer: Done leaves, and the row is marked', async () => {
    await typeNewPackage();
    const held = phone.link.next('hang', 'POST /packages');
    await tap('Save package', 'Done');
    await see('Sports', '1,200.00', '0 customers', 'Waiting to sync');

    (await held).release();
    await seeNo('Waiting to sync');
    expect(await packageNames()).toEqual(['Basic', 'Sports']);
  });

  test('a double tap saves once, and closes one screen', async () => {
    await phone.startAsAdmin(business);
    await openCustomer('Asha Rao');
    await tap('Record payment');
    await fill({ Amount: '100' });
    await doubleTap('Save 100.00 cash');
    await see('Amount due', '450.00');
    expect(phone.link.seen('POST /payments')).toHaveLength(1);
  });

  test('a full disk keeps the form and says so, and nothing is sent', async () => {
    await typeNewPackage();
    phoneStorage.failWrites();
    await tap('Save package');
    await see('Not saved: this device could not store it. Free some space and save again.');
    expect(await field('Name')).toBeEnabled();
    expect(phone.link.seen('POST')).toEqual([]);

    phoneStorage.failWrites(false);
    await tap('Save package');
    await see('Sports', '1,200.00');
  });

  test('a 401 signs out, and the entry goes after the next sign-in', async () => {
    await typeNewPackage();
    const { token } = phone.link.seen('GET /company')[0];
    await new Client(phone.server.url, token).post('/auth/logout', {});
    await tap('Save package');
    await see('You were signed out. Sign in again, and anything unsent will go.');

    await signInAsAdmin(business.email);
    await eventually(async () => expect(await packageNames()).toEqual(['Basic', 'Sports']));
  });

  test("typed text is not lost without a question, by the arrow or Android's Back", async () => {
    await typeNewPackage();
    await tap('Back');
    await see('Leave without saving?');
    await tap('Keep editing');

    pressAndroidBack();
    await see('Leave without saving?');
    pressAndroidBack();
    await seeNo('Leave without saving?');
    expect(await field('Name')).toHaveDisplayValue('Sports');

    pressAndroidBack();
    await tap('Discard', 'Edit Basic');
    await see('Edit package');
    pressAndroidBack();
    await see('Packages', 'Basic');
  });

  test('an edit sends only what changed, so an edit made elsewhere survives', async () => {
    await phone.startAsAdmin(business);
    await openCustomer('Asha Rao');
    await tap('Edit customer');
    await fill({ Phone: '123' });
    await tap('Save customer');
    await see('Phone', 'A phone number has 7 to 15 digits.');

    await business.admin.patch(`/customers/${business.asha.id}`, { address: '9 Lake Rd' });
    await fill({ Phone: '+91 98765-11111' });
    await tap('Save customer');
    await see('Phone', '+919876511111', 'Address', '9 Lake Rd');
  });

  test('the company profile saves a new name, and refuses a new currency after a bill', async () => {
    await phone.startAsAdmin(business);
    await tap('More', 'Company profile');
    await fill({ 'Company name': 'Star Cable' });
    await tap(/^Currency: /);
    await search('PKR');
    await tap(/^PKR/);
    await tap('Save company');
    await see('The currency cannot change once there is a bill or a payment.');

    await tap(/^Currency: /);
    await search('INR');
    await tap(/^INR/);
    await tap('Save company', 'Home');
    await see('Star Cable');
  });

  test("Android's Back closes the + sheet and a picker before any screen", async () => {
    await phone.startAsAdmin(business);
    await tap('More', 'Add');
    await see('Add package');
    pressAndroidBack();
    await seeNo('Add package');

    await tap('Areas', 'Add area', /^Agent: /);
    await control('Cancel');
    pressAndroidBack();
    expect(hasControl('Cancel')).toBe(false);
    await see('Add area', 'Area name');
  });

  test('an unsaved form leaves no retry behind when it closes', async () => {
    await phone.startAsAdmin(business);
    await tap('More', 'Change password');
    await fill({ 'Current password': PASSWORD, 'New password': 'another horse' });
    phone.link.set('serverError', 'POST');
    await tap('Save password');
    await see('The server is not available right now.', 'Retry');
    await tap('Back');
    await see('More', 'Business');
    expect(isInView('Retry')).toBe(false);
  });
});

describe('deleting', () => {
  test.each([
    ['package', 'Packages', 'Basic', /^Customers use this package/],
    ['area', 'Areas', 'North Block', /^This area has customers/],
    ['agent', 'Agents', 'Ravi A.', /^Areas or customers belong to this agent/],
  ])('the %s in use is blocked, with the reason', async (kind, list, name, reason) => {
    await phone.startAsAdmin(business);
    await tap('More', list);
    await see(name, ...(kind === 'package' ? ['350.00'] : []), /3 customers/);
    await tap(`Edit ${name}`, `Delete ${kind}`);
    await see(`${name} cannot be deleted yet`, reason);
    expect(phone.link.seen('DELETE')).toEqual([]);
  });

  test('an unused package goes after a question', async () => {
    await business.admin.post('/packages', { name: 'Sports', monthly_price: '500' });
    await phone.startAsAdmin(business);
    await tap('More', 'Packages', 'Edit Sports', 'Delete package', 'Delete');
    await see('Packages');
    expect(isInView('Sports')).toBe(false);
    await eventually(async () => expect(await packageNames()).toEqual(['Basic']));
  });
});

describe('customers', () => {
  test('are found by name, phone, box and username, and Back keeps the search', async () => {
    await phone.startAsAdmin(business);
    await tap('Total customers');
    await see('3 customers');
    for (const [text, name] of [
      ['KHAN', 'Imran Khan'],
      ['98765 00001', 'Asha Rao'],
      ['box-2', 'Imran Khan'],
      ['lnair', 'Lakshmi Nair'],
    ]) {
      await search(text);
      await see('1 customer', / due$/, name);
    }
    await tap('Lakshmi Nair', 'Back');
    await see(
      '1 customer',
      '350.00 due',
      'Lakshmi Nair',
      '350.00',
      'BOX-3 · 14 Temple St · North Block',
    );
    expect(await field('Search')).toHaveDisplayValue('lnair');
  });

  test('are filtered by status, area, agent and payment state', async () => {
    const { admin, asha, imran, lakshmi } = business;
    const meena = await business.addMeena();
    const lake = await admin.post('/areas', { name: 'Lake Side', agent_id: meena.id });
    await admin.patch(`/customers/${lakshmi.id}`, { area_id: lake.id });
    await admin.patch(`/customers/${imran.id}`, { status: 'disconnected' });
    await admin.post('/payments', paymentOf(asha, '600'));
    await phone.startAsAdmin(business);

    await tap('Disconnected');
    await see('1 customer', '350.00 due', 'Imran Khan');
    await choose('Status', 'All');
    await choose('Payment', 'Paid');
    await see('1 customer', 'Asha Rao', 'Advance 50.00');
    await choose('Payment', 'Pending');
    await choose('Area', 'Lake Side');
    await see('1 customer', '350.00 due', 'Lakshmi Nair');
    await choose('Agent', 'Ravi A.');
    await see('0 customers', 'No customer matches. Change the search or the filters.');
  });

  test('have a masked portal password, which a reveal fetches and never stores', async () => {
    await phone.startAsAdmin(business);
    await openCustomer('Lakshmi Nair');
    await see('Customer password', '••••••••');
    await tap('Reveal password');
    await see('Customer password', 'river-stone');
    expect(JSON.stringify(phoneStorage.entries())).not.toContain('river-stone');

    await tap('Hide password');
    phone.goOffline();
    await tap('Reveal password');
    await see(NO_ANSWER);
    await see('Customer password', '••••••••');
  });

  test('are disconnected, connected and re-registered', async () => {
    const stored = (fields: object) =>
      eventually(async () =>
        expect(await business.admin.get(`/customers/${business.asha.id}`)).toMatchObject(fields),
      );
    await phone.startAsAdmin(business);
    await openCustomer('Asha Rao');
    await tap('Disconnect');
    await see('Disconnect Asha Rao?', 'Stops billing. Does not switch off the box.');
    await tap('Disconnect');
    await see('Disconnected');
    await stored({ status: 'disconnected', balance: '550.00' });

    await tap('Connect');
    await see(/^Bill for /);
    await tap('Back');
    await see('Connected');
    await stored({ status: 'connected', registration_date: '2020-01-01' });

    await tap('Disconnect', 'Disconnect');
    await see('Disconnected');
    await tap('Re-register');
    await pickDate('2024-02-29');
    await see(/^Bill for /);
    await tap('Back');
    await see('Registration date', '29 Feb 2024');
    await stored({ status: 'connected', registration_date: '2024-02-29' });
  });
});
