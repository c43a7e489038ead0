// Makes the Android and iOS release bundles and compiles them with Hermes. Needs no phone SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { fromRoot } from './lib/root.mjs';

const HERMES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermes = fromRoot('node_modules/hermes-compiler/hermesc', HERMES[process.platform]);

const run = (program, args) => execFileSync(program, args, { cwd: fromRoot(), stdio: 'inherit' });

for (const platform of ['android', 'ios']) {
  const folder = `dist/${platform}`;
  fs.mkdirSync(fromRoot(folder), { recursive: true });
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${folder}/index.bundle`,
    `--assets-dest=${folder}`,
  ]);
  run(hermes, ['-O', '-w', '-emit-binary', `-out=${folder}/index.hbc`, `${folder}/index.bundle`]);
  console.log(`Compiled ${folder}/index.hbc`);
}
