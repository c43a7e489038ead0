import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { PASSWORD } from '../support/company';
import { startTestServer, type TestServer } from '../support/server';

let inbox: { to: string[]; message: string }[];
let refusing: boolean;
let smtp: SMTPServer;
let server: TestServer;

const codeIn = (message: string) => /code is (\d{6})/.exec(message)[1];
const signUp = (email: string) =>
  server.anonymous.send('POST', '/auth/admin/signup', { email, password: PASSWORD });

beforeEach(async () => {
  inbox = [];
  refusing = false;
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, session, done) => {
      const message = await text(stream);
      inbox.push({ to: session.envelope.rcptTo.map(each => each.address), message });
      done(refusing ? new Error(`Looks like spam: ${codeIn(message)}`) : null);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  server = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Demo Net <office@example.com>',
  });
});

afterEach(async () => {
  await server.dispose();
  await new Promise(closed => smtp.close(closed));
});

test('the code goes out by SMTP, and into no answer or log', async () => {
  expect((await signUp('owner@example.com')).body).toEqual({ delivery: 'email' });
  expect(inbox).toEqual([
    {
      to: ['owner@example.com'],
      message: expect.stringContaining('From: Demo Net <office@example.com>'),
    },
  ]);
  const code = codeIn(inbox[0].message);
  expect(
    await server.anonymous.outcome('POST', '/auth/admin/verify', {
      email: 'owner@example.com',
      code,
    }),
  ).toBe('200');
  expect(server.output).toBe('');
});

test('a mail failure is a clear error, uses up no allowance, and can be retried', async () => {
  refusing = true;
  for (let tries = 0; tries < 5; tries++) {
    expect(await signUp('owner@example.com')).toMatchObject({
      status: 502,
      body: { code: 'MAIL_FAILED' },
    });
  }
  expect(server.output).toContain('SMTP_URL');
  expect(server.output).not.toContain(codeIn(inbox[0].message));

  refusing = false;
  expect((await signUp('owner@example.com')).status).toBe(202);
});

test('a reset answers the same for a known and an unknown email while mail fails', async () => {
  await signUp('owner@example.com');
  refusing = true;
  const forgot = email => server.anonymous.outcome('POST', '/auth/admin/forgot', { email });
  expect([await forgot('owner@example.com'), await forgot('nobody@example.com')]).toEqual([
    '202',
    '202',
  ]);
  while (!server.output.includes('Mail could not be sent')) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
});
