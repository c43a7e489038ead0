import {
  copyFileSync,
  existsSync,
  readFileSync,
  realpathSync,
  renameSync,
  chownSync,
  chmodSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { run, type Call } from './programs';

/** One thing that setup does to the machine. A dry run shows it and does not make it. */
export interface Change {
  summary: string;
  details?: string[];
  make(): unknown;
}

export function textOf(file: string): string {
  return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

export function running(...call: Call): Change {
  return { summary: `Run ${call.join(' ')}`, make: () => run(call) };
}

function linesOnlyIn(text: string, other: string, mark: string): string[] {
  const unmatched = other.split('\n');
  return text.split('\n').flatMap(line => {
    const at = unmatched.indexOf(line);
    if (at >= 0) {
      unmatched.splice(at, 1);
    }
    return at < 0 && line ? [`${mark} ${line}`] : [];
  });
}

/** All at once, so that a full disk or a power cut leaves the old file whole. */
function replace(file: string, text: string, mode: number): void {
  const old = statSync(file, { throwIfNoEntry: false });
  const place = old ? realpathSync(file) : file;
  writeFileSync(`${place}.new`, text, { mode: 0o600, flush: true });
  if (old) {
    copyFileSync(place, `${place}.before-setup`);
    chownSync(`${place}.new`, old.uid, old.gid);
  }
  chmodSync(`${place}.new`, mode);
  renameSync(`${place}.new`, place);
}

/** No change if the file holds this text already. */
export function writing(file: string, text: string, mode: number): Change[] {
  const old = textOf(file);
  if (old === text) {
    return [];
  }
  return [
    {
      summary: old
        ? `Change ${file}, keeping the old one as ${file}.before-setup`
        : `Write ${file}`,
      details: [...linesOnlyIn(old, text, '-'), ...linesOnlyIn(text, old, '+')],
      make: () => replace(file, text, mode),
    },
  ];
}
