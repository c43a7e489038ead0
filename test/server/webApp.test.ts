import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { version } from '../../package.json';
import { serverForFile } from '../support/server';

const folder = mkdtempSync(path.join(os.tmpdir(), 'cable-manager-'));
const webRoot = path.join(folder, 'web');
const SCRIPT = 'console.log(1);\n'.repeat(1000);
mkdirSync(path.join(webRoot, 'assets'), { recursive: true });
writeFileSync(path.join(folder, 'outside.txt'), 'private');
writeFileSync(path.join(webRoot, 'index.html'), '<title>App</title>');
writeFileSync(path.join(webRoot, 'sw.js'), SCRIPT);
writeFileSync(path.join(webRoot, 'assets/index-abc123.js'), SCRIPT);
writeFileSync(path.join(webRoot, 'assets/index-abc123.js.br'), brotliCompressSync(SCRIPT));

const server = serverForFile({}, { webRoot });
const get = (url: string) => server().anonymous.send('GET', url);
afterAll(() => rmSync(folder, { recursive: true }));

test('the root leads to the app, whose screens all get its page', async () => {
  expect((await get('/')).headers.get('location')).toBe('/app/');
  expect((await get('/app/')).body).toBe('<title>App</title>');
  expect((await get('/app/customers/7')).body).toBe('<title>App</title>');
});

test('hashed assets are compressed and kept for good, and nothing else is', async () => {
  const asset = await get('/app/assets/index-abc123.js');
  expect(asset.body).toBe(SCRIPT);
  expect(asset.headers.get('content-encoding')).toBe('gzip');
  const caching = {
    '/app/assets/index-abc123.js': 'public, max-age=31536000, immutable',
    '/app/': 'no-cache',
    '/app/sw.js': 'no-cache',
    '/app/assets/gone.js': 'no-store',
    '/health': 'no-store',
    '/customers': 'no-store',
  };
  for (const [url, expected] of Object.entries(caching)) {
    expect([url, (await get(url)).headers.get('cache-control')]).toEqual([url, expected]);
  }
});

test.each(['/app/..%2foutside.txt', '/app/%00.js', '/app/assets/gone.js'])(
  '%s is refused',
  async url => {
    expect((await get(url)).status.toString()).toMatch(/^4/);
  },
);

test('answers carry security headers that also work over plain HTTP', async () => {
  const { headers } = await get('/app/');
  expect(headers.get('content-security-policy')).toMatch(
    /default-src 'self';style-src 'self' 'unsafe-inline'.*frame-ancestors 'none'/,
  );
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect((await get('/health')).body).toEqual({ service: 'cable-manager', version });
});

test('a browser that takes Brotli gets the copy that the build made', async () => {
  const asset = await fetch(`${server().url}/app/assets/index-abc123.js`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(asset.headers.get('content-encoding')).toBe('br');
  expect(asset.headers.get('vary')).toMatch(/accept-encoding/i);
  expect(await asset.text()).toBe(SCRIPT);
});
