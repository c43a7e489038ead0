// The pretend server that run.sh makes.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { Client } from '../support/client';

if (!process.env.SETUP_SCRATCH) {
  throw new Error('These tests change /etc. Start them only with: npm run test:setup');
}

export const DOMAIN = 'bills.example.test';
export const SITE = `https://${DOMAIN}`;
export const OWNER = 'owner@example.test';
export const SETUP = `cable-manager setup ${DOMAIN} --owner ${OWNER}`;

export const SETTINGS = '/etc/cable-manager.env';
export const UNIT = '/etc/systemd/system/cable-manager.service';
export const CADDYFILE = '/etc/caddy/Caddyfile';
export const DATA = '/var/lib/cable-manager';

/** Debian's page on port 80 and one more site. Pebble is the authority, also when Caddy retries. */
export const OTHER_SITES = `{
	admin off
	skip_install_trust
	cert_issuer acme {
		dir https://127.0.0.1:14000/dir
		test_dir https://127.0.0.1:14000/dir
		trusted_roots /mnt/pebble.pem
	}
}

:80 {
	root * /usr/share/caddy
	file_server
}

import sites/*
`;

export const read = (file: string) => fs.readFileSync(file, 'utf8');

/** Runs a line as an operator would type it. */
export function shell(line: string) {
  return new Promise<{ code: unknown; output: string }>(resolve => {
    execFile('sh', ['-c', line], { cwd: '/' }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}

export async function succeed(line: string) {
  const { code, output } = await shell(line);
  if (code !== 0) {
    throw new Error(
      `${line}\n${output}\n${(await shell('tail -n 20 /mnt/services/*.log')).output}`,
    );
  }
  return output;
}

/** Commands of pebble-challtestsrv. */
export const dns = new Client('http://127.0.0.1:8055');

/** Whatever setup may change. */
export function snapshot() {
  const files = [SETTINGS, UNIT, CADDYFILE, '/etc/passwd'].filter(file => fs.existsSync(file));
  const calls = read('/mnt/services/calls').match(/^(?!show|is-active).+/gm);
  return { files: files.map(read), hasData: fs.existsSync(DATA), calls };
}

const CADDY_STORAGE = '/var/lib/caddy/.local';
const SHOPS_STORAGE = '/mnt/storage-with-shop';

/**
 * Caddy opens its account with the authority when it first needs a certificate. Debian's Caddy 2.6
 * can spoil that account's files if two names need one at once, so the shop comes first, as it
 * would on a real server.
 */
async function certifyShop() {
  await succeed(`rm -rf ${CADDY_STORAGE}; systemctl restart caddy`);
  await expect(() => new Client('https://shop.example.test').get('/')).toPass();
  await succeed(`systemctl stop caddy; cp -a ${CADDY_STORAGE} ${SHOPS_STORAGE}`);
}

/** A stopped Caddy that has served one other site, and no trace of Cable Manager. */
export async function makeBare() {
  await succeed(
    `systemctl stop cable-manager; systemctl stop caddy; userdel cable-manager 2>/dev/null
    rm -rf ${DATA} ${SETTINGS}* ${UNIT}* /etc/caddy/* /mnt/services/ca*.log
    mkdir /etc/caddy/sites`,
  );
  fs.writeFileSync(CADDYFILE, OTHER_SITES);
  fs.writeFileSync('/etc/caddy/sites/shop', 'shop.example.test {\n\trespond "The shop"\n}\n');
  if (!fs.existsSync(SHOPS_STORAGE)) {
    await certifyShop();
  }
  await succeed(`rm -rf ${CADDY_STORAGE}; cp -a ${SHOPS_STORAGE} ${CADDY_STORAGE}`);
  fs.writeFileSync('/mnt/services/calls', '');
}

export const test = base.extend<{ bare: void }>({
  bare: [
    // Playwright reads a fixture's needs from its first parameter.
    async ({}, provide) => {
      await makeBare();
      await provide();
    },
    { auto: true },
  ],
});
