import { sql } from 'kysely';
import { periodOf } from '../../../src/lib/domain/calendar';
import { inScope, isOpen } from '../../business/ledger/scoping';
import { CUSTOMER_COLUMNS } from '../workbooks/customerColumns';
import { SHEET_NAMES } from '../workbooks/sheetNames';
import { balancesAt } from './balances';
import { customerCells, customerRows, type ExportedCustomer } from './customerRows';
import { eachRow } from './extract';
import type { Books } from './sheetParts';

/** Comes first, since it gathers the labels that the other sheets repeat. */
export async function writeCustomers(books: Books): Promise<void> {
  const { db, scope, start, end, shown } = books;
  const balances = await balancesAt(books, end);
  const sheet = books.workbook.sheet(SHEET_NAMES.customers, CUSTOMER_COLUMNS);
  const write = (customer: ExportedCustomer): void => {
    const { key, name, box_number, area, created_at } = customer;
    books.labels.set(key, [name, box_number, area]);
    if (created_at >= start.at && created_at < end.at) {
      books.totals.add(periodOf(shown(created_at).day), 'opening', key, customer.old_balance);
    }
    // One who was added later is listed only if an entry of theirs is dated earlier.
    const balance = balances.get(key);
    if (balance !== undefined) {
      sheet.addRow(customerCells({ ...customer, balance }, shown));
    }
  };
  // Closed accounts come last, so that an import gives a reissued box to its present holder.
  for (const part of [isOpen, sql`not ${isOpen}`]) {
    await eachRow(
      (last?: ExportedCustomer) =>
        customerRows(db, sql`${inScope(scope)} and ${part} and s.customer_key > ${last?.key ?? 0}`),
      write,
    );
  }
  sheet.end();
}
