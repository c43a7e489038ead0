// A restore can drop an agent's account itself. The owner then makes it again, under a new id.
import type { Store, Stores } from '../../lib/storage';
import type { Client } from '../client';
import { readUnder, removeKeys } from './disk';
import { checkedKeyOf } from './recordedPayments';

const COMPANY_OF = 'company/';

async function moveAll(store: Store, from: string, to: string): Promise<void> {
  const texts = await readUnder(store, `${from}/`);
  if (texts.size > 0) {
    await store.setMany(
      Object.fromEntries([...texts].map(([key, text]) => [to + key.slice(from.length), text])),
    );
    await removeKeys(store, [...texts.keys()]);
  }
}

/** Gives this agent what the phone holds for agents of their company whom the server no longer knows. True if there were any. */
export async function takeOverLostAgents(
  { payments, outbox }: Stores,
  client: Client,
  { userId, companyId }: { userId: string; companyId: string },
): Promise<boolean> {
  const companies = await readUnder(payments, COMPANY_OF);
  if (!companies.delete(COMPANY_OF + userId)) {
    await payments.setItem(COMPANY_OF + userId, companyId);
  }
  const user_ids = [...companies]
    .filter(([, id]) => id === companyId)
    .map(([key]) => key.slice(COMPANY_OF.length));
  const lost =
    user_ids.length > 0
      ? (await client('POST /outbox/check', { body: { user_ids } })).missing_users
      : [];
  for (const id of lost) {
    await moveAll(outbox, id, userId);
    await moveAll(payments, id, userId);
    await removeKeys(payments, [checkedKeyOf(userId), COMPANY_OF + id]);
  }
  return lost.length > 0;
}
