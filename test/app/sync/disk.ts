const MOST_KEYS_AT_ONCE = 999;
const never = () => new Promise(() => undefined);

/** A phone's stores. Unlike the shared stand-in, it can lose power between any two calls. */
export class Disk {
  readonly stores = {
    settings: new Map<string, string>(),
    cache: new Map<string, string>(),
    outbox: new Map<string, string>(),
    payments: new Map<string, string>(),
  };
  /** The stores that refuse writes. */
  full: string[] = [];
  private power = { on: true };
  private fuse?: { calls: number; onBlown(): void };

  fill(stores = Object.keys(this.stores)) {
    this.full = stores;
  }

  /** Calls from the apps that are open now never take effect or return. */
  cutPower() {
    this.power.on = false;
    this.power = { on: true };
    this.fuse = undefined;
  }

  /** The last of these calls takes effect, and its caller never learns it. */
  cutPowerAfter(calls: number, onBlown: () => void) {
    this.fuse = { calls, onBlown };
  }

  mendFuse() {
    this.fuse = undefined;
  }

  get text() {
    return JSON.stringify(Object.values(this.stores).map(store => [...store]));
  }

  open(): any {
    return Object.fromEntries(Object.keys(this.stores).map(name => [name, this.store(name)]));
  }

  private store(name: string) {
    const values: Map<string, string> = this.stores[name];
    const { power } = this;
    const call =
      job =>
      async (...given) => {
        await Promise.resolve();
        const result = power.on && job(...given);
        const { fuse } = this;
        if (power.on && fuse && --fuse.calls === 0) {
          this.cutPower();
          fuse.onBlown();
        }
        return power.on ? result : never();
      };
    const few = (keys: string[]) => {
      if (keys.length > MOST_KEYS_AT_ONCE) {
        throw new Error('too many SQL variables');
      }
      return keys;
    };
    const set = (entries: Record<string, string>) => {
      if (this.full.includes(name)) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, text]) => values.set(key, text));
    };
    return {
      getAllKeys: call(() => [...values.keys()]),
      getMany: call(keys =>
        Object.fromEntries(few(keys).map(key => [key, values.get(key) ?? null])),
      ),
      setItem: call((key, text) => set({ [key]: text })),
      setMany: call(set),
      removeItem: call(key => values.delete(key)),
      removeMany: call(keys => few(keys).forEach(key => values.delete(key))),
    };
  }
}
