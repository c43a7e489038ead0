// The steps of a native build that are written in JavaScript, and so need no SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const readJson = (file: string) => JSON.parse(fs.readFileSync(file, 'utf8'));
const runNode = (...args: string[]) => execFileSync(process.execPath, args, { encoding: 'utf8' });

// From the lock file, since autolinking misses a library that only another library depends on.
const nativeLibraries = Object.keys(readJson('package-lock.json').packages)
  .filter(folder => folder && folder !== 'node_modules/react-native' && fs.existsSync(folder))
  .filter(folder => fs.readdirSync(folder).some(file => file.endsWith('.podspec')))
  .map(folder => readJson(`${folder}/package.json`));

test('autolinking finds every native library, for both platforms', () => {
  const { dependencies } = JSON.parse(runNode('node_modules/react-native/cli.js', 'config'));
  const linked = Object.values<any>(dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);
  expect(linked).toContain('@react-native-async-storage/async-storage');
  expect(linked.sort()).toEqual(nativeLibraries.map(({ name }) => name).sort());
});

test.each(['android', 'ios'])('codegen writes every library’s %s interface', platform => {
  const output = fs.mkdtempSync(path.join(os.tmpdir(), 'cable-codegen-'));
  try {
    runNode(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${output}`,
    );
    const written = fs.readdirSync(output, { recursive: true }).join('\n');
    const specs = nativeLibraries.flatMap(({ codegenConfig }) =>
      codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [],
    );
    expect(specs).toContain('AsyncStorageSpec');
    expect(specs.filter(name => !written.includes(name))).toEqual([]);
  } finally {
    fs.rmSync(output, { recursive: true });
  }
});
