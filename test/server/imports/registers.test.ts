import { openCompany } from '../../support/company';
import { serverForFile } from '../../support/server';
import { fixture } from './files';
import { importFile } from './requests';

const EXPECTED: Record<string, any> = JSON.parse(fixture('expected.json').toString());
const server = serverForFile();

test.each(Object.entries(EXPECTED))(
  '%s gives its expected customers and problems',
  async (name, expected) => {
    const { admin, ravi, area, basic } = await openCompany(server());
    await admin.delete(`/areas/${area.id}`);
    await admin.delete(`/packages/${basic.id}`);
    const given = { agent_id: ravi.id, first_period: '2026-04' };
    const firstLook = await importFile(
      admin,
      fixture(name),
      expected.questions ? given : { ...given, ...expected.options },
    );
    expect([firstLook.questions, firstLook.imported]).toEqual([expected.questions ?? [], 0]);
    expect(await admin.all('/customers')).toEqual([]);

    const answer = await importFile(admin, fixture(name), {
      ...given,
      ...expected.options,
      commit: true,
    });
    expect(answer).toMatchObject({
      imported: expected.customers.length,
      problems: expected.problems,
    });
    const packages = new Map((await admin.all('/packages')).map(each => [each.id, each.name]));
    const stored = (await admin.all('/customers')).map(customer => ({
      ...customer,
      area: customer.area_name,
      package: packages.get(customer.package_id),
    }));
    expect(stored).toHaveLength(expected.customers.length);
    for (const customer of expected.customers) {
      expect(stored.find(each => each.box_number === customer.box_number)).toMatchObject({
        ...customer,
        agent_id: ravi.id,
      });
    }
  },
);
