import type { Vantage } from './changes';
import { latestSerial, nextStamp, type SyncStore } from './state';

export interface Reading extends Vantage {
  /** When the read began. It only orders reads, so it counts up even if the clock goes back. */
  readAt: number;
}

/** Places each read among the other reads and this device's answers. */
export class Timeline {
  private latest = 0;
  private readonly running = new Set<Reading>();

  constructor(private readonly sync: SyncStore) {}

  continueAfter(stored: readonly Reading[]): void {
    this.latest = Math.max(this.latest, ...stored.map(({ readAt }) => readAt));
  }

  async read<T>(job: (start: Reading) => Promise<T>): Promise<T> {
    this.latest = nextStamp(this.latest);
    const start = { seen: latestSerial(this.sync.getState()), readAt: this.latest };
    this.running.add(start);
    try {
      return await job(start);
    } finally {
      this.running.delete(start);
    }
  }

  /** The reads under way, which will need the answers that came after they began. */
  get readings(): Reading[] {
    return [...this.running];
  }
}
