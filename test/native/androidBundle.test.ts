// The bundle that an Android release ships, with React Native's own JavaScript, against the real
// server. The engine is Node's and the native side is a stand-in, so this is not a run on a phone.
import { strFromU8, unzipSync } from 'fflate';
import { openBusiness, type Business } from '../support/app/business';
import { PASSWORD } from '../support/company';
import { startServer, type ServerProcess } from '../support/serverProcess';
import { ADDRESS } from './phone/network';
import { Phone } from './phone/phone';

let server: ServerProcess;
let business: Business;
let phone: Phone;

beforeEach(async () => {
  server = await startServer();
  business = await openBusiness(server);
  phone = new Phone(server.url);
  phone.start();
  await phone.tap('Set the server address');
  await phone.fill({ 'Server address': ADDRESS });
  await phone.tap('Check and save');
  await phone.see(/^Server: /);
});

afterEach(async () => {
  phone.stop();
  await server.dispose();
  expect(phone.errors).toEqual([]);
  expect(phone.network.elsewhere).toEqual([]);
});

test('an agent records a payment, and another with no signal that outlives a power cut', async () => {
  await phone.tap('Agent sign-in');
  await phone.fill({ Username: business.ravi.username, Password: PASSWORD });
  await phone.tap('Sign in', /^Collect .*550.* Asha Rao/, /^Save .*550/);
  await phone.see(/^Saved .*550/);
  expect(await business.balanceOf(business.asha)).toBe('0.00');

  phone.setConnected(false);
  await phone.tap(/^Collect .*350.* Imran Khan/, /^Save .*350/);
  await phone.see(/Waiting to sync|^Saved .*350/);
  phone.cutPowerTo('outbox');
  phone.start();
  await phone.see('Lakshmi Nair');
  expect(await business.paidAmounts()).toEqual(['550.00']);

  phone.setConnected(true);
  await phone.eventually(
    'the payment on the server',
    async () => (await business.balanceOf(business.imran)) === '0.00',
  );
  expect((await business.paidAmounts()).sort()).toEqual(['350.00', '550.00']);
});

test('the owner shares a workbook as one file, and sends a picked file to the importer', async () => {
  await phone.tap('Admin sign-in');
  await phone.fill({ Email: business.email, Password: PASSWORD });
  await phone.tap('Sign in', 'More', 'Import customers', /template/i);
  const { url, urls, filename } = await phone.eventually('a shared file', () => phone.shared[0]);
  expect({ urls, filename }).toEqual({ urls: undefined, filename: 'customers-template' });
  const [type, content] = url.split(';base64,');
  expect(type).toContain('spreadsheetml');
  expect(strFromU8(unzipSync(Buffer.from(content, 'base64'))['xl/workbook.xml'])).toContain(
    '<sheet ',
  );

  phone.offer('test/fixtures/registers/typed-by-hand.csv');
  await phone.tap('Choose a file');
  // Its picker stands on the keyboard library's worklets.
  await phone.tap(/STB No/, 'Cancel');
});
