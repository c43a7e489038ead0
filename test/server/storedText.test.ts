import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Client as Postgres } from 'pg';
import { Client } from '../support/client';
import { firstReleaseBooks, readFixture } from '../support/firstRelease';
import { startTestServer } from '../support/server';

const { people } = JSON.parse(readFixture('answers.json'));
const [owner] = people;

async function runOn({ DATA_DIR, DATABASE_URL = '' }, statements: string) {
  if (DATABASE_URL) {
    const client = new Postgres(DATABASE_URL);
    await client.connect();
    await client.query(statements).finally(() => client.end());
  } else {
    new Sqlite(path.join(DATA_DIR, 'cable-manager.sqlite')).exec(statements).close();
  }
}

test('the migration cleans names and boxes, and keeps customers whose boxes become equal', async () => {
  const books = await firstReleaseBooks();
  const boxes = ['x  1', 'x 1', 'y\u200b2', 'y2\u200e', '\u200b'];
  const ids = owner.answers['/customers'].slice(0, boxes.length).map(({ id }) => id);
  const dirty = (box, at) =>
    `update customers set name = 'Meera \u200b Das', box_number = '${box}', unique_box = '${box}' where id = '${ids[at]}'`;
  await runOn(books.environment, boxes.map(dirty).join(';'));
  const server = await startTestServer(books.environment);
  try {
    const admin = new Client(server.url, owner.token);
    const found = await admin.all('/customers?q=das+meera');
    expect(found.map(({ name, box_number }) => `${name}: ${box_number}`).sort()).toEqual(
      ['x 1', 'x 1', 'y2', 'y2', '\u200b'].map(box => `Meera Das: ${box}`),
    );
    const { area_id, package_id } = found[0];
    for (const box_number of ['X 1', 'Y2']) {
      const body = { name: 'New', area_id, package_id, box_number };
      expect(await admin.outcome('POST', '/customers', body)).toBe('409 DUPLICATE box_number');
    }
    for (const id of ids) {
      expect(await admin.outcome('PATCH', `/customers/${id}`, { notes: 'Checked' })).toBe('200');
    }
  } finally {
    await server.dispose();
    await books.remove();
  }
});
