/** A reason not to start that the operator can fix. It is printed without a stack. */
export class StartupError extends Error {}

/** Runs a step of start-up, and blames its failure on the setting that it depends on. */
export async function dependingOn<T>(setting: string, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof StartupError) {
      throw error;
    }
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Check ${setting}: ${message || code}`);
  }
}
