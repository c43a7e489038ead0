import { run } from './programs';

/** The name of the program that listens on each TCP port in use. */
export function listeners(): Map<number, string> {
  const lines = run(['ss', '--no-header', '--listening', '--tcp', '--numeric', '--processes']);
  return new Map(
    lines.split('\n').map(line => {
      const port = /:(\d+)\s/.exec(line)?.[1];
      return [Number(port), /\(\("(.+?)"/.exec(line)?.[1] ?? 'another program'];
    }),
  );
}

export function firstFreePort(from: number): number {
  const taken = listeners();
  let port = from;
  while (taken.has(port)) {
    port += 1;
  }
  return port;
}
