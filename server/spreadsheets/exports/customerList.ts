import type { CustomerFilter } from '../../../src/lib/domain/types/customers';
import { listedKeys } from '../../business/customers/list';
import type { Db } from '../../plumbing/db/database';
import { among } from '../../plumbing/db/expressions';
import type { Scope } from '../../plumbing/scope';
import { dateColumn } from '../workbooks/columns';
import { CUSTOMER_COLUMNS } from '../workbooks/customerColumns';
import { SHEET_NAMES } from '../workbooks/sheetNames';
import { WorkbookWriter } from '../workbooks/writer';
import { customerCells, customerRows, type ExportedCustomer } from './customerRows';
import { PAGE } from './extract';
import { wallClock } from './wallClock';

/** The whole of a list of customers, in its order. */
export async function listWorkbook(db: Db, scope: Scope, filter: CustomerFilter): Promise<Buffer> {
  const shown = wallClock(scope.timeZone);
  const workbook = new WorkbookWriter([SHEET_NAMES.customers]);
  const sheet = workbook.sheet(SHEET_NAMES.customers, [
    ...CUSTOMER_COLUMNS,
    dateColumn('Last paid on'),
  ]);
  const keys = await listedKeys(db, scope, filter);
  for (let start = 0; start < keys.length; start += PAGE) {
    const page = keys.slice(start, start + PAGE);
    const rows = await customerRows(db, among('s.customer_key', page));
    const byKey = new Map(rows.map(row => [row.key, row]));
    for (const row of page.map(key => byKey.get(key) as ExportedCustomer)) {
      const lastPaid = row.last_paid_at && { day: shown(row.last_paid_at).day };
      sheet.addRow([...customerCells(row, shown), lastPaid]);
    }
  }
  sheet.end();
  return workbook.finish();
}
