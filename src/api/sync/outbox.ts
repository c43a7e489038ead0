import { createQueue } from '../../lib/domain/queue';
import type { Store } from '../../lib/storage';
import { ApiError } from '../failure';
import { canDiscard } from './dependencies';
import { readUnder, removeKeys, succeeds } from './disk';
import { ENTRY_FORMAT, isCorrectable, readEntry, type Draft, type Entry } from './entry';
import type { Shelf } from './shelf';
import { createSyncStore, latestSerial, nextStamp, type Answered } from './state';
import { secretFieldOf, withoutSecret } from './writes';

const ANSWERED = 'answered/';

function inOrder(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
}

/** The outbox outlives a sign-out, and a password must not. */
function withPasswordBlanked(entry: Entry): Entry {
  const field = secretFieldOf(entry.write);
  return field
    ? { ...entry, write: withoutSecret(entry.write), refusal: { code: 'PASSWORD_NEEDED', field } }
    : entry;
}

/** One user's writes, from the disk to the server's answer. Each entry has its own key. */
export class Outbox {
  readonly state = createSyncStore();
  private readonly inTurn = createQueue();
  private readonly prefix: string;
  /** Entries whose latest progress a full disk refused. */
  private readonly unstored = new Map<string, Entry>();
  private signedOut = false;

  constructor(
    private readonly store: Store,
    private readonly shelf: Shelf,
    userId: string,
    private readonly onStored: () => void,
  ) {
    this.prefix = `${userId}/`;
  }

  get entries(): readonly Entry[] {
    return this.state.getState().entries;
  }

  find(key: string): Entry | undefined {
    return this.entries.find(entry => entry.key === key);
  }

  /** False while the disk may not know that an entry was attempted. */
  get isStored(): boolean {
    return this.unstored.size === 0;
  }

  /** Reads the disk, which another browser tab may have changed, and stores what it refused before. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const texts = await readUnder(this.store, this.prefix);
      const storedAnswers = await this.shelf.read<Answered>(ANSWERED);
      const answers = new Map(storedAnswers);
      this.state.getState().answered.forEach(answer => answers.set(answer.key, answer));
      const unstored = new Map(this.unstored);
      const entries: Entry[] = [];
      const damaged: string[] = [];
      for (const text of texts.values()) {
        const entry = readEntry(text);
        if (!entry) {
          damaged.push(text);
        } else if (storedAnswers.has(entry.key)) {
          await this.erase([entry.key]);
        } else if (!answers.has(entry.key)) {
          entries.push(unstored.get(entry.key) ?? entry);
        }
      }
      for (const key of unstored.keys()) {
        const entry = entries.find(each => each.key === key);
        await (entry ? this.note(entry) : this.unstored.delete(key));
      }
      const answered = [...answers.values()].sort((a, b) => a.serial - b.serial);
      const loaded = { entries: inOrder(entries), damaged, answered };
      // The sender loads before every pass, and the screens need not redraw for that.
      if (JSON.stringify(loaded) !== JSON.stringify(this.state.getState())) {
        this.state.setState(loaded);
      }
    });
  }

  /** Resolves once the write is on the disk. Saving a refused entry again corrects it in its place. */
  save(draft: Draft): Promise<void> {
    return this.inTurn(async () => {
      const earlier = this.find(draft.key);
      if (
        (earlier && !isCorrectable(earlier)) ||
        this.state.getState().answered.some(({ key }) => key === draft.key)
      ) {
        return;
      }
      const fresh: Entry = {
        ...draft,
        format: ENTRY_FORMAT,
        order: earlier?.order ?? (this.entries[this.entries.length - 1]?.order ?? 0) + 1,
        savedAt: new Date().toISOString(),
        attempts: earlier?.attempts ?? 0,
        serverErrors: 0,
      };
      const entry = this.signedOut ? withPasswordBlanked(fresh) : fresh;
      await this.persist(entry).catch(() => {
        throw new ApiError({ kind: 'storage' });
      });
      this.show(entry);
    });
  }

  /** Notes an entry's progress. It is already safe on the disk, so a full disk does not stop it. */
  update(key: string, changes: Partial<Entry>): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.find(key);
      if (entry) {
        await this.note({ ...entry, ...changes });
        this.show({ ...entry, ...changes });
      }
    });
  }

  /** Turns an entry into its answer in one step, so that no screen counts it twice or not at all. */
  settle({ key, write, label, savedAt, doubt }: Entry, record: object | null): Promise<void> {
    return this.inTurn(async () => {
      const serial = nextStamp(latestSerial(this.state.getState()));
      const answer: Answered = {
        key,
        write: withoutSecret(write),
        label,
        savedAt,
        doubt,
        serial,
        record,
      };
      this.unstored.delete(key);
      // Without its answer on the disk the entry stays there, or a restart would show the old due.
      if (await this.shelf.write({ [ANSWERED + key]: answer })) {
        await this.erase([key]);
      }
      this.state.setState(({ answered }) => ({
        entries: this.without(key),
        answered: [...answered, answer],
      }));
    });
  }

  /** Takes back an entry that the server does not hold, and that a form or another entry stands in for. */
  withdraw(key: string): Promise<void> {
    return this.inTurn(async () => {
      this.state.setState({ entries: this.without(key) });
      this.unstored.delete(key);
      await this.erase([key]);
    });
  }

  async discard(key: string): Promise<void> {
    const entry = this.find(key);
    if (entry && canDiscard(entry, this.entries)) {
      await this.withdraw(key);
    }
  }

  /** Drops the answers up to `serial`. The latest stays, because the next serial counts on from it. */
  forgetAnswers(serial: number): Promise<void> {
    return this.inTurn(async () => {
      const { answered } = this.state.getState();
      const old = answered.slice(0, -1).filter(answer => answer.serial <= serial);
      const keys = old.map(({ key }) => key);
      // What made these answers needless must be on the disk first, and their entries off it.
      if (old.length > 0 && (await this.shelf.write()) && (await this.erase(keys))) {
        this.state.setState({ answered: answered.slice(old.length) });
        await this.shelf.remove(keys.map(key => ANSWERED + key));
      }
    });
  }

  /** Leaves only unanswered entries on the disk, without their passwords. */
  async signOut(): Promise<void> {
    this.signedOut = true;
    await succeeds(this.load());
    await this.inTurn(async () => {
      await this.erase(this.state.getState().answered.map(({ key }) => key));
      for (const entry of this.entries.filter(({ write }) => secretFieldOf(write))) {
        await this.note(withPasswordBlanked(entry));
        this.show(withPasswordBlanked(entry));
      }
    });
  }

  /** Resolves when the disk writes under way have ended. */
  idle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private without(key: string): Entry[] {
    return this.entries.filter(entry => entry.key !== key);
  }

  private show(entry: Entry): void {
    this.state.setState({ entries: inOrder([...this.without(entry.key), entry]) });
  }

  private async persist(entry: Entry): Promise<void> {
    await this.store.setItem(this.prefix + entry.key, JSON.stringify(entry));
    this.unstored.delete(entry.key);
    this.onStored();
  }

  private async note(entry: Entry): Promise<void> {
    await this.persist(entry).catch(() => this.unstored.set(entry.key, entry));
  }

  /** An entry that stays behind is only sent again, which its id makes harmless. */
  private erase(keys: readonly string[]): Promise<boolean> {
    const stored = keys.map(key => this.prefix + key);
    return succeeds(removeKeys(this.store, stored).then(this.onStored));
  }
}
