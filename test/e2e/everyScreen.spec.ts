// Opens every screen, audits it, and leaves its picture in test-results.
import fs from 'node:fs';
import { codeFor, openCompany, PASSWORD, paymentOf } from '../support/company';
import { enlargeText, faultsOn } from './audit';
import { expect, Person, test, thisMonth, type Language } from './support';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramanyam';
const ROUTES = [
  ...fs.readFileSync('src/screens/navigation/stacks.tsx', 'utf8').matchAll(/name="(\w+)"/g),
].map(([, name]) => name);

async function busyCompany(server, profile: object) {
  const company = await openCompany(server, {
    name: 'Sri Lakshmi Venkateswara Cable Network',
    ...profile,
  });
  const { admin, agent, ravi } = company;
  await company.addAgent({ name: 'Meena Pillai' });
  const lakeSide = await admin.post('/areas', {
    name: 'Lake Side and Old Bus Stand',
    agent_id: ravi.id,
  });
  const long = await company.addCustomer({
    name: LONG_NAME,
    phone: '+919876500001',
    address: '14/2 Temple Street, behind the old water tank, second floor',
    box_number: '8939010102358478435',
    portal_username: 'venkat',
    portal_password: 'portal secret',
    old_balance: '123456',
  });
  const asha = await company.addCustomer({
    name: 'आशा राव',
    address: '2 Temple St',
    box_number: 'N70000004821',
  });
  await company.addCustomer({
    name: 'María Peña',
    area_id: lakeSide.id,
    status: 'disconnected',
    old_balance: '499',
  });
  await company.bill(thisMonth());
  await agent.post('/payments', paymentOf(asha, '700'));
  await agent.post('/payments', paymentOf(long, '19750', { note: 'Rest next week' }));
  const mistake = await admin.post('/payments', paymentOf(long, '100'));
  await admin.post(`/payments/${mistake.id}/void`, { reason: 'Wrong customer' });
  await admin.post('/adjustments', {
    customer_id: long.id,
    kind: 'charge',
    amount: '250',
    reason: 'New remote',
  });
  await admin.post('/handovers', { agent_id: ravi.id, amount: '500' });
  await agent.post('/payment-reviews', paymentOf(asha, '350', { reason: 'OVER_LIMIT' }));
  return company;
}

async function visitAsGuest(user: Person, look, server) {
  const { t, page } = user;
  await page.goto(server.url);
  await look('welcome', t('welcome.promise'));
  await user.tap(t('welcome.agent'));
  await user.tap(t('account.signIn'));
  await look('agent-sign-in', t('problems.required'));
  await user.back();
  await user.tap(t('welcome.admin'));
  await look('admin-sign-in');
  await user.tap(t('account.forgot'));
  await user.fill({ [t('account.email')]: 'new@example.com' });
  await look('forgot');
  await user.tap(t('account.sendCode'));
  await look('reset', t('account.resend'));
  await user.back();
  await user.back();
  await user.tap(t('account.create'));
  await user.fill({ [t('account.email')]: 'new@example.com', [t('account.password')]: PASSWORD });
  await look('sign-up');
  await user.tap(t('account.signUp'));
  await look('verify', t('account.resend'));
  await page.keyboard.type(await codeFor(server, 'new@example.com'), { delay: 20 });
  await user.tap(t('account.verify'));
  await user.fill({ [t('company.name')]: 'Demo Net' });
  await user.findAndChoose(t('company.currency'), 'INR');
  await look('register');
  await user.tap(t('company.register'));
  await look('empty-home', t('home.start'));
  await user.tap(t('add.title'));
  await look('add', t('add.package'));
  await user.tap(t('common.close'));
  await user.tap(t('tabs.More'), 'tab');
  await user.tap(t('account.signOut'));
  await expect(user.text(t('welcome.promise'))).toBeVisible();
}

async function visitAsOwner(user: Person, look) {
  const { t, page } = user;
  const peek = async (control, name: string, proof?) => {
    await user.tap(control);
    await look(name, proof);
    await user.back();
  };
  await look('home', 'Meena Pillai');
  await user.tap(/^Ravi A/);
  await look('day-book', LONG_NAME);
  await peek(t('cash.handovers'), 'hand-overs', t('history.void'));
  await user.tap(t('cash.receive'));
  await user.fill({ [t('cash.counted')]: '19000' });
  await look('receive-cash');
  await user.back();
  await look('leave-question', t('form.discardTitle'));
  await user.tap(t('form.discard'));
  await user.back();

  await user.tap(t('tabs.GenerateBill'), 'tab');
  await user.tap(t('common.nextMonth'));
  await look('generate', t('runs.new', { count: 2 }));
  await user.tap(t('runs.cancel'));
  await look('cancel-run', t('common.keep'));
  await user.tap(t('common.keep'));
  await user.tap(t('tabs.Payments'), 'tab');
  await look('payments', LONG_NAME);
  await user.tap(t('tabs.More'), 'tab');
  await look('more');

  await user.tap(t('customer.list'));
  await look('customers', LONG_NAME);
  await user.tap(`${t('area.one')}: ${t('common.all')}`);
  await look('picker', 'North Block');
  await user.tap(t('common.cancel'));
  await user.tap(new RegExp(LONG_NAME));
  await look('customer', 'venkat');
  await peek(t('customer.edit'), 'customer-form');
  await peek(t('history.title'), 'history', 'New remote');
  await peek(t('adjustment.discount'), 'adjustment');
  await look('customer-end');
  await user.back();
  await user.back();

  for (const [kind, name] of [
    ['package', 'Basic'],
    ['agent', 'Ravi A.'],
    ['area', 'North Block'],
  ]) {
    await user.tap(t(`${kind}.list`));
    await look(`${kind}s`, name);
    await peek(t('common.editNamed', { name }), `${kind}-form`);
    await user.back();
  }
  await peek(t('receipt.list'), 'receipts', LONG_NAME);
  await peek(t('review.title'), 'reviews', t('review.accept'));
  await peek(t('export.title'), 'export');
  await peek(t('company.profile'), 'company');
  await peek(t('account.changePassword'), 'change-password');

  await user.tap(t('import.title'));
  await look('import');
  const chooser = page.waitForEvent('filechooser');
  await user.tap(t('import.pick'));
  await (await chooser).setFiles('test/fixtures/registers/semicolons-es.csv');
  await look('import-columns', t('import.columnsIntro'));
  await user.tap(t('common.continue'));
  await user.tap(t('import.day_first'), 'radio');
  await user.tap(new RegExp(`^${t('import.included')}`), 'radio');
  await user.tap(new RegExp(`^${t('import.agent')}`));
  await user.tap('Ravi A.', 'radio');
  await look('import-questions');
  await user.tap(t('common.continue'));
  await look('import-preview', t('import.sample'));
  await page.reload();
  await user.tap(t('tabs.More'), 'tab');
  await user.tap(t('account.signOut'));
  await expect(user.text(t('welcome.promise'))).toBeVisible();
}

async function visitAsAgent(user: Person, look, company) {
  const { t, page } = user;
  await look('round', LONG_NAME);
  await page.context().setOffline(true);
  await user.tap(new RegExp(t('round.collectFrom', { amount: '[\\d.,]+', name: LONG_NAME })));
  await look('record-payment');
  await user.tap(new RegExp(t('payment.save.cash', { amount: '[\\d.,]+' })));
  await user.tap(t('payment.againConfirm'));
  await look('round-offline', t('receipt.offer'));
  await user.tap(t('round.menu'));
  await look('menu');
  await user.tap(t('round.todaysCollections'));
  await look('today', t('state.waiting'));
  await user.back();
  await user.tap(t('sync.title'));
  await look('sync-list', LONG_NAME);
  await company.admin.patch(`/agents/${company.ravi.id}`, { active: false });
  await page.context().setOffline(false);
  await look('disabled', t('state.open'));
}

const PHONE = { width: 360, height: 640 };
const SETTINGS: {
  name: string;
  language: Language;
  locale: string;
  viewport?: typeof PHONE;
  textScale?: number;
  profile?: object;
}[] = [
  { name: 'English', language: 'en', locale: 'en-IN' },
  { name: 'Hindi', language: 'hi', locale: 'hi-IN' },
  {
    name: 'Spanish with large text',
    language: 'es',
    locale: 'es-CO',
    textScale: 1.3,
    profile: { currency: 'COP' },
  },
  {
    name: 'English at a desk',
    language: 'en',
    locale: 'en-IN',
    viewport: { width: 1280, height: 800 },
  },
];

for (const { name, language, locale, viewport = PHONE, textScale, profile = {} } of SETTINGS) {
  test.describe(name, () => {
    test.use({ locale, viewport, reducedMotion: 'reduce' });

    test('every screen is accessible and whole', async ({ page, server }, info) => {
      test.slow();
      const company = await busyCompany(server, profile);
      const user = new Person(page, language);
      const visited = new Set<string>();
      let pictures = 0;
      const look = async (screen: string, proof?: string) => {
        if (proof) {
          await expect(user.text(proof)).toBeVisible();
        }
        await page.mouse.move(0, 0);
        if (textScale) {
          await page.evaluate(enlargeText, textScale);
        }
        // A dialog that is still fading in has less contrast.
        await expect
          .configure({ soft: true })
          .poll(() => faultsOn(page), { message: screen, timeout: 5000 })
          .toEqual([]);
        await page.screenshot({
          path: info.outputPath(`${String(++pictures).padStart(2, '0')}-${screen}.png`),
        });
        visited.add(new URL(page.url()).search.slice(1));
      };

      await visitAsGuest(user, look, server);
      await user.signInAsAdmin(server.url, company.email);
      await visitAsOwner(user, look);
      await user.signInAsAgent(server.url, company.ravi.username);
      await visitAsAgent(user, look, company);
      // Only a phone chooses its server.
      expect(ROUTES.filter(route => !visited.has(route))).toEqual(['ServerAddress']);
    });
  });
}
