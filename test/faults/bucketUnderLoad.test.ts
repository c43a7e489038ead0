import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { keyFileIn } from '../../server/running/data/secretKey';
import { signInAgain } from '../support/books';
import { SERVER_MAIN, startServer } from '../support/serverProcess';
import { startBucket } from './bucketServer';
import { startCluster } from './cluster';
import { openTown, periodAt, report } from './town';

const CUSTOMERS = 100_000;
const MOST_MEGABYTES = 256;
const REPORT_PEAK =
  "data:text/javascript,process.on('exit',()=>console.error(process.resourceUsage().maxRSS))";

/** Runs the command, and gives the most memory that it held. */
async function peakMegabytesOf(args: string[], env: Record<string, string>) {
  const command = ['--import', REPORT_PEAK, SERVER_MAIN, ...args];
  const { stderr } = await promisify(execFile)(process.execPath, command, { env });
  return Math.round(Number(stderr) / 1024);
}

test.each(['SQLite', 'PostgreSQL'])(
  'a copy of 100,000 customers from %s needs little memory, fails no payment, and restores',
  async kind => {
    const bucket = await startBucket();
    const cluster = kind === 'PostgreSQL' ? await startCluster() : null;
    const database = cluster ? { DATABASE_URL: cluster.url } : {};
    const server = await startServer({ BACKUP_KEEP: '0', ...database });
    try {
      const town = await openTown(server, CUSTOMERS, database);
      const periods = [0, 1, 2].map(periodAt);
      for (const period of periods) {
        await town.bill(period);
        await town.pay();
      }
      const settings = { DATA_DIR: server.dataDir, BACKUP_URL: bucket.urlAt() };
      const earlier = [...town.acknowledged.keys()];
      const stopPaying = town.keepPaying(undefined, 2);
      const sending = await peakMegabytesOf(['backup', '--bucket'], { ...settings, ...database });
      const outcomes = await stopPaying();
      expect(new Set(outcomes)).toEqual(new Set(['201']));

      const SECRET_KEY = fs.readFileSync(keyFileIn(server.dataDir), 'utf8');
      await server.kill();
      fs.rmSync(server.dataDir, { recursive: true });
      const restoring = await peakMegabytesOf(['restore', '--bucket'], { ...settings, SECRET_KEY });
      await server.start({ SECRET_KEY, DATABASE_URL: '' });
      await signInAgain(town);
      await town.expectRestored(earlier, periods);
      expect(Math.max(sending, restoring)).toBeLessThan(MOST_MEGABYTES);

      const { size } = fs.statSync(path.join(bucket.folder, bucket.names()[0]));
      report(
        `Bucket, from ${kind}: ${Math.round(size / 1e6)} MB sent in ${sending} MB of memory beside ${outcomes.length} payments, and restored in ${restoring} MB`,
      );
    } finally {
      await server.dispose();
      await Promise.all([bucket.dispose(), cluster?.dispose()]);
    }
  },
  600_000,
);
