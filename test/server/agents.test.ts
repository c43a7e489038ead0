import { Client } from '../support/client';
import { newAddress, openCompany, PASSWORD, paymentOf } from '../support/company';
import { serverForFile } from '../support/server';

const server = serverForFile();
const signIn = async body =>
  (await server().anonymous.from(newAddress()).send('POST', '/auth/agent/login', body)).body;

test('a change that is refused moves nothing, and one that is taken moves everything', async () => {
  const { admin, ravi, addAgent, addCustomer } = await openCompany(server());
  const meena = await addAgent();
  await addCustomer();
  const read = () => Promise.all(['/agents', '/areas', '/customers'].map(path => admin.all(path)));
  const before = await read();
  const change = more =>
    admin.outcome('PATCH', `/agents/${ravi.id}`, { active: false, to_agent_id: meena.id, ...more });
  expect(await change({ username: meena.username })).toBe('409 DUPLICATE username');
  expect(await change({ name: 'Other', to_agent_id: ravi.id })).toBe('422 INVALID to_agent_id');
  expect(await read()).toEqual(before);

  expect([await change({}), await change({})]).toEqual(['200', '200']);
  const [, areas, customers] = await read();
  expect([...areas, ...customers].map(each => each.agent_id)).toEqual([meena.id, meena.id]);
  expect((await admin.get(`/agents/${ravi.id}`)).active).toBe(false);
});

test('setting a password signs the agent out, even if it is the one that they had', async () => {
  const { admin, agent, ravi } = await openCompany(server());
  await admin.post(`/agents/${ravi.id}/password`, { password: PASSWORD });
  expect(await agent.outcome('GET', '/round')).toBe('401 UNAUTHENTICATED');
});

describe('a deleted agent', () => {
  async function deleted() {
    const company = await openCompany(server());
    const meena = await company.addAgent();
    const customer = await company.addCustomer();
    await company.admin.delete(`/agents/${meena.id}`);
    const handIn = (token: string) =>
      new Client(server().url, token).outcome(
        'POST',
        '/payment-reviews',
        paymentOf(customer, '100', { reason: 'Deleted' }),
      );
    return { ...company, meena, handIn };
  }

  test('signs in only to hand payments in, until the owner sets a new password', async () => {
    const { admin, meena, handIn } = await deleted();
    await admin.post(`/agents/${meena.id}/sign-out`);
    expect(await handIn(meena.client.token)).toBe('401 UNAUTHENTICATED');
    const { code, token } = await signIn({
      username: meena.username.toUpperCase(),
      password: PASSWORD,
    });
    expect([code, await handIn(token)]).toEqual(['ACCOUNT_DISABLED', '201']);
    expect(await new Client(server().url, token).outcome('GET', '/round')).toBe(
      '403 ACCOUNT_DISABLED',
    );
    expect(await admin.all('/agents?deleted=true')).toMatchObject([
      { id: meena.id, in_review: '100.00' },
    ]);

    await admin.post(`/agents/${meena.id}/password`, { password: 'known to the owner' });
    expect(await handIn(token)).toBe('401 UNAUTHENTICATED');
    expect((await signIn(meena.credentials)).code).toBe('INVALID_CREDENTIALS');
  });

  test('is told from the next holder of the username, by password or by what the phone holds', async () => {
    const { admin, meena, addAgent } = await deleted();
    const next = await addAgent({ username: meena.username });
    const former = { code: 'ACCOUNT_DISABLED', user_id: meena.auth_user_id };
    const unsent_user_ids = [next.auth_user_id, meena.auth_user_id];
    expect(await signIn(meena.credentials)).toMatchObject({ agent_id: next.id });
    expect(await signIn({ ...meena.credentials, unsent_user_ids })).toMatchObject(former);

    const password = 'another password';
    await admin.patch(`/agents/${next.id}`, { password });
    expect(await signIn(meena.credentials)).toMatchObject(former);
    expect(await signIn({ ...meena.credentials, password, unsent_user_ids })).toMatchObject({
      agent_id: next.id,
    });
  });
});
