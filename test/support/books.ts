// A company with one of everything, and a reading of it to compare after a restore or a move.
import { Client } from './client';
import { openCompany, PASSWORD, paymentOf, type TestCompany } from './company';

export const PORTAL_PASSWORD = 'open sesame ₹';

export async function keepBooks(server: { url: string; output: string }) {
  const company = await openCompany(server);
  const { admin, agent, ravi, addCustomer, bill } = company;
  const asha = await addCustomer({ old_balance: '120.50', portal_password: PORTAL_PASSWORD });
  const jose = await addCustomer({ name: 'José "Pepe" आशा 📺', address: "1\\2 O'Neil St" });
  await admin.patch(`/customers/${jose.id}`, { old_balance: '99999999.99' });
  await bill('2025-01');
  await admin.post(`/bill-runs/${(await bill('2025-02')).run_id}/cancel`, { reason: 'Early' });
  await bill('2025-02');
  await agent.post('/payments', paymentOf(asha, '400'));
  await admin.post(`/payments/${(await agent.post('/payments', paymentOf(jose, '7'))).id}/void`);
  await admin.post('/adjustments', {
    customer_id: jose.id,
    kind: 'discount',
    amount: '10',
    reason: 'Outage',
  });
  await agent.post('/payment-reviews', paymentOf(asha, '9000', { reason: 'Over the limit' }));
  await admin.post('/handovers', { agent_id: ravi.id, amount: '150' });
  return { ...company, asha };
}

/** A restore ends every token, so this gives the company's clients new ones. */
export async function signInAgain({ admin, agent, email, ravi }: TestCompany) {
  const visitor = new Client(admin.url);
  const owner = await visitor.post('/auth/admin/login', { email, password: PASSWORD });
  Object.assign(admin, { token: owner.token });
  Object.assign(agent, {
    token: (await visitor.post('/auth/agent/login', ravi.credentials)).token,
  });
}

export async function readBooks(url: string, token: string) {
  const admin = new Client(url, token);
  const books: Record<string, any[]> = {};
  for (const list of [
    'customers',
    'bills',
    'bill-runs',
    'payments',
    'payment-reviews',
    'handovers',
    'agents',
    'areas',
    'packages',
  ]) {
    books[list] = await admin.all(`/${list}`);
  }
  // A sign-in moves this, and it is no part of the books.
  books.agents.forEach(agent => delete agent.last_seen_at);
  for (const { id } of books.customers) {
    books[id] = await admin.all(`/customers/${id}/history`);
  }
  return books;
}

export async function portalPasswordOf(url: string, token: string, { id }: { id: string }) {
  return (await new Client(url, token).get(`/customers/${id}/portal-password`)).portal_password;
}
