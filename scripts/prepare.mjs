// npm runs this after an install, before a pack, and when it installs this package from git.
import { buildIfStale } from './lib/build.mjs';

// An install started by build.mjs goes on to build just what its command needs.
if (!process.env.CABLE_MANAGER_INSTALLING) {
  await buildIfStale('server');
  await buildIfStale('web');
}
