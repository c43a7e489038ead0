import type { Client } from '../client';
import type { Query } from '../query';
import { doubtedSince } from './changes';
import type { Shelf } from './shelf';
import type { SyncStore } from './state';
import type { Reading, Timeline } from './timeline';

const READS = 'reads/';
const MOST_READS = 150;
// A read this many answers behind is dropped, so that the answers need not be kept for it.
const MOST_ANSWERS_BEHIND = 200;

export interface Snapshot<T> extends Reading {
  data: T;
}

/** The last answer to each read, in memory and on the disk. */
export class Cache {
  private snapshots = new Map<string, Snapshot<unknown>>();

  constructor(
    private readonly shelf: Shelf,
    private readonly client: Client,
    private readonly sync: SyncStore,
    private readonly timeline: Timeline,
  ) {}

  async load(): Promise<void> {
    this.snapshots = await this.shelf.read(READS);
    this.timeline.continueAfter(this.readings);
  }

  get<T>(query: Query<T>): Snapshot<T> | undefined {
    return this.snapshots.get(query.key) as Snapshot<T> | undefined;
  }

  get readings(): Reading[] {
    return [...this.snapshots.values()];
  }

  /** A failed read leaves the earlier snapshot as it was. */
  read<T>(query: Query<T>): Promise<Snapshot<T>> {
    return this.timeline.read(async start => {
      const data = await query.fetch(this.client);
      const doubted = /^(GET \/(bills\{|summary)|collections)/.test(query.key)
        ? doubtedSince(start, this.sync.getState())
        : [];
      const earlier = this.get(query);
      if (earlier && (doubted.length > 0 || earlier.readAt > start.readAt)) {
        return earlier;
      }
      const snapshot = { ...start, doubted, data };
      this.snapshots.set(query.key, snapshot);
      this.shelf.write({ [READS + query.key]: snapshot });
      return snapshot;
    });
  }

  /** Drops old reads, except `needed` ones. */
  async trim(needed: readonly Query<unknown>[]): Promise<void> {
    const { answered } = this.sync.getState();
    const leastSeen = answered[answered.length - 1 - MOST_ANSWERS_BEHIND]?.serial ?? 0;
    const old = [...this.snapshots]
      .sort(([, a], [, b]) => b.readAt - a.readAt)
      .filter(([, snapshot], index) => index >= MOST_READS || snapshot.seen < leastSeen)
      .map(([key]) => key)
      .filter(key => !needed.some(query => query.key === key));
    old.forEach(key => this.snapshots.delete(key));
    await this.shelf.remove(old.map(key => READS + key));
  }
}
