// Reads the screen as a user does: the lines of text in view, from top to bottom.
import '@testing-library/react-native/dont-cleanup-after-each';
import { screen, waitFor } from '@testing-library/react-native';

/** A string must be a whole line. */
export type Line = string | RegExp;

// Only a failing test waits this long, so a busy machine can take its time.
const PATIENCE = { timeout: 20_000, interval: 10 };

function isHidden({ props }) {
  return props['aria-hidden'] || props.importantForAccessibility === 'no-hide-descendants';
}

function wordsIn(node): string {
  if (typeof node === 'string') {
    return node;
  }
  return isHidden(node) ? '' : (node.children ?? []).map(wordsIn).join('');
}

/** A list reuses its rows, so their order in the tree is not their order on the screen. */
function byRow(above, below) {
  return above.props?.index - below.props?.index || 0;
}

function linesIn(node): string[] {
  if (typeof node === 'string') {
    throw new Error(`"${node}" is outside a <Text>, which crashes on a phone.`);
  }
  if (node.type === 'Text') {
    return [wordsIn(node).replace(/\s+/g, ' ').trim()].filter(Boolean);
  }
  return isHidden(node) ? [] : (node.children ?? []).toSorted(byRow).flatMap(linesIn);
}

export function linesInView(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap(linesIn);
}

export function isInView(...wanted: Line[]) {
  const lines = linesInView();
  const fits = (line: Line, shown = '') =>
    typeof line === 'string' ? line === shown : line.test(shown);
  return lines.some((_, start) => wanted.every((line, at) => fits(line, lines[start + at])));
}

/** Repeats a check until it passes. A failure shows what was on the screen. */
export function eventually<T>(check: () => T): Promise<Awaited<T>> {
  return waitFor(check, {
    ...PATIENCE,
    onTimeout: ({ message }) =>
      new Error(`${message}\n\nOn the screen: ${linesInView().join(' | ')}`),
  }) as Promise<Awaited<T>>;
}

/** Waits for these lines, directly after one another. */
export function see(...lines: Line[]) {
  return eventually(() => {
    if (!isInView(...lines)) {
      throw new Error(`Not in view: ${lines.join(' | ')}`);
    }
  });
}

export function seeNo(...lines: Line[]) {
  return eventually(() => {
    if (isInView(...lines)) {
      throw new Error(`Still in view: ${lines.join(' | ')}`);
    }
  });
}
