import { normalAmount } from '../../../lib/domain/money';
import { naturalKey } from '../../../lib/domain/search';
import type { Company } from '../../../lib/domain/types/company';
import type { Agent, Area, Package } from '../../../lib/domain/types/records';
import { isAnswered, markOf, type Change, type Marked } from '../changes';

export interface Records {
  company: Company;
  packages: Package;
  agents: Agent;
  areas: Area;
}

const MONEY_FIELDS = ['monthly_price', 'old_balance'];

/** What the server fills in, for a record that it has not seen yet. */
const UNSENT: { [R in keyof Records]: Partial<Records[R]> } = {
  company: {},
  packages: { channel_count: null, description: '', archived: false, customer_count: 0 },
  agents: {
    phone: '',
    active: true,
    last_seen_at: null,
    customer_count: 0,
    area_count: 0,
    cash_held: '0.00',
  },
  areas: { customer_count: 0 },
};

/** A request body's fields as a record would hold them. */
export function recordFields(body: object): object {
  return Object.fromEntries(
    Object.entries(body)
      .filter(([field, value]) => value !== undefined && !field.endsWith('password'))
      .map(([field, value]) => [field, MONEY_FIELDS.includes(field) ? normalAmount(value) : value]),
  );
}

export function withRecordChanges<R extends keyof Records>(
  resource: R,
  records: readonly Records[R][],
  changes: readonly Change[],
): Marked<Records[R]>[] {
  const byId = new Map<string, Marked<Records[R]>>(records.map(record => [record.id, record]));
  for (const change of changes) {
    const { write } = change;
    const current = byId.get(write.id);
    if (write.action === 'transfer' && resource === 'areas') {
      for (const area of [...byId.values()].filter(
        record => (record as Area).agent_id === write.id,
      )) {
        const moved = { agent_id: write.body.to_agent_id, sync: markOf(change) };
        byId.set(area.id, { ...area, ...moved } as Marked<Records[R]>);
      }
    } else if (write.resource !== resource) {
      continue;
    } else if (write.action === 'delete') {
      byId.delete(write.id);
    } else if (isAnswered(change)) {
      byId.set(write.id, change.record as Records[R]);
    } else if (current || write.action === 'create') {
      const sync = current?.sync === 'refused' ? 'refused' : markOf(change);
      const fields =
        write.action === 'transfer'
          ? { customer_count: 0, area_count: 0 }
          : recordFields(write.body);
      byId.set(write.id, {
        ...UNSENT[resource],
        ...current,
        ...fields,
        id: write.id,
        sync,
      } as Marked<Records[R]>);
    }
  }
  return [...byId.values()].sort((a, b) => (naturalKey(a.name) < naturalKey(b.name) ? -1 : 1));
}
