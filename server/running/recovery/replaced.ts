// What the books that a restore replaces hold beyond the backup. The two files may be of different
// versions, so only columns that release 1.0.0 had are named here.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';
import Papa from 'papaparse';
import { sum, toAmount, type Money } from '../../../src/lib/domain/money';

type Connection = Sqlite.Database;
type Row = Record<string, unknown>;

const RECORDS = {
  companies: 'Companies',
  customers: 'Customers',
  bill_runs: 'Bill runs',
  adjustments: 'Charges and discounts',
  payment_reviews: 'Payments handed in for review',
  handovers: 'Hand-overs',
};

const UNDOINGS = {
  payments: ['voided_at', 'Payments voided'],
  adjustments: ['voided_at', 'Charges and discounts voided'],
  handovers: ['voided_at', 'Hand-overs voided'],
  bill_runs: ['cancelled_at', 'Bill runs cancelled'],
  payment_reviews: ['decided_at', 'Reviews decided'],
} as const;

function column<T>(connection: Connection, query: string): T[] {
  return connection.prepare<[], T>(query).pluck().all();
}

function countLine(connection: Connection, label: string, rows: string): string[] {
  const [count] = column<number>(connection, `select count(*) from ${rows}`);
  return count ? [`${label}: ${count}`] : [];
}

function namesLine(label: string, names: string[]): string[] {
  return names.length > 0 ? [`${label}: ${names.join(', ')}`] : [];
}

/** Phones do not send an acknowledged payment again, so the owner gets a list to enter them from. */
function paymentsLine(connection: Connection, folder: string): string[] {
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
    return [];
  }
  const file = path.join(folder, 'payments-not-in-the-backup.csv');
  const rows = payments.map(payment => ({ ...payment, amount: toAmount(payment.amount) }));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(file, `\ufeff${Papa.unparse(rows, { escapeFormulae: true })}\r\n`, { mode: 0o600 });
  const total = toAmount(sum(payments.map(({ amount }) => amount)));
  return [`Payments: ${payments.length}, for ${total} in all. They are listed in ${file}`];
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
function keepLaterAgents(connection: Connection): string[] {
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
      ...(isNameTaken ? { unique_name: null, archived: 1 } : {}),
      key,
      company_key,
      active: 0,
      cash_held: 0,
    });
  }
  return later.map(({ name }) => name);
}

/** Gives a line for each kind of loss. `connection` is to the restored books, which gain the later agents. */
export function compareWithReplaced(
  connection: Connection,
  replaced: string,
  folder: string,
): string[] {
  connection.prepare('attach ? as replaced').run(replaced);
  const people = (condition: string): string[] =>
    column(
      connection,
      `select u.name from replaced.users u join main.users was on was.id = u.id
      left join replaced.agents a on a.key = u.key left join main.agents agent_was on agent_was.key = was.key
      where ${condition} order by u.key`,
    );
  return [
    ...paymentsLine(connection, folder),
    ...Object.entries(RECORDS).flatMap(([table, label]) =>
      countLine(
        connection,
        label,
        `replaced.${table} where id not in (select id from main.${table})`,
      ),
    ),
    ...Object.entries(UNDOINGS).flatMap(([table, [time, label]]) =>
      countLine(
        connection,
        label,
        `replaced.${table} where ${time} is not null and id in (select id from main.${table} where ${time} is null)`,
      ),
    ),
    ...namesLine(
      'Changed passwords, whose old ones work again',
      people('u.password_hash <> was.password_hash'),
    ),
    ...namesLine(
      'Agents switched off or deleted, who are active again',
      people('a.active = 0 and agent_was.active = 1'),
    ),
    ...namesLine(
      'New agents, kept but switched off',
      connection.transaction(keepLaterAgents)(connection),
    ),
  ];
}
