/** The outcome of a create, which may be the replay of an earlier one. */
export interface Saved<T> {
  record: T;
  isNew: boolean;
}

/** Answers the stored record if there is one, before any other check. Otherwise inserts it. */
export async function createOnce<T>(
  find: () => Promise<T | undefined>,
  insert: () => Promise<unknown>,
): Promise<Saved<T>> {
  const stored = await find();
  if (stored) {
    return { record: stored, isNew: false };
  }
  await insert();
  return { record: (await find()) as T, isNew: true };
}
