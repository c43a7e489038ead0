import { openCompany } from '../support/company';
import { expect, Person, test } from './support';

async function openImport(owner: Person, file) {
  await owner.tap('More', 'tab');
  await owner.tap('Import customers');
  await choose(owner, file);
}

async function choose(owner: Person, file) {
  const chooser = owner.page.waitForEvent('filechooser');
  await owner.tap('Choose a file');
  await (await chooser).setFiles(file);
}

async function download(owner: Person, button: string) {
  const started = owner.page.waitForEvent('download');
  await owner.tap(button);
  return (await started).path();
}

async function answerAndPreview(owner: Person, ...answers: (string | RegExp)[]) {
  await owner.tap('Continue');
  for (const answer of answers) {
    await owner.tap(answer, 'radio');
  }
  await owner.tap(/^Agent for the new areas/);
  await owner.tap('Ravi A.', 'radio');
  await owner.tap('Continue');
}

test('a typed register goes in, and its export moves to another company', async ({
  page,
  browser,
  server,
}) => {
  const owner = new Person(page);
  await owner.signInAsAdmin(server.url, (await openCompany(server)).email);
  await openImport(owner, 'test/fixtures/registers/typed-by-hand.csv');
  await expect(owner.control('Box number: STB No')).toBeVisible();
  await expect(owner.text(/^Asha Rao · राम प्रसाद/)).toBeVisible();
  await answerAndPreview(owner, /^Yes/, 'List them to fix');
  await expect(owner.text('3 ready, 4 to fix, 0 already here; dues 1,23,806.00')).toBeVisible();
  await expect(owner.text('Row 9 · Box number')).toBeVisible();
  const rowsToFix = await download(owner, 'Save the rows to fix');
  await owner.tap('Import 3 customers');
  await owner.tap('See customers');
  await expect(owner.control(/^Nair, Lakshmi Advance 499.00/)).toBeVisible();
  await owner.back();
  await owner.tap('Generate bill', 'tab');
  await expect(owner.text('Imported balance covers this month')).toBeVisible();

  await openImport(owner, rowsToFix);
  await expect(owner.text(/^Damaged Box · Same Box/)).toBeVisible();
  await page.reload();
  await owner.tap('More', 'tab');
  await owner.tap('Export');
  const books = await download(owner, 'Export workbook');

  const buyer = new Person(await browser.newPage());
  await buyer.signInAsAdmin(server.url, (await openCompany(server)).email);
  await openImport(buyer, books);
  await answerAndPreview(buyer, /^No/);
  await expect(buyer.text('3 ready, 0 to fix, 0 already here; dues 1,23,806.00')).toBeVisible();
  await buyer.page.close();
});

test('what a file leaves open is asked, and a wrong file is named as such', async ({
  page,
  server,
}) => {
  const company = await openCompany(server);
  const owner = new Person(page);
  await owner.signInAsAdmin(server.url, company.email);
  await openImport(owner, 'web/public/icon-192.png');
  await expect(owner.text(/This is not a customer list/)).toBeVisible();

  const text = 'Name;Box;Joined;Balance\nJosé;B1;05/03/2026;1.200\n';
  await choose(owner, { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await owner.tap('Continue');
  await expect(owner.text('Row 2 has the date 05/03/2026. Which comes first?')).toBeVisible();
  await owner.tap('Continue');
  await expect(owner.text('Answer everything above to go on.')).toBeVisible();
  for (const answer of ['The day', /^A comma/, /^No/]) {
    await owner.tap(answer, 'radio');
  }
  await owner.fill({
    'Area for rows without one': 'north block',
    'Package for rows without one': 'Gold',
  });
  await owner.tap('Continue');
  await owner.fill({ 'Monthly price of Gold': '499,50' });
  await owner.tap('Continue');
  await owner.tap('Import 1 customer');
  await expect(owner.text('Imported 1 customer.')).toBeVisible();
  expect(await company.admin.all('/customers')).toMatchObject([
    {
      name: 'José',
      balance: '1200.00',
      registration_date: '2026-03-05',
      area_name: 'North Block',
      monthly_price: '499.50',
    },
  ]);
});
