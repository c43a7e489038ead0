import { Client } from '../support/client';
import { codeFor, newAddress, openCompany, PASSWORD, signUp, unique } from '../support/company';
import { serverForFile, startTestServer } from '../support/server';

const server = serverForFile();
const visitor = () => server().anonymous.from(newAddress());
const times = (count, attempt) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const limited = outcomes => outcomes.filter(outcome => outcome === '429 RATE_LIMITED').length;
const login = (client, email, password = 'a wrong guess') =>
  client.outcome('POST', '/auth/admin/login', { email, password });

test('ten failures lock one account from one address for 15 minutes, across servers', async () => {
  const { email } = await signUp(server());
  const twin = await startTestServer(server().environment);
  const address = newAddress();
  const [here, there] = [server(), twin].map(each => each.anonymous.from(address));
  const outcomes = await times(14, index => login(index % 2 ? here : there, email)).finally(
    twin.dispose,
  );
  expect(limited(outcomes)).toBe(4);

  server().passMinutes(5);
  const refused = await here.send('POST', '/auth/admin/login', { email, password: PASSWORD });
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '600']);
  expect(refused.body.retry_minutes).toBe(10);
  expect(await login(visitor(), email, PASSWORD)).toBe('200');
  server().passMinutes(10);
  expect(await login(here, email, PASSWORD)).toBe('200');
});

test('the addresses of one IPv6 network count as one, and IPv4 ones each alone', async () => {
  const { email } = await signUp(server());
  const guesses = (addressOf: (index: number) => string) =>
    times(12, index => login(server().anonymous.from(addressOf(index)), email));
  const spellings = ['2001:db8::', '2001:DB8:0:0:f:f:f:', '2001:0db8::9:0:0:'];
  expect(limited(await guesses(index => spellings[index % 3] + index))).toBe(2);
  expect(limited(await guesses(index => `2001:db8::${index + 1}:0:0:0:1`))).toBe(0);
  expect(limited(await guesses(index => `::ffff:192.0.2.${index}`))).toBe(0);
});

test('what a clock that ran a year fast has set recovers with the clock', async () => {
  const YEAR = 365 * 24 * 60;
  const { email, ravi } = await openCompany(server());
  const newcomer = `${unique('owner')}@example.com`;
  const owner = visitor();
  server().passMinutes(YEAR);
  expect(limited(await times(11, () => login(owner, email)))).toBe(1);
  await owner.post('/auth/admin/signup', { email: newcomer, password: PASSWORD });
  const { token } = await visitor().post('/auth/agent/login', ravi.credentials);

  server().passMinutes(-YEAR);
  await new Client(server().url, token).get('/company');
  const signIn = await owner.post('/auth/admin/login', { email, password: PASSWORD });
  expect(await new Client(server().url, signIn.token).get(`/agents/${ravi.id}`)).toMatchObject({
    last_seen_at: server().now,
  });
  const code = await codeFor(server(), newcomer);
  expect(await owner.outcome('POST', '/auth/admin/verify', { email: newcomer, code })).toBe(
    '422 INVALID_CODE code',
  );
});

test('an address gets 100 failures, whichever accounts it tries', async () => {
  const stranger = visitor();
  expect(
    limited(
      await times(103, () =>
        stranger.outcome('POST', '/auth/agent/login', {
          username: unique('nobody'),
          password: 'a guess',
        }),
      ),
    ),
  ).toBe(3);
});

test('twenty agents behind one address mistype and sign in as usual', async () => {
  const { addAgent } = await openCompany(server());
  const office = visitor();
  const outcomes = await times(20, async () => {
    const { credentials } = await addAgent();
    await office.send('POST', '/auth/agent/login', { ...credentials, password: 'mistyped' });
    return office.outcome('POST', '/auth/agent/login', credentials);
  });
  expect(outcomes).toEqual(Array(20).fill('200'));
});

test('sign-ins that succeed are not counted', async () => {
  const { email } = await signUp(server());
  const owner = visitor();
  for (let count = 0; count < 12; count++) {
    expect(await login(owner, email, PASSWORD)).toBe('200');
  }
});

test('an email gets 5 sign-up codes an hour, and an address 30 sign-ups', async () => {
  const email = `${unique('owner')}@example.com`;
  expect(
    limited(
      await times(7, () =>
        visitor().outcome('POST', '/auth/admin/signup', { email, password: PASSWORD }),
      ),
    ),
  ).toBe(2);
  server().passMinutes(60);
  expect(await visitor().outcome('POST', '/auth/admin/signup', { email, password: PASSWORD })).toBe(
    '202',
  );

  const busy = visitor();
  expect(
    limited(
      await times(32, index =>
        busy.outcome('POST', '/auth/admin/signup', { email: index + email, password: PASSWORD }),
      ),
    ),
  ).toBe(2);
});

test('a forwarded address counts only as far as TRUST_PROXY says', async () => {
  const proxy = newAddress();
  expect(
    limited(
      await times(11, () =>
        login(server().anonymous.from(`${newAddress()}, ${proxy}`), 'a@example.com'),
      ),
    ),
  ).toBe(1);

  const direct = await startTestServer({ TRUST_PROXY: 'false' });
  const outcomes = await times(11, () =>
    login(new Client(direct.url).from(newAddress()), 'a@example.com'),
  ).finally(direct.dispose);
  expect(limited(outcomes)).toBe(1);
});
