import { add, positivePart, subtract, sum, toMoney, type Money } from '../../lib/domain/money';
import { naturalKey } from '../../lib/domain/search';
import type { Role } from '../../lib/domain/types/accounts';
import type { Customer } from '../../lib/domain/types/customers';
import { changesBeyond, markOf, type Change, type SyncState } from './changes';
import { withChange, type CustomerRow } from './overlay/customers';
import type { RoundState } from './round';
import { customersOf, isPayment, kindOf } from './writes';
import type { Lookups } from './writes/kind';

/** The customers as every screen shows them: the round, with this device's writes on top. */
export interface KnownCustomers {
  /** True when these are all the customers in the user's scope. */
  whole: boolean;
  /** By name for the administrator, and in the order of the walk for an agent. */
  rows: readonly CustomerRow[];
  find(id: string): CustomerRow | undefined;
  tally: Tally;
}

export interface Tally {
  /** Closed accounts count only in `pending`. */
  total: number;
  connected: number;
  /** The sum of the positive balances. */
  pending: Money;
}

interface Sorted {
  tally: Tally;
  rows: Customer[];
  places: Map<string, number>;
  /** Which page of the round each customer came in. */
  pages: Map<string, number>;
}

const sortedPages = new WeakMap<RoundState['pages'], Sorted>();

function tallyOf(customers: readonly Customer[]): Tally {
  return {
    total: customers.filter(({ closed_at }) => !closed_at).length,
    connected: customers.filter(({ status }) => status === 'connected').length,
    pending: sum(customers.map(({ balance }) => positivePart(toMoney(balance)))),
  };
}

function sortKey(role: Role, customer: Customer): string {
  const parts = role === 'admin' ? [customer.name] : [customer.area_name, customer.address];
  return `${parts.map(naturalKey).join('\n')}\n${customer.box_number}`;
}

function sorted<T extends Customer>(role: Role, customers: readonly T[]): T[] {
  return customers
    .map(customer => ({ customer, key: sortKey(role, customer) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ customer }) => customer);
}

/** Sorting and counting are the costly steps, so they happen once per download and not once per payment. */
function sortPages(role: Role, pages: RoundState['pages']): Sorted {
  let result = sortedPages.get(pages);
  if (!result) {
    const rows = sorted(
      role,
      pages.flatMap(({ items }) => items),
    );
    result = {
      rows,
      tally: tallyOf(rows),
      places: new Map(rows.map(({ id }, place) => [id, place])),
      pages: new Map(pages.flatMap(({ items }, page) => items.map(({ id }) => [id, page]))),
    };
    sortedPages.set(pages, result);
  }
  return result;
}

function insertInOrder(role: Role, rows: CustomerRow[], row: CustomerRow): void {
  const key = sortKey(role, row);
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] =
      sortKey(role, rows[middle] as CustomerRow) < key ? [middle + 1, high] : [low, middle];
  }
  rows.splice(low, 0, row);
}

export function knownCustomers(
  user: { role: Role; name: string },
  round: RoundState,
  sync: SyncState,
  lookups: Lookups,
): KnownCustomers {
  const { role } = user;
  const base = sortPages(role, round.pages);
  const changed = new Map<string, CustomerRow>();
  const holdsApart = new Map<string, readonly string[]>();
  for (const { data, holds } of round.apart) {
    for (const customer of data) {
      changed.set(customer.id, customer);
      holdsApart.set(customer.id, holds);
    }
  }
  const stored = (id: string): Customer | undefined => base.rows[base.places.get(id) ?? -1];
  const find = (id: string): CustomerRow | undefined => changed.get(id) ?? stored(id);
  // A customer who is new would have been on the last page.
  const holdsOf = (id: string): readonly string[] =>
    holdsApart.get(id) ??
    round.index?.pages[base.pages.get(id) ?? round.pages.length - 1]?.holds ??
    [];

  const lacking = new Map<readonly string[], Change[]>();
  const changes = changesBeyond([], sync);
  const lackedBy = (holds: readonly string[]): Change[] => {
    const lacked = lacking.get(holds) ?? changes.filter(({ key }) => !holds.includes(key));
    lacking.set(holds, lacked);
    return lacked;
  };
  for (const change of changes) {
    const isForAny = kindOf(change.write).customers === 'any';
    for (const id of isForAny
      ? new Set([...base.places.keys(), ...changed.keys()])
      : customersOf(change.write)) {
      const lacked = lackedBy(holdsOf(id));
      const before = find(id);
      const row = lacked.includes(change)
        ? withChange(id, before, change, { ...lookups, name: user.name, lacked })
        : before;
      const mark = before?.sync === 'refused' ? 'refused' : markOf(change);
      if (row && (row !== before || (mark && !isForAny))) {
        changed.set(id, { ...row, sync: mark ?? before?.sync });
      }
    }
  }

  // A refused payment puts the due back, and must not look like a door that is still to be knocked on.
  for (const { write, refusal, review } of sync.entries) {
    const row = refusal && isPayment(write) ? find(write.body.customer_id) : undefined;
    if (row && (!review || review.state === 'open')) {
      changed.set(row.id, { ...row, sync: review ? 'open' : 'refused' });
    }
  }

  let rows: CustomerRow[] | undefined;
  const listRows = (): CustomerRow[] => {
    const list: CustomerRow[] = [...base.rows];
    const moved: CustomerRow[] = [];
    for (const row of changed.values()) {
      const before = stored(row.id);
      if (before && sortKey(role, before) === sortKey(role, row)) {
        list[base.places.get(row.id) as number] = row;
      } else {
        moved.push(row);
      }
    }
    const left = new Set(moved.map(({ id }) => stored(id)));
    const kept = moved.length > 0 ? list.filter(row => !left.has(row)) : list;
    moved.forEach(row => insertInOrder(role, kept, row));
    return kept;
  };
  const replaced = tallyOf([...changed.keys()].flatMap(id => stored(id) ?? []));
  const replacing = tallyOf([...changed.values()]);
  return {
    tally: {
      total: base.tally.total - replaced.total + replacing.total,
      connected: base.tally.connected - replaced.connected + replacing.connected,
      pending: add(subtract(base.tally.pending, replaced.pending), replacing.pending),
    },
    whole: round.index?.whole ?? false,
    find,
    get rows() {
      rows ??= listRows();
      return rows;
    },
  };
}
