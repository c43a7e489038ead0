/** For few keys that are asked for many times, such as the amounts and dates of a register. */
export function onceEach<Key, T>(read: (key: Key) => T): (key: Key) => T {
  const known = new Map<Key, T>();
  return key => {
    if (!known.has(key)) {
      known.set(key, read(key));
    }
    return known.get(key) as T;
  };
}
