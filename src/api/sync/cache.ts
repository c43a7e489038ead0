import type { Client } from '../client';
import type { Query } from '../query';
import { doubtedSince, vantageNow, type Vantage } from './changes';
import type { Shelf } from './shelf';
import type { SyncStore } from './state';

const READS = 'reads/';
const MOST_READS = 150;
// A read this many answers behind is dropped, so that the answers need not be kept for it.
const MOST_ANSWERS_BEHIND = 200;

export interface Snapshot<T> extends Vantage {
  data: T;
  readAt: number;
}

/** The last answer to each read, in memory and on the disk. */
export class Cache {
  private snapshots = new Map<string, Snapshot<unknown>>();

  constructor(
    private readonly shelf: Shelf,
    private readonly client: Client,
    private readonly sync: SyncStore,
  ) {}

  async load(): Promise<void> {
    this.snapshots = await this.shelf.read(READS);
  }

  get<T>(query: Query<T>): Snapshot<T> | undefined {
    return this.snapshots.get(query.key) as Snapshot<T> | undefined;
  }

  /** A failed read leaves the earlier snapshot as it was. */
  async read<T>(query: Query<T>): Promise<Snapshot<T>> {
    const start = vantageNow(this.sync.getState());
    const data = await query.fetch(this.client);
    const doubted = query.sums ? doubtedSince(start, this.sync.getState()) : [];
    const earlier = this.get(query);
    if (earlier && (doubted.length > 0 || earlier.seen > start.seen)) {
      return earlier;
    }
    const snapshot = { ...start, doubted, data, readAt: Date.now() };
    this.snapshots.set(query.key, snapshot);
    this.shelf.write({ [READS + query.key]: snapshot });
    return snapshot;
  }

  /** Drops old reads, except `needed` ones, and gives the serial that all the rest have seen. */
  async trim(needed: readonly Query<unknown>[]): Promise<number> {
    const { seen } = vantageNow(this.sync.getState());
    const old = [...this.snapshots]
      .sort(([, a], [, b]) => b.readAt - a.readAt)
      .filter(
        ([, snapshot], index) => index >= MOST_READS || snapshot.seen < seen - MOST_ANSWERS_BEHIND,
      )
      .map(([key]) => key)
      .filter(key => !needed.some(query => query.key === key));
    old.forEach(key => this.snapshots.delete(key));
    await this.shelf.remove(old.map(key => READS + key));
    return Math.min(seen, ...[...this.snapshots.values()].map(snapshot => snapshot.seen));
  }
}
