// Killing a browser spares the system's file cache, so only its system calls show what a power cut would leave.
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../support/chromium';
import { openCompany } from '../support/company';
import { expect, Person, test } from './support';

const PAYMENTS = 3;

test('a payment is synced to the disk before the app says that it is saved', async ({
  server,
}, info) => {
  const company = await openCompany(server);
  for (let count = 0; count < PAYMENTS; count++) {
    await company.addCustomer({ name: `Customer ${count}`, old_balance: '350' });
  }
  const [trace, traced] = [info.outputPath('calls'), info.outputPath('chromium')];
  const options = chromiumOptions();
  const calls = 'trace=write,pwrite64,fsync,fdatasync';
  const command = `exec strace -f --seccomp-bpf -y -ttt -s 9000 -e ${calls} -o "${trace}" "${options.executablePath}" "$@"`;
  fs.writeFileSync(traced, `#!/bin/sh\n${command}\n`, { mode: 0o755 });
  // Without a profile, IndexedDB would live in memory.
  const context = await chromium.launchPersistentContext(info.outputPath('profile'), {
    ...options,
    executablePath: traced,
  });
  const ravi = new Person(await context.newPage());
  await ravi.signInAsAgent(server.url, company.ravi.username);
  await ravi.installed();
  await ravi.control('Collect 350.00 from Customer 0').waitFor();
  await context.setOffline(true);

  const savedAt = [];
  for (let count = 0; count < PAYMENTS; count++) {
    await ravi.tap(`Collect 350.00 from Customer ${count}`);
    const shown = ravi.page.waitForFunction(
      text => document.body.textContent.includes(text) && Date.now(),
      `Send Customer ${count} a receipt?`,
    );
    await ravi.tap('Save 350.00 cash');
    savedAt.push(Number(await (await shown).jsonValue()));
  }
  await context.close();

  const lines = [
    ...fs
      .readFileSync(trace, 'latin1')
      .matchAll(/^\d+ +([\d.]+) (\w+)\(\d+<([^>]*IndexedDB[^>]*)>(.*)$/gm),
  ].map(([, seconds, call, file, rest]) => ({
    at: Number(seconds) * 1000,
    isSync: call.endsWith('sync'),
    file,
    rest,
  }));
  for (const [count, deadline] of savedAt.entries()) {
    const written = lines.find(({ rest }) => rest.includes(`label\\":\\"Customer ${count}`));
    const synced = lines.find(
      ({ at, isSync, file }) => isSync && file === written.file && at > written.at,
    );
    expect(synced?.at).toBeLessThan(deadline + 1);
  }
});
