import { openCompany, type TestCompany } from '../../support/company';
import { openLink, type FlakyLink } from '../../support/flakyLink';
import { startServer, type ServerProcess } from '../../support/serverProcess';
import { Phone } from './phone';

/** One server for the file. The app's timers fire only when a test moves them on. */
export function serverWithTimersHeld() {
  const running = {} as { server: ServerProcess };
  beforeAll(async () => {
    running.server = await startServer({ TRUST_PROXY: 'true' });
    jest.useFakeTimers({
      doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterAll(() => running.server.dispose());
  return running;
}

/** For each test: a company, Asha who owes 350, and a phone that nobody has signed in on. */
export function worldForEachTest() {
  const running = serverWithTimersHeld();
  const world = {} as {
    server: ServerProcess;
    company: TestCompany;
    link: FlakyLink;
    phone: Phone;
    asha: any;
  };
  beforeEach(async () => {
    world.server = running.server;
    world.company = await openCompany(world.server);
    world.asha = await world.company.addCustomer({ old_balance: '350' });
    world.link = await openLink(world.server);
    world.phone = await new Phone(world.link.url).launch();
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    world.phone.kill();
    await world.link.close();
  });
  return world;
}

export async function paymentIds({ admin }: TestCompany) {
  return (await admin.all('/payments')).map(({ id }) => id).sort();
}

export function openReviews({ admin }: TestCompany) {
  return admin.all('/payment-reviews?state=open');
}

export async function reassign(company: TestCompany, customer: { id: string }) {
  const other = await company.addAgent({ name: 'Meena K.' });
  await company.admin.patch(`/customers/${customer.id}`, { agent_id: other.id });
}

/** Invented customers who owe 350 each, with boxes from BULK0 on. */
export async function importCustomers({ admin }: TestCompany, count: number) {
  const rows = Array.from({ length: count }, (_, at) => `ग्राहक ${at},BULK${at},350`);
  const form = new FormData();
  const options = {
    commit: true,
    default_area: 'North Block',
    default_package: 'Basic',
    first_period: new Date().toISOString().slice(0, 7),
  };
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([['Name,Box number,Old balance', ...rows].join('\n')]), 'all.csv');
  await admin.post('/customers/import', form);
}
