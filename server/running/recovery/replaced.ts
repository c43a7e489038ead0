// What the books that a restore replaces hold beyond the backup. The two files may be of different
// versions, so only columns that release 1.0.0 had are named here.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';
import Papa from 'papaparse';
import { sum, toAmount, type Money } from '../../../src/lib/domain/money';

type Connection = Sqlite.Database;
type Row = Record<string, unknown>;

const added = (table: string): string =>
  `select nullif(count(*), 0) from replaced.${table} where id not in (select id from main.${table})`;

const stamped = (table: string, time: string): string =>
  `select nullif(count(*), 0) from replaced.${table}
  where ${time} is not null and id in (select id from main.${table} where ${time} is null)`;

const people = (condition: string): string =>
  `select group_concat(u.name, ', ') from replaced.users u
  join main.users was on was.id = u.id
  left join replaced.agents a on a.key = u.key
  left join main.agents agent_was on agent_was.key = was.key
  where ${condition}`;

// Counted one by one, since a single bill joins a run that the backup may have already.
const ADDED_BILLS = `select nullif(sum(max(0, r.bill_count - coalesce(was.bill_count, 0))), 0)
  from replaced.bill_runs r left join main.bill_runs was using (id)`;

const CANCELLED_BILLS = `select nullif(count(*), 0)
  from replaced.bills b join main.bills was using (run_key, customer_key)
  where b.cancelled = 1 and was.cancelled = 0
    and b.run_key in (select key from replaced.bill_runs join main.bill_runs using (key, id))`;

/** Each gives null where the two agree. */
const QUESTIONS = {
  Companies: added('companies'),
  Customers: added('customers'),
  Areas: added('areas'),
  Packages: added('packages'),
  Bills: ADDED_BILLS,
  'Charges and discounts': added('adjustments'),
  'Payments handed in for review': added('payment_reviews'),
  'Hand-overs': added('handovers'),
  'Payments voided': stamped('payments', 'voided_at'),
  'Charges and discounts voided': stamped('adjustments', 'voided_at'),
  'Hand-overs voided': stamped('handovers', 'voided_at'),
  'Bills cancelled': CANCELLED_BILLS,
  'Reviews decided': stamped('payment_reviews', 'decided_at'),
  'Changed passwords, whose old ones work again': people('u.password_hash <> was.password_hash'),
  'Agents switched off or deleted, who are active again': people(
    'a.active = 0 and agent_was.active = 1',
  ),
};

function column<T>(connection: Connection, query: string): T[] {
  return connection.prepare<[], T>(query).pluck().all();
}

/** The owner holds this against what the phones hand in, since a phone may be lost or cleared. */
function listPayments(connection: Connection, folder: string): string | null {
  const payments = connection
    .prepare<[], Row & { amount: Money }>(
      `select co.name as company, p.paid_at, c.name as customer, c.box_number, p.amount, p.method,
        u.name as collector, p.note, p.id
      from replaced.payments p
      join replaced.companies co on co.key = p.company_key
      join replaced.customers c on c.key = p.customer_key
      join replaced.users u on u.key = p.collector_key
      where p.voided = 0 and p.id not in (select id from main.payments)
      order by p.key`,
    )
    .all();
  if (payments.length === 0) {
    return null;
  }
  const file = path.join(folder, 'payments-not-in-the-backup.csv');
  const rows = payments.map(payment => ({ ...payment, amount: toAmount(payment.amount) }));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(file, `\ufeff${Papa.unparse(rows, { escapeFormulae: true })}\r\n`, { mode: 0o600 });
  const total = toAmount(sum(payments.map(({ amount }) => amount)));
  return `${payments.length}, for ${total} in all. They are listed in ${file}`;
}

function insertRow(connection: Connection, table: string, row: Row): number {
  const columns = column<string>(
    connection,
    `select name from pragma_table_info('${table}', 'main')`,
  ).filter(name => row[name] !== undefined);
  const insert = `insert into main.${table} (${columns}) values (${columns.map(name => `:${name}`)})`;
  return Number(connection.prepare(insert).run(row).lastInsertRowid);
}

/**
 * A phone keeps unsent payments under its user's id. An agent who joined after the backup is
 * therefore brought along, switched off, or they could never sign in to hand that cash in.
 */
function keepLaterAgents(connection: Connection): string {
  const later = connection
    .prepare<[], { key: number; company_key: number; name: string }>(
      `select u.key, c.key as company_key, u.name from replaced.agents a
      join replaced.users u on u.key = a.key
      join replaced.companies rc on rc.key = a.company_key
      join main.companies c on c.id = rc.id
      where u.id not in (select id from main.users)`,
    )
    .all();
  for (const { key: oldKey, company_key } of later) {
    const rowIn = (table: string): Row =>
      connection.prepare(`select * from replaced.${table} where key = ?`).get(oldKey) as Row;
    const agent = rowIn('agents');
    const isNameTaken = connection
      .prepare('select 1 from main.agents where unique_name = ? and company_key = ?')
      .get(agent.unique_name, company_key);
    const key = insertRow(connection, 'users', { ...rowIn('users'), key: undefined, company_key });
    insertRow(connection, 'agents', {
      ...agent,
      ...(isNameTaken
        ? { unique_name: null, former_username: agent.unique_name, archived: 1 }
        : {}),
      key,
      company_key,
      active: 0,
      cash_held: 0,
    });
  }
  return later.map(({ name }) => name).join(', ');
}

/** Books are often replaced because they are damaged, and what is left of them still counts. */
function lineOf(label: string, find: () => unknown): string[] {
  try {
    const found = find();
    return found ? [`${label}: ${found}`] : [];
  } catch (error) {
    return [`${label}: unknown (${(error as Error).message})`];
  }
}

/** Gives a line for each kind of loss. `restored` gains the later agents. */
export function compareWithReplaced(
  restored: Connection,
  replaced: string,
  folder: string,
): string[] {
  restored.prepare('attach ? as replaced').run(replaced);
  return [
    ...lineOf('Payments', () => listPayments(restored, folder)),
    ...Object.entries(QUESTIONS).flatMap(([label, query]) =>
      lineOf(label, () => column(restored, query)[0]),
    ),
    ...lineOf('New agents, kept but switched off', () =>
      restored.transaction(keepLaterAgents)(restored),
    ),
  ];
}
