import type { Draft, OutboxEntry } from './entry';
import { secretOf, withFields } from './writes';

export interface Correction {
  draft: Draft;
  /** Later edits that the form showed. Sent after the correction, they would overwrite it. */
  absorbed: OutboxEntry[];
}

/** What saving `draft` over a refused entry comes to. */
export function correct(
  refused: OutboxEntry,
  draft: Draft,
  entries: readonly OutboxEntry[],
): Correction {
  const isEdit = ({ write }: OutboxEntry): boolean =>
    write.id === refused.write.id && (write.action === 'update' || write.action === 're-register');
  const absorbed = refused.write.action === 'create' ? entries.filter(isEdit) : [];
  // No form shows a saved password, so leaving it blank keeps it.
  const secret = Object.assign(
    {},
    ...[refused, ...absorbed, draft].map(({ write }) => secretOf(write)),
  );
  return { draft: { ...draft, write: withFields(draft.write, secret) }, absorbed };
}
