import { sql } from 'kysely';
import type { BillQuery } from '../../../src/lib/domain/routes/bills';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Bill, BillSort } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import {
  countRows,
  fromAToZ,
  highestFirst,
  pageOf,
  reversedIf,
  type Order,
  type Sort,
} from '../../plumbing/db/paging';
import { invalid } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import { findCustomers } from '../customers/search';
import { creditsSince, IN_STATE, previousBalance, totalDue } from '../ledger/billFigures';
import { FEW_CUSTOMERS, walkedIfLong } from '../ledger/fewCustomers';
import { totalOver } from '../ledger/scoping';
import { countUnpaid } from './counts';
import { billsOf, isLiveIn, liveRuns, loadBills, type BillKey } from './queries';
import { countLive } from './runQueries';
import { runsWhere } from './runRows';

const AS_ADDED: Sort = { column: 'b.customer_key', type: 'number', direction: 'asc' };

const SORTS: Record<BillSort, Sort> = {
  name: fromAToZ('c.sort_name'),
  box: fromAToZ('c.box_number'),
  area: fromAToZ('areas.sort_name'),
  amount: highestFirst('b.amount'),
  previous: highestFirst(previousBalance),
  total: highestFirst(totalDue),
  due: highestFirst(sql`(${totalDue} - ${creditsSince})`),
};

function orderOf({ sort, reverse, period }: BillQuery): Order {
  if (!sort) {
    return [highestFirst('b.run_key'), AS_ADDED];
  }
  if (!period) {
    throw invalid('sort', 'Only the bills of one period can be sorted.');
  }
  // The index of names ends with the customer's own key.
  const tie = sort === 'name' ? { ...AS_ADDED, column: 'c.key' } : AS_ADDED;
  return [reversedIf(reverse, SORTS[sort]), tie];
}

export async function listBills(db: Db, scope: Scope, request: BillQuery): Promise<Page<Bill>> {
  const { period, run_id, state, sort } = request;
  const order = orderOf(request);
  const runs = await runsWhere(db, scope.companyKey, liveRuns(period, run_id));
  const inAnyRun = isLiveIn(runs.map(run => run.key));
  const found = await findCustomers(db, scope, request);
  const theirs = billsOf(db, found.where('b.customer_key'));
  const bills = state ? theirs.where(IN_STATE[state]) : theirs;
  const count = async (): Promise<number> => {
    if ((period || run_id) && (state || found.keys)) {
      return countRows(bills.where(inAnyRun));
    }
    if (state && state !== 'paid') {
      return countUnpaid(db, found.where(), runs, IN_STATE[state]);
    }
    const all = found.keys ? await totalOver(db, found.where(), 'bill_count') : countLive(runs);
    return state
      ? all - (await countUnpaid(db, found.where(), runs, sql`not ${IN_STATE.paid}`))
      : all;
  };
  const total = await count();
  if (total === 0 && !request.cursor) {
    return { items: [], total, next_cursor: null };
  }
  const keys = bills
    .leftJoin('customers as c', 'c.key', 'b.customer_key')
    .leftJoin('areas', 'areas.key', 's.area_key')
    .select(['b.run_key', 'b.customer_key']);
  const isShort = found.few && found.few.length * runs.length <= FEW_CUSTOMERS;
  const page = await pageOf(sort === 'name' ? keys.where(walkedIfLong(scope, total)) : keys, {
    order,
    request,
    count: async () => total,
    // Asked for several runs at once, PostgreSQL sorts them whole to give the first page.
    stretches: sort || isShort ? [inAnyRun] : runs.map(run => isLiveIn([run.key])),
    present: (key): BillKey => key,
  });
  return { ...page, items: await loadBills(db, scope, page.items) };
}
