// A browser that was offline through the upgrade, with what release 1.0.0 stored in it.
import Sqlite from 'better-sqlite3';
import { Client } from '../support/client';
import { firstReleaseBooks, readFixture } from '../support/firstRelease';
import { startServer } from '../support/serverProcess';
import { expect, test } from './support';

const [owner] = JSON.parse(readFixture('answers.json')).people;

test('both people are still signed in, and their waiting entries send once', async ({
  browser,
}) => {
  const books = await firstReleaseBooks(null);
  // A token ends after 90 idle days, and the fixture only grows older.
  const file = new Sqlite(`${books.environment.DATA_DIR}/cable-manager.sqlite`);
  file.prepare('update tokens set used_at = ?').run(new Date().toISOString());
  file.close();
  const server = await startServer(books.environment);
  const admin = new Client(server.url, owner.token);
  const figures = async () =>
    Object.fromEntries(
      (await admin.all('/customers')).map(each => [each.name, `${each.balance} ${each.address}`]),
    );
  const before = await figures();

  for (const name of ['agent-browser.json', 'owner-browser.json']) {
    const storageState = JSON.parse(readFixture(name));
    storageState.origins[0].origin = server.url;
    const page = await browser.newPage({ storageState, serviceWorkers: 'block' });
    await page.route('**/*', route =>
      route.request().method() === 'GET' ? route.continue() : route.abort(),
    );
    await page.goto(server.url);
    await expect(page.getByText('2 waiting to sync').last()).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await expect
      .poll(async () => {
        const { origins } = await page.context().storageState({ indexedDB: true });
        return (origins[0] as any).indexedDB.find(each => each.name === 'outbox').stores[0].records;
      })
      .toEqual([]);
    await page.close();
  }

  expect(before['Asha Rao']).toBe('650.00 2 Temple St');
  expect(await figures()).toEqual({
    ...before,
    'Asha Rao': '250.00 2 Temple St',
    'Later Joiner': '0.00 ',
    'Hari Owing': '1700.00 7 Canal Road',
  });
  expect((await admin.get('/payments')).total).toBe(owner.answers['/payments'].length + 2);
  await server.dispose();
  await books.remove();
});
