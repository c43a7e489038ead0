export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another, whether or not the earlier ones fail. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
