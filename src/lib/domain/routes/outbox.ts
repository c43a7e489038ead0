// How a phone learns which of its writes a read holds. See docs/offline.md.
import { object } from 'yup';
import { MAX_PAGE } from '../limits';
import { idList } from './common';
import { NO_CONTENT, STAFF, type RouteTable } from './route';

/** On a write: its key in the outbox, a UUID, which the server notes in the write's transaction. */
export const WRITE_KEY_HEADER = 'outbox-key';
/** On a read: asks for `held_writes` in the answer. */
export const HELD_WRITES_HEADER = 'outbox-held';

export interface HeldWrites {
  held_writes: string[];
}

export const OUTBOX_ROUTES = {
  'POST /outbox/release': {
    audience: STAFF,
    body: object({
      keys: idList(MAX_PAGE),
    }),
    answer: NO_CONTENT,
  },
} as const satisfies RouteTable;
