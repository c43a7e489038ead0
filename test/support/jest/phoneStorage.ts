// The phone's disk. It lives on the global object, so it outlasts jest.resetModules() as a disk
// outlasts the app.
const disk = (globalThis.phoneDisk ??= { stores: new Map(), writesFail: false });

function store(name: string): Map<string, string> {
  if (!disk.stores.has(name)) {
    disk.stores.set(name, new Map());
  }
  return disk.stores.get(name);
}

function write(name: string, entries: Record<string, string>) {
  if (disk.writesFail) {
    throw new Error('database or disk is full');
  }
  Object.entries(entries).forEach(([key, value]) => store(name).set(key, value));
}

export function createAsyncStorage(name: string) {
  const read = (key: string) => store(name).get(key) ?? null;
  const remove = (keys: string[]) => keys.forEach(key => store(name).delete(key));
  return {
    getItem: async (key: string) => read(key),
    getMany: async (keys: string[]) => Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () => [...store(name).keys()],
    setItem: async (key: string, value: string) => write(name, { [key]: value }),
    setMany: async (entries: Record<string, string>) => write(name, entries),
    removeItem: async (key: string) => remove([key]),
    removeMany: async (keys: string[]) => remove(keys),
    clear: async () => store(name).clear(),
  };
}

export const phoneStorage = {
  /** Empties every store and lets writes succeed again. */
  clear() {
    disk.stores.clear();
    disk.writesFail = false;
  },

  failWrites(fail = true) {
    disk.writesFail = fail;
  },

  entries(): { store: string; key: string; value: string }[] {
    return [...disk.stores].flatMap(([name, values]) =>
      [...values].map(([key, value]) => ({ store: name, key, value })),
    );
  },

  /** Cuts short the value of the first entry that matches. */
  corrupt(matches: (entry: { store: string; key: string; value: string }) => boolean) {
    const entry = phoneStorage.entries().find(matches);
    if (!entry) {
      throw new Error('No stored entry matches.');
    }
    store(entry.store).set(entry.key, entry.value.slice(0, entry.value.length / 2));
  },
};
