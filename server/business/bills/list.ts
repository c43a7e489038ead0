import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BillQuery } from '../../../src/lib/domain/routes/bills';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Bill, BillSort } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among } from '../../plumbing/db/expressions';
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
import { isFound } from '../customers/search';
import { creditsSince, previousBalance, totalDue } from '../ledger/billFigures';
import { fewCustomers, keysFound, keysOf } from '../ledger/fewCustomers';
import { chosen, isNarrowed } from '../ledger/scoping';
import { countOfAllMonths } from './counts';
import { liveBills, liveRuns, loadBills, type BillKey } from './queries';
import { countLive } from './runQueries';
import { runsWhere } from './runRows';

const AS_ADDED: Sort = { column: 'b.customer_key', type: 'number', direction: 'asc' };

const SORTS: Record<BillSort, Sort> = {
  name: fromAToZ(sql`(select sort_name from customers where key = s.customer_key)`),
  box: fromAToZ(sql`(select box_number from customers where key = s.customer_key)`),
  area: fromAToZ(sql`(select sort_name from areas where key = s.area_key)`),
  amount: highestFirst('b.amount'),
  previous: highestFirst(previousBalance),
  total: highestFirst(totalDue),
  due: highestFirst(sql`(${totalDue} - ${creditsSince})`),
};

function orderOf({ sort, reverse, period }: BillQuery): Order {
  if (!sort) {
    return [highestFirst('r.key'), AS_ADDED];
  }
  if (!period) {
    throw invalid('sort', 'Only the bills of one period can be sorted.');
  }
  return [reversedIf(reverse, SORTS[sort]), AS_ADDED];
}

export async function listBills(db: Db, scope: Scope, request: BillQuery): Promise<Page<Bill>> {
  const { period, run_id, state, q, sort } = request;
  const runs = await runsWhere(db, scope.companyKey, liveRuns(request));
  const isPart = isNarrowed(scope, request);
  const isEveryone = !isPart && !isSearch(q);
  const keys = isPart ? keysOf(allOf([chosen(scope, request), isFound(q)])) : keysFound(scope, q);
  const few = isEveryone ? null : await fewCustomers(db, keys);
  const isOf = (column: string): RawBuilder<SqlBool> => (few ? among(column, few) : isFound(q));
  const bills = liveBills(db, scope, request).where(isOf('b.customer_key'));
  const count = async (): Promise<number> => {
    if (isEveryone && !state) {
      return countLive(runs);
    }
    return period || run_id
      ? countRows(bills)
      : countOfAllMonths(db, allOf([chosen(scope, request), isOf('s.customer_key')]), state);
  };
  const page = await pageOf(bills.select(['b.run_key', 'b.customer_key']), {
    order: orderOf(request),
    request,
    count,
    // Asked for several runs at once, PostgreSQL sorts them whole to give the first page.
    stretches: few || sort ? undefined : runs.map(run => sql`r.key = ${run.key}`),
    present: (key): BillKey => key,
  });
  return { ...page, items: await loadBills(db, scope, page.items) };
}
