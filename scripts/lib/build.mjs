import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { withLock } from './lock.mjs';
import { fromRoot } from './root.mjs';
import { targets } from './targets.mjs';

const READ_BY_EVERY_BUILD = ['package.json', 'package-lock.json', 'tsconfig.json', 'scripts/lib'];

function filesUnder(place) {
  const found = fs.statSync(place, { throwIfNoEntry: false });
  if (!found?.isDirectory()) {
    return found ? [place] : [];
  }
  return fs
    .readdirSync(place)
    .sort()
    .flatMap(name => filesUnder(path.join(place, name)));
}

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(source => filesUnder(fromRoot(source)))) {
    hash.update(path.relative(fromRoot(), file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Moves files in one by one, so a running server or test never reads half of one. */
function publish(draft, folder) {
  const files = filesUnder(draft).map(file => path.relative(draft, file));
  for (const file of files) {
    fs.mkdirSync(path.dirname(fromRoot(folder, file)), { recursive: true });
    fs.renameSync(path.join(draft, file), fromRoot(folder, file));
  }
  return files;
}

export function buildIfStale(name) {
  const { sources, folder, make } = targets[name];
  const recordFile = fromRoot('.cache', `${name}.json`);

  return withLock(name, async () => {
    const last = fs.existsSync(recordFile)
      ? JSON.parse(fs.readFileSync(recordFile, 'utf8'))
      : { files: [] };
    const hash = fingerprint([...READ_BY_EVERY_BUILD, ...sources]);
    if (last.hash === hash && last.files.every(file => fs.existsSync(fromRoot(folder, file)))) {
      return;
    }

    const draft = fromRoot('.cache', name);
    fs.rmSync(draft, { recursive: true, force: true });
    await make(draft);
    const files = publish(draft, folder);
    for (const file of last.files.filter(old => !files.includes(old))) {
      fs.rmSync(fromRoot(folder, file), { force: true });
    }
    fs.writeFileSync(recordFile, JSON.stringify({ hash, files }));
  });
}
