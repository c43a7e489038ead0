// Draws the pictures in the docs from a demo company of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { chromium, expect } from '@playwright/test';
import { chromiumOptions } from '../test/support/chromium.ts';
import { freePort } from '../test/support/serverProcess.ts';

const PHONE = { viewport: { width: 360, height: 640 }, locale: 'en-IN' };
const DESK = { width: 1366, height: 768 };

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

async function settle(page) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
}

async function snap(page) {
  await settle(page);
  pictures.push((await page.screenshot()).toString('base64'));
}

try {
  const owner = await signIn('Admin sign-in', 'Email', 'owner@example.com');
  await snap(owner);
  await tap(owner, 'Monthly report');
  await tap(owner, 'Previous month');
  await snap(owner);

  await owner.setViewportSize(DESK);
  await owner.goto(`http://127.0.0.1:${port}/app/customers?state=pending&sort=due`);
  await owner.getByRole('row').nth(3).click();
  await settle(owner);
  await owner.screenshot({ path: 'docs/desk.png' });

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
  await sheet.screenshot({ path: 'docs/screens.png' });
} finally {
  await browser.close();
  demo.kill();
  await once(demo, 'close');
  fs.rmSync(folder, { recursive: true });
}
