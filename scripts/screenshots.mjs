// Draws the README's picture from a demo company of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { chromium, expect } from '@playwright/test';
import { chromiumOptions } from '../test/support/chromium.ts';
import { freePort } from '../test/support/serverProcess.ts';

const PICTURE = 'docs/screens.png';
const PHONE = { viewport: { width: 360, height: 640 }, locale: 'en-IN', deviceScaleFactor: 1.5 };

const port = await freePort();
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'cable-manager-'));
const demo = spawn(process.execPath, ['dist/server/demo.js'], {
  env: { PORT: String(port), DEMO_DIR: path.join(folder, 'demo') },
});
const browser = await chromium.launch(chromiumOptions());
const pictures = [];

async function signIn(entrance, field, name) {
  const page = await browser.newPage(PHONE);
  await expect(() => page.goto(`http://127.0.0.1:${port}`)).toPass({ timeout: 60_000 });
  await tap(page, entrance);
  await page.getByLabel(field).fill(name);
  await page.getByLabel('Password', { exact: true }).fill('demo-password');
  await tap(page, /^Sign in$/);
  return page;
}

function tap(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function snap(page) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  pictures.push((await page.screenshot()).toString('base64'));
}

try {
  const owner = await signIn('Admin sign-in', 'Email', 'owner@example.com');
  await snap(owner);
  await owner.getByRole('tab', { name: 'Payments' }).click();
  await snap(owner);

  const agent = await signIn('Agent sign-in', 'Username', 'ravi01');
  await agent.waitForTimeout(1500);
  await tap(agent, /^Collect /);
  await snap(agent);
  await agent.context().setOffline(true);
  await agent.getByText('Offline').last().waitFor();
  await tap(agent, /^Save /);
  await snap(agent);

  const sheet = await browser.newPage({ ...PHONE, viewport: { width: 1500, height: 664 } });
  await sheet.setContent(
    `<body style="margin:12px;display:flex;gap:12px;background:#C9D1E6">${pictures.map(data => `<img width="360" src="data:image/png;base64,${data}">`).join('')}`,
  );
  await sheet.screenshot({ path: PICTURE });
} finally {
  await browser.close();
  demo.kill();
  await once(demo, 'close');
  fs.rmSync(folder, { recursive: true });
}
