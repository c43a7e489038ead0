// Saving a customer's details, of which the box belongs to one open account at a time.
import type { Instant } from '../../../src/lib/domain/calendar';
import type { DetailsInput } from '../../../src/lib/domain/customerDetails';
import { uniqueKey } from '../../../src/lib/domain/search';
import type { Customer } from '../../../src/lib/domain/types/customers';
import type { Db } from '../../plumbing/db/database';
import { HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { noteEvent } from '../events/changes';
import type { Ledger } from '../ledger/entries';
import { detailColumns } from './rows';

export async function requireFreeBox(tx: Db, scope: Scope, id: string, box: string): Promise<void> {
  const other = await tx
    .selectFrom('customers')
    .select('name')
    .where('company_key', '=', scope.companyKey)
    .where('unique_box', '=', uniqueKey(box))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (other) {
    throw new HttpError(
      'DUPLICATE',
      `Another customer has this box number: ${other.name}.`,
      'box_number',
    );
  }
}

interface Edit {
  ledger: Ledger;
  before: Customer;
  after: DetailsInput & Pick<Customer, 'closed_at'>;
  now: Instant;
}

export async function saveDetails(
  tx: Db,
  scope: Scope,
  { ledger, before, after, now }: Edit,
): Promise<void> {
  const { unique_box, ...columns } = detailColumns(after);
  const isSwap = columns.box_number !== before.box_number;
  const takesBox = !after.closed_at && (isSwap || before.closed_at !== null);
  if (takesBox) {
    await requireFreeBox(tx, scope, before.id, columns.box_number);
  }
  // A key is in lower case, so no box gives this one.
  const freed = after.closed_at ? `CLOSED ${before.id}` : undefined;
  await tx
    .updateTable('customers')
    .set({ ...columns, unique_box: takesBox ? unique_box : freed })
    .where('key', '=', ledger.customer_key)
    .execute();
  if (isSwap) {
    await noteEvent(tx, scope, {
      customer_key: ledger.customer_key,
      field: 'box',
      from_value: before.box_number,
      to_value: columns.box_number,
      created_at: now,
    });
  }
}
