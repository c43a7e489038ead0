import { sql } from 'kysely';
import { LARGE_PAGES } from '../../server/plumbing/db/sqliteSnapshots';
import { openCompany, paymentOf } from '../support/company';
import { onPostgres } from '../support/scratchDatabase';
import { serverForFile } from '../support/server';

const server = serverForFile();
const onSqlite = onPostgres ? describe.skip : describe;

onSqlite('SQLite books that have grown large', () => {
  const READS = ['/customers?q=asha', '/bills?state=partial', '/payments', '/report', '/round'];
  let company, customer, whileSmall;
  const readAll = () => Promise.all(READS.map(path => company.admin.get(path)));

  beforeAll(async () => {
    company = await openCompany(server());
    customer = await company.addCustomer();
    await company.bill('2026-03');
    await company.agent.post('/payments', paymentOf(customer, '100'));
    whileSmall = await readAll();
    await server().services.database.write(tx =>
      sql`create table ballast as select zeroblob(${sql.lit(LARGE_PAGES * 4096)})`.execute(tx),
    );
  });

  test('give the same answers', async () => {
    expect(await readAll()).toEqual(whileSmall);
  });

  test('leave the server’s thread free during a statement, and are read at one moment', async () => {
    const count = async db => (await db.selectFrom('payments').select('id').execute()).length;
    const seen = await server().services.database.snapshot(async db => {
      const before = await count(db);
      const order = [];
      await Promise.all([
        sql`
          with recursive counted(n) as (select 1 union all select n + 1 from counted where n < 2000000)
          select count(*) from counted`
          .execute(db)
          .then(() => order.push('statement')),
        new Promise(resolve => setTimeout(resolve, 20)).then(() => order.push('timer')),
      ]);
      await company.agent.post('/payments', paymentOf(customer, '50'));
      return { before, order, after: await count(db) };
    });
    expect(seen).toEqual({ before: 1, order: ['timer', 'statement'], after: 1 });
    expect(await company.balanceOf(customer)).toBe('200.00');
  });

  test('keep a failed statement’s code, and go on', async () => {
    const { snapshot } = server().services.database;
    await expect(snapshot(db => sql`delete from payments`.execute(db))).rejects.toMatchObject({
      code: 'SQLITE_READONLY',
    });
    expect((await company.admin.get('/payments')).total).toBeGreaterThan(0);
  });
});
