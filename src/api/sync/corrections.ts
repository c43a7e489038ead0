import type { Draft, Entry } from './entry';
import { secretOf, type Write } from './writes';

export interface Correction {
  draft: Draft;
  /** Later edits that the form showed. Sent after the correction, they would overwrite it. */
  absorbed: Entry[];
}

/** What saving `draft` over a refused entry comes to. */
export function correct(refused: Entry, draft: Draft, entries: readonly Entry[]): Correction {
  const isEdit = ({ write }: Entry): boolean =>
    write.id === refused.write.id && (write.action === 'update' || write.action === 're-register');
  const absorbed = refused.write.action === 'create' ? entries.filter(isEdit) : [];
  // No form shows a saved password, so leaving it blank keeps it.
  const secret = Object.assign(
    {},
    ...[refused, ...absorbed, draft].map(({ write }) => secretOf(write)),
  );
  const write = { ...draft.write, body: { ...draft.write.body, ...secret } } as Write;
  return { draft: { ...draft, write }, absorbed };
}
