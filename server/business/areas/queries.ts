import type { SelectQueryBuilder } from 'kysely';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Area } from '../../../src/lib/domain/types/records';
import type { Db } from '../../plumbing/db/database';
import { matches } from '../../plumbing/db/expressions';
import { byName, pageOf, type PageRequest } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import type { Scope } from '../../plumbing/scope';
import { customerCount } from '../ledger/scoping';

type Row = Omit<Area, 'company_id'>;

function areas(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'areas' | 'agents', Row> {
  const all = db
    .selectFrom('areas')
    .innerJoin('agents', 'agents.key', 'areas.agent_key')
    .select([
      'areas.id',
      'areas.name',
      'agents.id as agent_id',
      customerCount(scope, 'area_key', 'areas.key').as('customer_count'),
    ])
    .where('areas.company_key', '=', scope.companyKey);
  return scope.agentKey === null ? all : all.where('areas.agent_key', '=', scope.agentKey);
}

export async function findArea(
  db: Db,
  scope: Scope,
  id: string,
  { evenArchived = false } = {},
): Promise<Area | undefined> {
  const row = await areas(db, scope)
    .where('areas.id', '=', id)
    .$if(!evenArchived, query => query.where('areas.archived', '=', 0))
    .executeTakeFirst();
  return row && { ...row, company_id: scope.companyId };
}

export function listAreas(
  db: Db,
  scope: Scope,
  request: PageRequest & { q?: string; agent_id?: string },
): Promise<Page<Area>> {
  const live = areas(db, scope)
    .where('areas.archived', '=', 0)
    .where(matches('areas.search_text', request.q));
  const query = request.agent_id ? live.where('agents.id', '=', request.agent_id) : live;
  return pageOf(query, {
    order: byName('areas'),
    request,
    present: row => ({ ...row, company_id: scope.companyId }),
  });
}

export function liveArea(
  db: Db,
  scope: Scope,
  id: string,
): Promise<{ key: number; name: string; agent_key: number } | undefined> {
  return db
    .selectFrom('areas')
    .select(['key', 'name', 'agent_key'])
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .where('archived', '=', 0)
    .executeTakeFirst();
}
