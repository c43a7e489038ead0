import { createQueue } from '../../lib/queue';
import { keysUnder, parseStored, type Store } from '../../lib/storage';

const CACHE_FORMAT = 1;
// At most 3 bytes each, which keeps a stored value under 500 KB. Android cannot read a very large one.
const PART_LENGTH = 150_000;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const cutsPair = /[\ud800-\udbff]/.test(text.charAt(start + PART_LENGTH - 1));
    const end = start + PART_LENGTH + (cutsPair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** One user's part of the cache store. A value of any size is kept in numbered parts. */
export class Shelf {
  private readonly prefix: string;
  private readonly inTurn = createQueue();
  private closed = false;

  constructor(
    private readonly store: Store,
    userId: string,
  ) {
    this.prefix = `${userId}/${CACHE_FORMAT}/`;
  }

  /** The values whose names start with `group`, by the rest of the name. Damaged ones are left out. */
  read<T>(group: string): Promise<Map<string, T>> {
    return this.inTurn(async () => {
      const start = this.prefix + group;
      const keys = await keysUnder(this.store, start);
      const stored = await this.store.getMany(keys);
      const values = new Map<string, T>();
      for (const name of keys.filter(key => key.endsWith('#0')).map(key => key.slice(0, -2))) {
        let text = '';
        for (let part = 0; stored[`${name}#${part}`]; part++) {
          text += stored[`${name}#${part}`];
        }
        const value = parseStored<T>(text);
        if (value !== undefined) {
          values.set(name.slice(start.length), value);
        }
      }
      return values;
    });
  }

  /** Stores all of the values or none. False if the disk refused: the screens then go on from memory. */
  write(values: Record<string, unknown>): Promise<boolean> {
    const parts = Object.entries(values).flatMap(([name, value]) =>
      // The empty part ends the value, hiding what a longer one left behind.
      [...split(JSON.stringify(value)), ''].map((text, part) => [
        `${this.prefix}${name}#${part}`,
        text,
      ]),
    );
    return this.change(() => this.store.setMany(Object.fromEntries(parts)));
  }

  async remove(names: readonly string[]): Promise<void> {
    if (names.length > 0) {
      const unwanted = new Set(names.map(name => this.prefix + name));
      await this.change(async () => {
        const keys = await keysUnder(this.store, this.prefix);
        await this.store.removeMany(keys.filter(key => unwanted.has(key.replace(/#\d+$/, ''))));
      });
    }
  }

  /** Resolves when nothing more will be written. */
  close(): Promise<void> {
    return this.inTurn(async () => {
      this.closed = true;
    });
  }

  private change(job: () => Promise<void>): Promise<boolean> {
    return this.inTurn(
      async () =>
        !this.closed &&
        job().then(
          () => true,
          () => false,
        ),
    );
  }
}
