import { add, positivePart, subtract, sum, toMoney, type Money } from '../../lib/domain/money';
import { naturalKey } from '../../lib/domain/search';
import type { Role } from '../../lib/domain/types/accounts';
import type { Customer } from '../../lib/domain/types/customers';
import { changesSince, isAnswered, markOf, type Change } from './changes';
import { customerIdOf } from './effects';
import {
  inheritedFields,
  withAnswer,
  withEntry,
  type CustomerRow,
  type Lookups,
} from './overlay/customers';
import type { RoundState } from './round';
import type { SyncState } from './state';
import { isPayment } from './writes';

/** The customers as every screen shows them: the round, with this device's writes on top. */
export interface Book {
  /** True when these are all the customers in the user's scope. */
  whole: boolean;
  /** By name for the administrator, and in the order of the walk for an agent. */
  rows: readonly CustomerRow[];
  find(id: string): CustomerRow | undefined;
  tally: Tally;
}

export interface Tally {
  total: number;
  connected: number;
  /** The sum of the positive balances. */
  pending: Money;
}

interface Sorted {
  tally: Tally;
  rows: Customer[];
  places: Map<string, number>;
}

const sortedPages = new WeakMap<RoundState['pages'], Sorted>();

function tallyOf(customers: readonly Customer[]): Tally {
  return {
    total: customers.length,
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

export function openBook(role: Role, round: RoundState, sync: SyncState, lookups: Lookups): Book {
  const base = sortPages(role, round.pages);
  const changed = new Map<string, CustomerRow>(
    round.singles.map(({ customer }) => [customer.id, customer]),
  );
  const singleSeen = new Map(round.singles.map(({ customer, seen }) => [customer.id, seen]));
  const roundSeen = round.index?.seen ?? 0;
  const stored = (id: string): Customer | undefined => base.rows[base.places.get(id) ?? -1];
  const find = (id: string): CustomerRow | undefined => changed.get(id) ?? stored(id);
  const lacks = (id: string, change: Change): boolean =>
    !isAnswered(change) || change.serial > (singleSeen.get(id) ?? roundSeen);

  for (const change of changesSince({ seen: Math.min(roundSeen, ...singleSeen.values()) }, sync)) {
    const id = customerIdOf(change.write);
    if (id === undefined) {
      for (const row of [...new Set([...base.places.keys(), ...changed.keys()])].flatMap(
        key => find(key) ?? [],
      )) {
        const fields = lacks(row.id, change) && inheritedFields(row, change.write);
        if (fields) {
          changed.set(row.id, { ...row, ...fields, sync: row.sync ?? markOf(change) });
        }
      }
    } else if (lacks(id, change)) {
      const row = isAnswered(change)
        ? withAnswer(find(id), change)
        : withEntry(find(id), change, lookups);
      if (row) {
        changed.set(id, row);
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
