import { sql } from 'kysely';
import { toAmount } from '../../../src/lib/domain/money';
import type { Page } from '../../../src/lib/domain/types/http';
import type { BillRun } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { countRows, newestFirst, pageOf, type PageRequest } from '../../plumbing/db/paging';
import type { Scope } from '../../plumbing/scope';
import { inScope } from '../ledger/scoping';
import { owesFor } from './eligibility';
import type { Run } from './steps';

export function findRun(db: Db, scope: Scope, id: string): Promise<Run | undefined> {
  return db
    .selectFrom('bill_runs')
    .selectAll()
    .where('company_key', '=', scope.companyKey)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** The newest run that is not wholly cancelled. */
export function latestRun(db: Db, scope: Scope): Promise<Run | undefined> {
  return db
    .selectFrom('bill_runs')
    .selectAll()
    .where('company_key', '=', scope.companyKey)
    .where('state', '!=', 'cancelled')
    .orderBy('key', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** `notRebilled` is given for the one run that can be cancelled. */
export function describeRun(run: Run, notRebilled: number | null): BillRun {
  const {
    id,
    period,
    state,
    created_at,
    created_by_name,
    cancelled_at,
    cancelled_by_name,
    cancel_reason,
  } = run;
  return {
    id,
    period,
    state,
    count: run.bill_count,
    total: toAmount(run.total),
    created_at,
    created_by_name,
    cancelled_at,
    cancelled_by_name,
    cancel_reason,
    can_cancel: notRebilled !== null,
    not_rebilled: notRebilled,
  };
}

function countNotRebilled(db: Db, scope: Scope, latest: Run): Promise<number> {
  return countRows(
    db
      .selectFrom('subscriptions as s')
      .where(inScope(scope))
      .where('s.last_run_key', '=', latest.key)
      .where(sql<boolean>`not ${owesFor(latest.period)}`),
  );
}

export async function listRuns(db: Db, scope: Scope, request: PageRequest): Promise<Page<BillRun>> {
  const latest = await latestRun(db, scope);
  const notRebilled = latest ? await countNotRebilled(db, scope, latest) : null;
  return pageOf(
    db.selectFrom('bill_runs').selectAll().where('company_key', '=', scope.companyKey),
    {
      order: newestFirst('bill_runs'),
      request,
      present: run => describeRun(run, run.key === latest?.key ? notRebilled : null),
    },
  );
}
