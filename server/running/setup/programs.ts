import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { StartupError } from '../../plumbing/startupError';

export type Call = [program: string, ...args: string[]];

export interface Outcome {
  ok: boolean;
  output: string;
  /** What it printed as errors, or why it could not start. */
  complaint: string;
}

export function attempt([program, ...args]: Call, options: SpawnSyncOptions = {}): Outcome {
  const { status, stdout, stderr, error } = spawnSync(program, args, options);
  return {
    ok: status === 0,
    output: String(stdout ?? '').trim(),
    complaint: error?.message ?? String(stderr ?? '').trim(),
  };
}

/** Gives the program's output, and stops the command if it fails. */
export function run(call: Call): string {
  const { ok, output, complaint } = attempt(call);
  if (!ok) {
    throw new StartupError(`"${call.join(' ')}" failed: ${complaint}`);
  }
  return output;
}
