import { customerIdOf } from './effects';
import type { Entry } from './entry';
import { isPayment, referencesOf } from './writes';

/** Whether `entry` makes no sense until the server holds what the earlier one creates. */
function dependsOn({ write }: Entry, { write: earlier, review }: Entry): boolean {
  const isMissing = earlier.action === 'create' && review?.state !== 'accepted';
  return isMissing && [write.id, ...referencesOf(write)].includes(earlier.id);
}

/** One record's entries keep their order unless one is refused, and one customer has one in doubt at most. */
export function waitsFor(entry: Entry, earlier: Entry): boolean {
  const customerId = customerIdOf(entry.write);
  const isSameCustomer = customerId !== undefined && customerId === customerIdOf(earlier.write);
  const follows =
    entry.write.id === earlier.write.id || (isSameCustomer && earlier.doubt !== undefined);
  return dependsOn(entry, earlier) || (follows && !earlier.refusal);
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
