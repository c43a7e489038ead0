import fs from 'node:fs';
import path from 'node:path';
import { fromRoot } from './root.mjs';

async function bundleForNode(entryPoints, outdir) {
  const esbuild = await import('esbuild');
  await esbuild.build({
    absWorkingDir: fromRoot(),
    entryPoints,
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
}

function serverEntries() {
  const workers = fs
    .readdirSync(fromRoot('server'), { recursive: true })
    .filter(file => file.endsWith('.worker.ts'))
    .map(file => [path.basename(file, '.ts'), fromRoot('server', file)]);
  return { main: fromRoot('server/main.ts'), ...Object.fromEntries(workers) };
}

async function bundleForWeb(outDir) {
  // Vite would otherwise ship React's development build when started from a test run.
  process.env.NODE_ENV = 'production';
  const vite = await import('vite');
  await vite.build({ configFile: fromRoot('vite.config.mjs'), build: { outDir } });
}

const SERVER_SOURCES = ['server', 'src/lib/domain'];

/** What each build reads, where its files go, and how they are made. */
export const targets = {
  server: {
    sources: SERVER_SOURCES,
    folder: 'dist/server',
    make: folder => bundleForNode(serverEntries(), folder),
  },
  demo: {
    sources: SERVER_SOURCES,
    folder: 'dist/server',
    make: folder => bundleForNode({ demo: fromRoot('server/running/demo/main.ts') }, folder),
  },
  // Beside the server, so that server code bundled into it finds the workers.
  bench: {
    sources: [...SERVER_SOURCES, 'bench', 'test/support'],
    folder: 'dist/server',
    make: folder => bundleForNode({ bench: fromRoot('bench/main.ts') }, folder),
  },
  web: {
    sources: [
      'App.tsx',
      'app.json',
      'assets',
      'patches',
      'src',
      'web',
      'vite.config.mjs',
      'scripts/lib/webPlugins.mjs',
    ],
    folder: 'dist/web',
    make: bundleForWeb,
  },
};
