import { RECOVERED } from '../../lib/domain/types/cash';
import { newId } from '../../lib/ids';
import type { Client } from '../client';
import type { Outbox } from './outbox';
import type { RecordedPayments } from './recordedPayments';
import { is, isPayment } from './writes';

/** Puts the payments that the server has lost back in the outbox, bound for review. True if there were any. */
export async function recoverPayments(
  recorded: RecordedPayments,
  outbox: Outbox,
  client: Client,
): Promise<boolean> {
  const lost = await recorded.missing(client);
  if (lost.length === 0) {
    return false;
  }
  await outbox.load();
  const refusal = { code: RECOVERED } as const;
  for (const draft of lost) {
    const { id } = draft.write;
    const own = outbox.entries.filter(({ write }) => write.id === id);
    const listed = own.find(({ write }) => isPayment(write));
    if (listed?.review?.state === 'accepted') {
      await outbox.update(listed.key, { refusal, review: undefined });
    } else if (!listed) {
      await (own.some(({ write }) => is(write, 'payments.void'))
        ? recorded.drop(id)
        : outbox.save({ ...draft, key: newId(), refusal }));
    }
  }
  return true;
}
