import { joinTabs, type Tabs } from '../../lib/device/tabs';
import { toMoney } from '../../lib/domain/money';
import type { Role } from '../../lib/domain/types/accounts';
import type { Summary } from '../../lib/domain/types/ledger';
import { newId } from '../../lib/ids';
import type { Stores } from '../../lib/storage';
import { createClient, type Client, type ClientOptions } from '../client';
import { failureOf } from '../failure';
import type { Query } from '../query';
import { agentsQuery, areasQuery, companyQuery, packagesQuery } from '../setUp';
import { openBook, type Book } from './book';
import { Cache } from './cache';
import { changesSince } from './changes';
import { correct } from './corrections';
import { succeeds } from './disk';
import { isCorrectable, type Draft } from './entry';
import { Outbox } from './outbox';
import { withRecordChanges, type Records } from './overlay/records';
import { Round, type RoundState } from './round';
import { Sender } from './sender';
import { Shelf } from './shelf';
import { latestSerial, type SyncState } from './state';
import { Timeline } from './timeline';
import type { Write } from './writes';

const ALWAYS_KEPT = [companyQuery, packagesQuery, agentsQuery, areasQuery];

export interface WorkspaceOptions extends Omit<ClientOptions, 'signal'> {
  userId: string;
  role: Role;
  stores: Stores;
}

/** Everything that one signed-in user has on this device: outbox, sender, cache and round. */
export class Workspace {
  readonly client: Client;
  readonly outbox: Outbox;
  readonly cache: Cache;
  readonly round: Round;
  readonly sender: Sender;
  private readonly shelf: Shelf;
  private readonly timeline: Timeline;
  private readonly tabs: Tabs;
  private readonly role: Role;
  private readonly life = new AbortController();
  private readonly staleListeners = new Set<() => void>();
  private opened?: { round: RoundState; sync: SyncState; book: Book };

  constructor({ userId, role, stores, ...connection }: WorkspaceOptions) {
    const { signal } = this.life;
    this.role = role;
    this.client = createClient({ ...connection, signal });
    this.tabs = joinTabs(`outbox/${userId}`, () => this.followOtherTab());
    // A stored balance must never include a payment that the stored outbox thinks is untried.
    this.shelf = new Shelf(stores.cache, userId, () => this.outbox.isStored);
    this.outbox = new Outbox(stores.outbox, this.shelf, userId, () => this.tabs.announce());
    this.timeline = new Timeline(this.outbox.state);
    this.cache = new Cache(this.shelf, this.client, this.outbox.state, this.timeline);
    this.round = new Round(this.shelf, this.client, this.timeline);
    this.sender = new Sender({
      outbox: this.outbox,
      client: this.client,
      tabs: this.tabs,
      signal,
      confirmedBalance: id => this.confirmedBook().find(id)?.balance,
      onProgress: moved => (moved ? this.reread() : this.markStale()),
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.outbox.load(), this.cache.load(), this.round.load()]);
  }

  /** The one path of every record write: onto the disk, and only then to the server. */
  async save(typed: Draft): Promise<void> {
    const earlier = this.outbox.find(typed.key);
    const isCorrection = earlier !== undefined && isCorrectable(earlier);
    const { draft, absorbed } = isCorrection
      ? correct(earlier, typed, this.outbox.entries)
      : { draft: typed, absorbed: [] };
    await this.outbox.save(draft);
    await Promise.all(absorbed.map(({ key }) => this.outbox.withdraw(key)));
    if (isCorrection && earlier.doubt && draft.write.action === 'create') {
      // The server ignores a repeated create, and would keep the password that was blanked.
      await this.outbox.save({
        ...draft,
        key: newId(),
        write: { ...draft.write, action: 'update' } as Write,
      });
    }
    this.sender.wake();
  }

  async retry(key: string): Promise<void> {
    await this.outbox.update(key, { refusal: undefined, serverErrors: 0 });
    await this.sender.wake();
  }

  async discard(key: string): Promise<void> {
    await this.outbox.discard(key);
    await this.sender.wake();
  }

  /** Sends first, so that what is read next includes this device's writes. */
  async refresh(): Promise<void> {
    await this.sender.wake();
    await this.reread();
  }

  /** For after a call that changed the server without the outbox, such as a bill run. */
  async reread(): Promise<void> {
    this.markStale();
    try {
      await this.round.refresh();
      await this.prune();
    } catch (thrown) {
      // The screens keep what they have, under the Offline banner.
      failureOf(thrown);
    }
  }

  /** Downloads the round again if a fresh summary shows that someone else has changed it. */
  checkRound({ customers, pending }: Summary): void {
    const { whole, tally } = this.confirmedBook();
    const agrees =
      tally.total === customers.total &&
      tally.connected === customers.connected &&
      tally.pending === toMoney(pending);
    if (whole && !agrees) {
      this.round.refresh().catch(failureOf);
    }
  }

  onStale(listener: () => void): () => void {
    this.staleListeners.add(listener);
    return () => this.staleListeners.delete(listener);
  }

  /** The same object until the round or the outbox changes. */
  book(): Book {
    const round = this.round.state.getState();
    const sync = this.outbox.state.getState();
    if (this.opened?.round !== round || this.opened.sync !== sync) {
      this.opened = { round, sync, book: this.bookWith(sync) };
    }
    return this.opened.book;
  }

  async close(): Promise<void> {
    this.life.abort();
    this.tabs.close();
    await this.outbox.idle();
    await this.shelf.close();
  }

  /** Closes, and keeps only the outbox, for when this user returns. */
  async signOut(): Promise<void> {
    await this.close();
    // In this order, so that a full disk has room for the entries that are written again.
    await this.shelf.clear();
    await this.outbox.signOut();
  }

  /** Forgets the answers that every read, kept or under way, holds already. */
  private async prune(): Promise<void> {
    await this.cache.trim(ALWAYS_KEPT);
    this.round.advanceSingles(
      latestSerial(this.outbox.state.getState()),
      this.confirmedBook().find,
    );
    const readings = [this.cache, this.round, this.timeline].flatMap(each => each.readings);
    await this.outbox.forgetAnswers(Math.min(...readings.map(({ seen }) => seen)));
  }

  private confirmedBook(): Book {
    return this.bookWith({ ...this.outbox.state.getState(), entries: [] });
  }

  private bookWith(sync: SyncState): Book {
    const listed = <R extends keyof Records>(
      resource: R,
      query: Query<Records[R][]>,
    ): Records[R][] => {
      const snapshot = this.cache.get(query) ?? { data: [], seen: 0 };
      return withRecordChanges(resource, snapshot.data, changesSince(snapshot, sync));
    };
    const lookups = {
      areas: listed('areas', areasQuery),
      packages: listed('packages', packagesQuery),
    };
    return openBook(this.role, this.round.state.getState(), sync, lookups);
  }

  private markStale(): void {
    this.staleListeners.forEach(listener => listener());
  }

  private async followOtherTab(): Promise<void> {
    const before = latestSerial(this.outbox.state.getState());
    // The round too, because a tab that slept has missed answers that the other one pruned.
    if (
      (await succeeds(this.outbox.load())) &&
      latestSerial(this.outbox.state.getState()) > before
    ) {
      await this.reread();
    }
  }
}
