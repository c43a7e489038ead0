import { createStore } from 'zustand/vanilla';
import { MAX_ROUND } from '../../lib/domain/limits';
import { createQueue } from '../../lib/domain/queue';
import type { Customer } from '../../lib/domain/types/customers';
import type { Client } from '../client';
import { refusalOf } from '../failure';
import type { Shelf } from './shelf';
import type { Reading, Timeline } from './timeline';

const ROUND = 'round/';
const MOST_SINGLES = 1000;

interface StoredPage {
  version: string;
  items: Customer[];
}

interface RoundIndex extends Reading {
  versions: string[];
  /** False for a company with more customers than a phone keeps. */
  whole: boolean;
}

/** A customer read apart from the round, and later than it. */
export interface Single extends Reading {
  customer: Customer;
}

export interface RoundState {
  /** Null until the first download. */
  index: RoundIndex | null;
  pages: readonly StoredPage[];
  singles: readonly Single[];
}

/** Every customer in the user's scope, kept on the phone. Unchanged pages are not downloaded again. */
export class Round {
  readonly state = createStore<RoundState>(() => ({ index: null, pages: [], singles: [] }));
  private readonly inTurn = createQueue();
  private nextRefresh: Promise<void> | null = null;

  constructor(
    private readonly shelf: Shelf,
    private readonly client: Client,
    private readonly timeline: Timeline,
  ) {}

  async load(): Promise<void> {
    const stored = await this.shelf.read<unknown>(ROUND);
    const index = stored.get('index') as RoundIndex | undefined;
    const singles = (stored.get('singles') as Single[] | undefined) ?? [];
    const pages = (index?.versions ?? []).map(
      (_, at) => stored.get(`page/${at}`) as StoredPage | undefined,
    );
    this.state.setState({ singles });
    if (
      index &&
      pages.every((page, at): page is StoredPage => page?.version === index.versions[at])
    ) {
      this.state.setState({ index, pages });
    }
    this.timeline.continueAfter(this.readings);
  }

  get readings(): Reading[] {
    const { index, singles } = this.state.getState();
    return index ? [index, ...singles] : [...singles];
  }

  /** Callers share a download only if it has not begun, because a running one may predate their change. */
  refresh(): Promise<void> {
    this.nextRefresh ??= this.inTurn(() => {
      this.nextRefresh = null;
      return this.timeline.read(start => this.download(start));
    });
    return this.nextRefresh;
  }

  async refreshCustomer(id: string): Promise<void> {
    try {
      await this.timeline.read(async start =>
        this.keep([await this.client('GET /customers/:id', { id })], start),
      );
    } catch (thrown) {
      if (refusalOf(thrown)?.code !== 'NOT_FOUND') {
        throw thrown;
      }
      this.setSingles(this.state.getState().singles.filter(({ customer }) => customer.id !== id));
      await this.refresh();
    }
  }

  /** Takes in customers that were read apart from the round, unless it has later copies. */
  keep(customers: readonly Customer[], { seen, readAt }: Reading): void {
    const { index, singles: before } = this.state.getState();
    const known = new Map(before.map(single => [single.customer.id, single]));
    const roundReadAt = index?.whole ? index.readAt : 0;
    const newer = customers.filter(({ id }) => readAt > (known.get(id)?.readAt ?? roundReadAt));
    if (newer.length === 0) {
      return;
    }
    newer.forEach(({ id }) => known.delete(id));
    const added = newer.map(customer => ({ customer, seen, readAt }));
    this.setSingles([...known.values(), ...added].slice(-MOST_SINGLES));
  }

  /** Works the answers up to `seen` into the singles, which no download renews in a large company. */
  advanceSingles(seen: number, answered: (id: string) => Customer | undefined): void {
    const { singles } = this.state.getState();
    if (singles.some(single => single.seen < seen)) {
      this.setSingles(
        singles.map(({ customer, readAt }) => ({
          customer: answered(customer.id) ?? customer,
          seen,
          readAt,
        })),
      );
    }
  }

  private setSingles(singles: readonly Single[]): void {
    this.state.setState({ singles });
    this.shelf.write({ [`${ROUND}singles`]: singles });
  }

  private async download(start: Reading): Promise<void> {
    const before = this.state.getState();
    const pages: StoredPage[] = [];
    let cursor: string | undefined;
    let whole: boolean;
    do {
      const known = before.pages[pages.length];
      const { version, items, total, next_cursor } = await this.client('GET /round', {
        query: { cursor, version: known?.version },
      });
      whole = total <= MAX_ROUND;
      pages.push(known && items === null ? known : { version, items: items ?? [] });
      cursor = next_cursor ?? undefined;
    } while (cursor && whole);

    const changed =
      pages.length !== before.pages.length || pages.some((page, at) => page !== before.pages[at]);
    const singles = this.state
      .getState()
      .singles.filter(({ readAt }) => !whole || readAt > start.readAt);
    const index = { ...start, whole, versions: pages.map(({ version }) => version) };
    this.state.setState({ index, singles, pages: changed ? pages : before.pages });
    await this.store(before.pages);
  }

  private async store(earlier: readonly StoredPage[]): Promise<void> {
    // The disk is asked what it holds, because another tab may have written it.
    const stored = (await this.shelf.read<RoundIndex>(`${ROUND}index`)).get('');
    const { index, pages, singles } = this.state.getState();
    const values: Record<string, unknown> = {
      [`${ROUND}index`]: index,
      [`${ROUND}singles`]: singles,
    };
    pages.forEach((page, at) => {
      if (page.version !== stored?.versions[at] || page !== earlier[at]) {
        values[`${ROUND}page/${at}`] = page;
      }
    });
    if (await this.shelf.write(values)) {
      await this.shelf.remove(earlier.map((_, at) => `${ROUND}page/${at}`).slice(pages.length));
    }
  }
}
