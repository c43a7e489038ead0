import { randomUUID } from 'node:crypto';
import type { Instant, Period } from '../../../src/lib/domain/calendar';
import { toAmount, ZERO } from '../../../src/lib/domain/money';
import type { BillRun, BillRunResult } from '../../../src/lib/domain/types/ledger';
import { writeRecords } from '../../plumbing/db/companyLock';
import type { Database, Db } from '../../plumbing/db/database';
import { found, HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { inScope } from '../ledger/scoping';
import { owesFor, requireBillablePeriod, unbilledIn } from './eligibility';
import { listBills } from './queries';
import { describeRun, findRun, latestRun } from './runQueries';
import { isUnfinished, takeStep, type Run } from './steps';
import { inTurn } from './turns';

/** Only the latest run can be unfinished, since nothing starts until it is done. */
async function unfinishedRun(tx: Db, scope: Scope): Promise<Run | undefined> {
  const run = await latestRun(tx, scope);
  return run && isUnfinished(run) ? run : undefined;
}

async function finish(database: Database, scope: Scope, started: Run): Promise<Run> {
  let run = started;
  while (isUnfinished(run)) {
    run = await writeRecords(database, scope, async tx => {
      const current = found(await findRun(tx, scope, started.id), 'bill run');
      return isUnfinished(current) ? takeStep(tx, scope, current) : current;
    });
  }
  return run;
}

/** Starts at the first customer to bill, so that a run without bills is never stored. */
async function startRun(
  tx: Db,
  scope: Scope,
  period: Period,
  now: Instant,
): Promise<Run | undefined> {
  const first = await tx
    .selectFrom('subscriptions as s')
    .select('s.customer_key')
    .where(inScope(scope))
    .where(owesFor(period))
    .where(await unbilledIn(tx, scope, period))
    .orderBy('s.customer_key')
    .limit(1)
    .executeTakeFirst();
  if (!first) {
    return undefined;
  }
  const run = await tx
    .insertInto('bill_runs')
    .values({
      id: randomUUID(),
      company_key: scope.companyKey,
      period,
      state: 'billing',
      done_through: first.customer_key - 1,
      created_at: now,
      created_by_name: scope.userName,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return takeStep(tx, scope, run);
}

async function billPeriod(
  { database, clock }: Services,
  scope: Scope,
  period: Period,
): Promise<Run | undefined> {
  for (;;) {
    const next = await writeRecords(
      database,
      scope,
      async tx => (await unfinishedRun(tx, scope)) ?? startRun(tx, scope, period, clock()),
    );
    const run = next && (await finish(database, scope, next));
    if (!run || (run.period === period && run.state === 'live')) {
      return run;
    }
  }
}

export async function generateBills(
  services: Services,
  scope: Scope,
  period: Period,
): Promise<BillRunResult> {
  const { database, clock } = services;
  requireBillablePeriod(scope, period, clock());
  const run = await inTurn(database, scope, () => billPeriod(services, scope, period));
  if (!run) {
    return { run_id: null, new_count: 0, total: toAmount(ZERO), items: [], next_cursor: null };
  }
  const { items, next_cursor } = await database.snapshot(db =>
    listBills(db, scope, { run_id: run.id }),
  );
  return {
    run_id: run.id,
    new_count: run.bill_count,
    total: toAmount(run.total),
    items,
    next_cursor,
  };
}

/** Answers the run to finish next: this one, or an unfinished one that stands before it. */
async function startCancelling(
  tx: Db,
  scope: Scope,
  request: { id: string; reason: string; now: Instant },
): Promise<Run> {
  const run = found(await findRun(tx, scope, request.id), 'bill run');
  const latest = await latestRun(tx, scope);
  if (run.state !== 'live') {
    return run;
  }
  if (latest?.state === 'cancelling') {
    return latest;
  }
  if (latest?.key !== run.key) {
    throw new HttpError('CONFLICT', 'Only the latest bill run can be cancelled.');
  }
  const cancelling = await tx
    .updateTable('bill_runs')
    .set({
      state: 'cancelling',
      done_through: 0,
      cancelled_at: request.now,
      cancelled_by_name: scope.userName,
      cancel_reason: request.reason.trim(),
    })
    .where('key', '=', run.key)
    .returningAll()
    .executeTakeFirstOrThrow();
  return takeStep(tx, scope, cancelling);
}

export function cancelRun(
  { database, clock }: Services,
  scope: Scope,
  id: string,
  reason: string,
): Promise<BillRun> {
  return inTurn(database, scope, async () => {
    for (;;) {
      const next = await writeRecords(database, scope, tx =>
        startCancelling(tx, scope, { id, reason, now: clock() }),
      );
      const run = await finish(database, scope, next);
      if (run.id === id && run.state === 'cancelled') {
        return describeRun(run, null);
      }
    }
  });
}
