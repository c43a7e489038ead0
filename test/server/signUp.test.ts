import type { Client } from '../support/client';
import { codeFor, openCompany, PASSWORD, signUp } from '../support/company';
import { startTestServer, type TestServer } from '../support/server';

const PROFILE = { name: 'Demo Net', currency: 'INR' };
let server: TestServer;

const isOpen = async () => (await server.anonymous.get('/auth/admin/signup')).open;
const trySignUp = (email: string, more = {}) =>
  server.anonymous.outcome('POST', '/auth/admin/signup', { email, password: PASSWORD, ...more });

afterEach(() => server.dispose());

test('by default, sign-up closes with the first company, for known and unknown emails alike', async () => {
  server = await startTestServer({ SIGNUP: '' });
  expect(await isOpen()).toBe(true);
  await trySignUp('late@example.com');
  const { email } = await openCompany(server);
  expect(await isOpen()).toBe(false);
  expect([await trySignUp(email), await trySignUp('stranger@example.com')]).toEqual([
    '403 SIGNUP_CLOSED',
    '403 SIGNUP_CLOSED',
  ]);
  const late = { email: 'late@example.com', code: await codeFor(server, 'late@example.com') };
  expect(await server.anonymous.outcome('POST', '/auth/admin/verify', late)).toBe(
    '403 SIGNUP_CLOSED',
  );
  expect(
    await server.anonymous.outcome('POST', '/auth/admin/login', { email, password: PASSWORD }),
  ).toBe('200');
});

test('of those who signed up before there was a company, only one registers', async () => {
  server = await startTestServer({ SIGNUP: '' });
  const owners: Client[] = [];
  while (owners.length < 4) {
    owners.push((await signUp(server)).admin);
  }
  const outcomes = await Promise.all(
    owners.map(owner => owner.outcome('POST', '/company', PROFILE)),
  );
  expect(outcomes.sort()).toEqual(['201', ...Array(3).fill('403 SIGNUP_CLOSED')]);
});

test('a list lets its emails sign up, and nobody else', async () => {
  server = await startTestServer({ SIGNUP: 'Asha@example.com, bilal@example.com' });
  expect(await trySignUp('stranger@example.com')).toBe('403 SIGNUP_CLOSED');
  for (const email of ['asha@example.com', 'bilal@example.com']) {
    expect(await isOpen()).toBe(true);
    await (await signUp(server, email)).admin.post('/company', PROFILE);
  }
  expect(await isOpen()).toBe(false);
});

test.each([
  ['hi', 'आपका साइन-अप कोड', 'पासवर्ड बदलने का आपका कोड'],
  ['es', 'Su código de registro', 'Su código para cambiar la contraseña'],
])('mails are written in the language asked for: %s', async (language, ...words) => {
  server = await startTestServer();
  const email = 'owner@example.com';
  await trySignUp(email, { language });
  await server.anonymous.post('/auth/admin/verify', { email, code: await codeFor(server, email) });
  await server.anonymous.post('/auth/admin/forgot', { email, language });
  words.forEach(each => expect(server.output).toContain(each));
});
