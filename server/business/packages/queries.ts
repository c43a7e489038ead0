import { sql, type SelectQueryBuilder } from 'kysely';
import { toAmount, type Money } from '../../../src/lib/domain/money';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Package } from '../../../src/lib/domain/types/records';
import type { Db } from '../../plumbing/db/database';
import { matches } from '../../plumbing/db/expressions';
import { byName, pageOf, type PageRequest } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import type { Flag } from '../../plumbing/db/tables/common';
import type { Scope } from '../../plumbing/scope';
import { customerCount } from '../ledger/scoping';

type Row = Omit<Package, 'company_id' | 'monthly_price' | 'archived'> & {
  monthly_price: Money;
  archived: Flag;
};

function packages(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'packages', Row> {
  return db
    .selectFrom('packages')
    .select(['id', 'name', 'monthly_price', 'channel_count', 'description', 'archived'])
    .select(customerCount(scope, 'package_key', 'packages.key').as('customer_count'))
    .select(
      customerCount(scope, 'package_key', 'packages.key', sql`s.own_price is not null`).as(
        'own_price_count',
      ),
    )
    .where('company_key', '=', scope.companyKey);
}

function present(scope: Scope, row: Row): Package {
  return {
    ...row,
    company_id: scope.companyId,
    monthly_price: toAmount(row.monthly_price),
    archived: row.archived === 1,
  };
}

export async function findPackage(db: Db, scope: Scope, id: string): Promise<Package | undefined> {
  const row = await packages(db, scope).where('id', '=', id).executeTakeFirst();
  return row && present(scope, row);
}

export function listPackages(
  db: Db,
  scope: Scope,
  request: PageRequest & { q?: string },
): Promise<Page<Package>> {
  const query = packages(db, scope)
    .where('archived', '=', 0)
    .where(matches('search_text', request.q));
  return pageOf(query, { order: byName('packages'), request, present: row => present(scope, row) });
}
