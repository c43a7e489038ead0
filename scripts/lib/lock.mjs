import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromRoot } from './root.mjs';

/** Runs `work` in one process at a time. No library here: it also guards the first install. */
export async function withLock(name, work) {
  const file = fromRoot('.cache', `${name}.lock`);
  fs.mkdirSync(fromRoot('.cache'), { recursive: true });
  while (!take(file)) {
    await sleep(100);
  }
  try {
    return await work();
  } finally {
    fs.rmSync(file, { force: true });
  }
}

function take(file) {
  try {
    fs.writeFileSync(file, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
    if (holderIsGone(file)) {
      fs.rmSync(file, { force: true });
    }
    return false;
  }
}

// After a restart the holder's process id may belong to something else, so age counts too.
const LONGEST_HOLD_MS = 15 * 60_000;

function holderIsGone(file) {
  try {
    process.kill(Number(fs.readFileSync(file, 'utf8')), 0);
  } catch (error) {
    if (error.code !== 'EPERM') {
      return error.code === 'ESRCH';
    }
  }
  const held = fs.statSync(file, { throwIfNoEntry: false });
  return held !== undefined && Date.now() - held.mtimeMs > LONGEST_HOLD_MS;
}
