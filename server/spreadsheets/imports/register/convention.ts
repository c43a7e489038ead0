import type { CellExample } from '../../../../src/lib/domain/types/imports';

/** How a file writes dates or amounts. */
export interface Convention<T> {
  /** Null while the user must be asked, and when no cell depends on it. */
  choice: T | null;
  isOpen: boolean;
  example: CellExample | null;
}

/** Collects, over the whole file, the cells that fit only one way of writing and those that fit both. */
export class Evidence<T> {
  private readonly proofs = new Map<T, { count: number; first: CellExample }>();
  private doubt: CellExample | null = null;

  proves(choice: T, row: number, value: string): void {
    const proof = this.proofs.get(choice) ?? { count: 0, first: { row, value } };
    proof.count += 1;
    this.proofs.set(choice, proof);
  }

  couldBeEither(row: number, value: string): void {
    this.doubt ??= { row, value };
  }

  /** The way that every weighed cell proves, if there is one. */
  undisputed(): { choice: T; count: number } | null {
    const [only, other] = this.proofs;
    return only && !other && !this.doubt ? { choice: only[0], count: only[1].count } : null;
  }

  /** A file that proves both ways decides nothing. */
  decide(given: T | undefined): Convention<T> {
    const [rarest, other] = [...this.proofs].sort(
      ([, left], [, right]) => left.count - right.count,
    );
    if (rarest && !other) {
      return { choice: given ?? rarest[0], isOpen: false, example: null };
    }
    const example = this.doubt ?? rarest?.[1].first ?? null;
    return { choice: given ?? null, isOpen: given === undefined && example !== null, example };
  }
}
