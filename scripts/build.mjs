// Usage: node scripts/build.mjs [server] [web] [demo] [bench]
// Installs the packages if they are missing, then builds those of the named targets that are stale.
import { buildIfStale } from './lib/build.mjs';
import { installIfStale } from './lib/install.mjs';

try {
  await installIfStale();
  for (const name of process.argv.slice(2)) {
    await buildIfStale(name);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
