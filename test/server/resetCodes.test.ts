import { resetCodeMessage } from '../../server/business/accounts/resetCodes';
import { codeFor, newAddress, PASSWORD, signUp, unique } from '../support/company';
import { serverForFile } from '../support/server';

const server = serverForFile();
const WRONG = '422 INVALID_CODE code';
const visitor = () => server().anonymous.from(newAddress());
const reset = (email, code, client = visitor()) =>
  client.outcome('POST', '/auth/admin/reset', { email, code, password: 'a new password' });
const resetMails = email => server().output.split(`Mail to ${email}: Your password`).length - 1;

async function requestCode(email) {
  await visitor().post('/auth/admin/forgot', { email });
  return codeFor(server(), email);
}

test('nothing that a stranger asks or guesses spoils a code, even from the same address', async () => {
  const { email } = await signUp(server());
  const code = await requestCode(email);
  expect(code).toMatch(/^[\dA-F]{24}$/);

  const shared = visitor();
  server().passMinutes(2);
  for (let count = 0; count < 8; count++) {
    await shared.post('/auth/admin/forgot', { email });
    await shared.send('POST', '/auth/admin/signup', { email, password: 'chosen by a stranger' });
  }
  expect(resetMails(email)).toBe(5);
  const guesses = await Promise.all(
    Array.from({ length: 101 }, (_, at) => reset(email, String(at).padStart(24, '0'), shared)),
  );
  expect(guesses.sort()).toEqual([...Array(100).fill(WRONG), '429 RATE_LIMITED']);

  expect(await reset(email, ` ${code.toLowerCase()}\n`, shared)).toBe('200');
  // The five codes in the inbox are void now, so the next is mailed at once.
  expect(await reset(email, await requestCode(email))).toBe('200');
});

test('a code works for its own account, for 30 minutes, and once', async () => {
  const [{ email }, other] = [await signUp(server()), await signUp(server())];
  const old = await requestCode(email);
  server().passMinutes(1);
  const code = await requestCode(email);
  server().passMinutes(30);
  expect([
    await reset(email, old),
    await reset(other.email, code),
    await reset(email, 'é'),
  ]).toEqual([WRONG, WRONG, WRONG]);
  expect((await Promise.all([reset(email, code), reset(email, code)])).sort()).toEqual([
    '200',
    WRONG,
  ]);
});

test("an unverified account's code outlives a stranger's sign-up, and ends the sign-up code", async () => {
  const email = `${unique('owner')}@example.com`;
  await visitor().post('/auth/admin/signup', { email, password: PASSWORD });
  const code = await requestCode(email);
  await visitor().post('/auth/admin/signup', { email, password: 'chosen by a stranger' });
  expect(await reset(email, code)).toBe('200');
  const signUpCode = await codeFor(server(), email);
  expect(await visitor().outcome('POST', '/auth/admin/verify', { email, code: signUpCode })).toBe(
    WRONG,
  );
});

test('the command line gives a code with no mail', async () => {
  const { email } = await signUp(server());
  const message = await resetCodeMessage(server().services, email.toUpperCase());
  expect(await reset(email, message.split('\n').pop())).toBe('200');
  expect(resetMails(email)).toBe(0);
  await expect(resetCodeMessage(server().services, 'nobody@example.com')).rejects.toThrow(
    'No account has the email',
  );
});
