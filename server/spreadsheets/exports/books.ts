import type { Db } from '../../plumbing/db/database';
import type { Scope } from '../../plumbing/scope';
import { SHEET_NAMES } from '../workbooks/sheetNames';
import { WorkbookWriter } from '../workbooks/writer';
import { writeCustomers } from './customerSheet';
import { extractOf, type DayRange } from './extract';
import {
  requireRoomForLedger,
  writeAdjustments,
  writeBills,
  writeHandovers,
  writePayments,
} from './ledgerSheets';
import { MonthlyTotals, writeSummary } from './summarySheet';

/** `db` is a snapshot, so that the sheets agree however many payments arrive meanwhile. */
export async function booksWorkbook(db: Db, scope: Scope, range: DayRange): Promise<Buffer> {
  const extract = extractOf(db, scope, range);
  await requireRoomForLedger(extract);
  const workbook = new WorkbookWriter(Object.values(SHEET_NAMES));
  const totals = new MonthlyTotals();
  const customers = await writeCustomers(workbook, extract, totals);
  for (const write of [writeBills, writePayments, writeAdjustments, writeHandovers]) {
    await write({ ...extract, workbook, customers, totals });
  }
  await writeSummary(workbook, extract, totals);
  return workbook.finish();
}
