import { createQueue } from '../../lib/queue';
import { keysUnder, type Store } from '../../lib/storage';
import { ApiError } from '../failure';
import { canDiscard } from './dependencies';
import { ENTRY_FORMAT, readEntry, type Draft, type Entry } from './entry';
import type { Shelf } from './shelf';
import { createSyncStore, latestSerial, type Answered } from './state';
import { isPayment, secretFieldOf, withoutSecret } from './writes';

const ANSWERED = 'answered/';

function inOrder(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
}

/** One user's writes, from the disk to the server's answer. Each entry has its own key. */
export class Outbox {
  readonly state = createSyncStore();
  private readonly inTurn = createQueue();
  private readonly prefix: string;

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

  /** Reads the disk, which another browser tab may have changed. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.store.getMany(await keysUnder(this.store, this.prefix));
      const answers = await this.shelf.read<Answered>(ANSWERED);
      // A full disk leaves an answer in memory only.
      this.state.getState().answered.forEach(answer => answers.set(answer.key, answer));
      const entries: Entry[] = [];
      const damaged: string[] = [];
      for (const text of Object.values(stored)) {
        const entry = readEntry(text ?? '');
        if (entry && answers.has(entry.key)) {
          await this.erase(entry.key);
        } else if (entry) {
          entries.push(entry);
        } else if (text !== null) {
          damaged.push(text);
        }
      }
      const answered = [...answers.values()].sort((a, b) => a.serial - b.serial);
      this.state.setState({ entries: inOrder(entries), damaged, answered });
    });
  }

  /** Resolves once the write is on the disk. Saving a refused entry again corrects it in its place. */
  save(draft: Draft): Promise<void> {
    return this.inTurn(async () => {
      const earlier = this.find(draft.key);
      const isCorrection = earlier?.refusal && !isPayment(earlier.write);
      if (
        (earlier && !isCorrection) ||
        this.state.getState().answered.some(({ key }) => key === draft.key)
      ) {
        return;
      }
      const entry: Entry = {
        ...draft,
        format: ENTRY_FORMAT,
        order: earlier?.order ?? (this.entries[this.entries.length - 1]?.order ?? 0) + 1,
        savedAt: new Date().toISOString(),
        attempts: earlier?.attempts ?? 0,
        serverErrors: 0,
      };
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
        await this.persist({ ...entry, ...changes }).catch(() => undefined);
        this.show({ ...entry, ...changes });
      }
    });
  }

  /** Turns an entry into its answer in one step, so that no screen counts it twice or not at all. */
  settle({ key, write, label, savedAt }: Entry, record: object | null): Promise<void> {
    return this.inTurn(async () => {
      const serial = latestSerial(this.state.getState()) + 1;
      const answer: Answered = { key, write: withoutSecret(write), label, savedAt, serial, record };
      await this.shelf.write({ [ANSWERED + key]: answer });
      await this.erase(key);
      this.state.setState(({ answered }) => ({
        entries: this.without(key),
        answered: [...answered, answer],
      }));
    });
  }

  /** Takes back an entry that the server refused while its form still holds the contents. */
  withdraw(key: string): Promise<void> {
    return this.inTurn(async () => {
      await this.erase(key);
      this.state.setState({ entries: this.without(key) });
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
      if (old.length > 0) {
        this.state.setState({ answered: answered.slice(old.length) });
        await this.shelf.remove(old.map(({ key }) => ANSWERED + key));
      }
    });
  }

  /** The outbox outlives a sign-out, and a password must not. */
  async blankPasswords(): Promise<void> {
    await this.load();
    for (const { key, write } of this.entries) {
      const field = secretFieldOf(write);
      if (field) {
        await this.update(key, {
          write: withoutSecret(write),
          refusal: { code: 'PASSWORD_NEEDED', field },
        });
      }
    }
  }

  private without(key: string): Entry[] {
    return this.entries.filter(entry => entry.key !== key);
  }

  private show(entry: Entry): void {
    this.state.setState({ entries: inOrder([...this.without(entry.key), entry]) });
  }

  private async persist(entry: Entry): Promise<void> {
    await this.store.setItem(this.prefix + entry.key, JSON.stringify(entry));
    this.onStored();
  }

  /** An entry that stays behind is only sent again, which its id makes harmless. */
  private erase(key: string): Promise<void> {
    return this.store.removeItem(this.prefix + key).then(this.onStored, () => undefined);
  }
}
