import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { freePort } from '../support/serverProcess';

const [KEY_ID, SECRET] = ['dummy-id', 'dummy/secret+key'];

/** `rclone serve s3` on loopback, with one bucket whose objects are the files in `folder`. */
export async function startBucket() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'cable-manager-'));
  const folder = path.join(root, 'books', 'office');
  fs.mkdirSync(path.dirname(folder));
  const port = await freePort();
  const child = spawn(
    process.env.RCLONE_PATH ?? 'rclone',
    ['serve', 's3', root, `--addr=127.0.0.1:${port}`, `--auth-key=${KEY_ID},${SECRET}`],
    { env: { PATH: process.env.PATH, RCLONE_CONFIG: '/dev/null', RCLONE_DIR_CACHE_TIME: '0s' } },
  );
  let output = '';
  await new Promise((resolve, reject) => {
    const fail = () =>
      reject(new Error(`These tests need an rclone that has "serve s3". ${output}`));
    child.on('error', fail).on('exit', fail);
    child.stderr.on('data', text => /Starting s3 server/.test((output += text)) && resolve(null));
  });
  return {
    port,
    folder,
    /** Its BACKUP_URL, or that of a proxy before it. */
    urlAt: (at = port, secret = SECRET) =>
      `http://${KEY_ID}:${secret}@127.0.0.1:${at}/books/office`,
    names: () => (fs.existsSync(folder) ? fs.readdirSync(folder).sort() : []),
    dispose: async () => {
      child.kill('SIGKILL');
      await once(child, 'close');
      fs.rmSync(root, { recursive: true });
    },
  };
}

export type BucketServer = Awaited<ReturnType<typeof startBucket>>;
