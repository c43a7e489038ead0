import { sql, type SelectQueryBuilder } from 'kysely';
import { toAmount, type Money } from '../../../src/lib/domain/money';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Agent } from '../../../src/lib/domain/types/records';
import type { Db } from '../../plumbing/db/database';
import { matches, sumOf } from '../../plumbing/db/expressions';
import { byName, pageOf, type PageRequest } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import { flag, type Flag } from '../../plumbing/db/tables/common';
import { invalid, referenced } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { customerCount } from '../ledger/scoping';

type Row = Omit<Agent, 'company_id' | 'active' | 'cash_held' | 'in_review'> & {
  active: Flag;
  cash_held: Money;
  in_review: Money;
};

function agents(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'agents' | 'users', Row> {
  const areaCount = sql<number>`(select count(*) from areas where areas.company_key = agents.company_key and areas.agent_key = agents.key and areas.archived = 0)`;
  const inReview = db
    .selectFrom('payment_reviews')
    .select(sumOf(sql`amount`).as('amount'))
    .where('collector_key', '=', sql.ref<number>('agents.key'))
    .where('state', '=', 'open')
    .where('method', '=', 'cash');
  return db
    .selectFrom('agents')
    .innerJoin('users', 'users.key', 'agents.key')
    .select([
      'agents.id',
      'name',
      'phone',
      'username',
      'users.id as auth_user_id',
      'active',
      'last_seen_at',
      'agents.created_at',
      'cash_held',
    ])
    .select([
      customerCount(scope, 'agent_key', 'agents.key').as('customer_count'),
      areaCount.as('area_count'),
      sql<Money>`${inReview}`.as('in_review'),
    ])
    .where('agents.company_key', '=', scope.companyKey);
}

function present(scope: Scope, row: Row): Agent {
  return {
    ...row,
    company_id: scope.companyId,
    active: row.active === 1,
    cash_held: toAmount(row.cash_held),
    in_review: toAmount(row.in_review),
  };
}

export async function findAgent(db: Db, scope: Scope, id: string): Promise<Agent | undefined> {
  const row = await agents(db, scope).where('agents.id', '=', id).executeTakeFirst();
  return row && present(scope, row);
}

export function listAgents(
  db: Db,
  scope: Scope,
  request: PageRequest & { q?: string; deleted?: string },
): Promise<Page<Agent>> {
  const query = agents(db, scope)
    .where('archived', '=', flag(request.deleted === 'true'))
    .where(matches('search_text', request.q));
  return pageOf(query, { order: byName('agents'), request, present: row => present(scope, row) });
}

/** The key of an agent who may be given work: an active one, or the one who has it already. */
export async function assignableAgent(
  db: Db,
  scope: Scope,
  choice: { id: string; field?: string; holders?: number[] },
): Promise<number> {
  const { id, field = 'agent_id', holders = [] } = choice;
  const row = await db
    .selectFrom('agents')
    .select(['key', 'active'])
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .executeTakeFirst();
  const agent = referenced(row, 'agent', field);
  if (!agent.active && !holders.includes(agent.key)) {
    throw invalid(field, 'Choose an active agent.');
  }
  return agent.key;
}
