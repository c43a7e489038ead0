import { SHEET_NAMES } from '../exports/sheetNames';
import { WorkbookWriter } from '../exports/workbookWriter';
import type { ColumnLayout } from '../exports/workbookXml';

const COLUMNS: ColumnLayout[] = [
  { heading: 'Name', width: 28, style: 'text' },
  { heading: 'Box number', width: 24, style: 'text' },
  { heading: 'Phone', width: 18, style: 'text' },
  { heading: 'Address', width: 36, style: 'text' },
  { heading: 'Area', width: 20, style: 'text' },
  { heading: 'Package', width: 20, style: 'text' },
  { heading: 'Monthly price', width: 15, style: 'money' },
  { heading: 'Old balance', width: 15, style: 'money' },
  { heading: 'Registration date', width: 18, style: 'day' },
  { heading: 'Status', width: 15, style: 'text' },
  { heading: 'ID number', width: 20, style: 'text' },
  { heading: 'Username', width: 20, style: 'text' },
];

/** Headings only: a sample customer would be imported by whoever forgot to delete it. */
export function templateWorkbook(): Buffer {
  const workbook = new WorkbookWriter([SHEET_NAMES.customers]);
  workbook.sheet(SHEET_NAMES.customers, COLUMNS).end();
  return workbook.finish();
}
