import { sql } from 'kysely';
import { newAddress, PASSWORD } from '../support/company';
import { companyWithEverything, requestOf } from '../support/everyRoute';
import { serverForFile } from '../support/server';

const server = serverForFile();

test('the log holds no password, token or ID number, even when requests fail', async () => {
  const { admin, agent, routes, customerBody } = await companyWithEverything(server());
  const secrets = { id_number: '4821 7730 9915', portal_password: 'open sesame' };
  const useEverything = async () => {
    await admin.send('POST', '/customers', customerBody(secrets));
    await admin.send('GET', `/customers?q=${secrets.id_number}`);
    for (const each of routes.filter(({ route }) => route !== 'POST /auth/logout')) {
      await admin.from(newAddress()).send(...requestOf(each));
    }
  };
  await useEverything();
  await server().services.database.write(async tx => {
    await sql`alter table customers rename column id_number to gone`.execute(tx);
    await sql`alter table users rename column password_hash to gone`.execute(tx);
  });
  await useEverything();

  const { output } = server();
  expect(output).toContain('POST /customers failed with INTERNAL');
  expect(output).toContain('POST /auth/admin/login failed with INTERNAL');
  const all = [...Object.values(secrets), '4821%20', PASSWORD, '$argon2', admin.token, agent.token];
  expect(all.filter(secret => output.includes(secret))).toEqual([]);
});
