import { isStorageFull } from './db/faults';

/** A reason not to start or go on that the operator can fix. It is printed without a stack. */
export class StartupError extends Error {}

// better-sqlite3 is compiled for one major version of Node, and loaded at its first use.
const UNUSABLE_ADDON =
  /NODE_MODULE_VERSION|did not self-register|Could not locate the bindings|better_sqlite3\.node/;

/** Turns any other failure of the step into a StartupError that begins with `lead`. */
export async function failingAs<T>(lead: string, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof StartupError) {
      throw error;
    }
    const { message, code } = error as NodeJS.ErrnoException;
    const cause = isStorageFull(error) ? `the disk is full (${message})` : message || code;
    throw new StartupError(
      UNUSABLE_ADDON.test(message)
        ? `The SQLite driver was not built for Node ${process.version}. Run "npm rebuild better-sqlite3" where Cable Manager is installed (with -g after a global install). Your data is untouched.`
        : `${lead}: ${cause}`,
    );
  }
}

/** Runs a step of start-up, and blames its failure on the setting that it depends on. */
export function dependingOn<T>(setting: string, step: () => Promise<T>): Promise<T> {
  return failingAs(`Check ${setting}`, step);
}
