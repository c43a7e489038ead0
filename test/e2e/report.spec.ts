import { openCompany, paymentOf } from '../support/company';
import { enlargeText, faultsOn } from './audit';
import { expect, Person, test, thisMonth } from './support';

for (const language of ['en', 'hi', 'es'] as const) {
  test.describe(language, () => {
    test.use({ locale: `${language}-IN` });

    test('the report draws its chart, and holds large sums in large text on a phone', async ({
      page,
      server,
    }) => {
      const company = await openCompany(server);
      const hotel = await company.addCustomer({ own_price: '1234567', old_balance: '7654321' });
      await company.bill(thisMonth());
      await company.agent.post('/payments', paymentOf(hotel, '1111111'));
      const owner = new Person(page, language);
      await owner.signInAsAdmin(`${server.url}/app/report`, company.email);

      const chart = owner.control(owner.t('report.chart'), 'img');
      await expect(chart).toContainText(owner.t('home.collected'));
      await expect(owner.text(owner.t('report.byMonth'))).toBeAttached();
      await page.evaluate(enlargeText, 1.3);
      expect(await faultsOn(page)).toEqual([]);
    });
  });
}
