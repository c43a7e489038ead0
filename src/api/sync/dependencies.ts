import { customerIdOf } from './effects';
import type { Entry } from './entry';
import { isPayment, referencesOf } from './writes';

/** Whether `entry` makes no sense until the earlier one has been accepted. */
function dependsOn({ write }: Entry, { write: earlier }: Entry): boolean {
  return (
    write.id === earlier.id ||
    (earlier.action === 'create' && referencesOf(write).includes(earlier.id))
  );
}

/** One customer's entries also keep their order, so that at most one of them is in doubt. */
export function waitsFor(entry: Entry, earlier: Entry): boolean {
  const customerId = customerIdOf(entry.write);
  const sameCustomer = customerId !== undefined && customerId === customerIdOf(earlier.write);
  return dependsOn(entry, earlier) || (sameCustomer && !earlier.refusal);
}

/** The entries that need this one, directly or through another. */
export function dependentsOf(entry: Entry, entries: readonly Entry[]): Entry[] {
  const chain = [entry];
  for (const later of entries) {
    if (later.order > entry.order && chain.some(link => dependsOn(later, link))) {
      chain.push(later);
    }
  }
  return chain.slice(1);
}

/** The refused entry that must be corrected before this one can go. */
export function blockerOf(entry: Entry, entries: readonly Entry[]): Entry | undefined {
  return entries.find(earlier => earlier.refusal && dependentsOf(earlier, entries).includes(entry));
}

/** Money leaves the phone only through the server: as a payment, or by the administrator's decision. */
export function canDiscard(entry: Entry, entries: readonly Entry[]): boolean {
  if (isPayment(entry.write)) {
    return entry.review !== undefined && entry.review.state !== 'open';
  }
  return (
    entry.refusal !== undefined &&
    !dependentsOf(entry, entries).some(later => isPayment(later.write))
  );
}
