import { MAX_LONG_TEXT } from '../../../../src/lib/domain/limits';
import type { ImportField } from '../../../../src/lib/domain/types/imports';
import { CUSTOMER_COLUMNS } from '../../workbooks/customerColumns';
import type { Cell, Row } from '../files/sheet';
import type { CellProblem } from './cellProblem';
import { plainText } from './texts';

// The export writes these exactly as they were saved, however odd they look.
const EXPORTED_TEXT = new Set<ImportField>([
  'name',
  'box_number',
  'area',
  'package',
  'id_number',
  'portal_username',
]);

const ALWAYS_FILLED = ['Box number', 'Agent'].map(name =>
  CUSTOMER_COLUMNS.findIndex(({ heading }) => heading === name),
);

/** A row that someone added to the export, such as a total, lacks its text box number or its agent. */
export function isExportedRow({ cells }: Row): boolean {
  return ALWAYS_FILLED.every(column => typeof cells[column] === 'string' && cells[column] !== '');
}

/** Undefined for a cell that is read as in any other file. */
export function exportedValue(field: ImportField, cell: Cell): string | CellProblem | undefined {
  if (typeof cell === 'object') {
    return field === 'registration_date' && cell.kind === 'date' ? cell.day : undefined;
  }
  if (typeof cell !== 'string' || cell === '') {
    return undefined;
  }
  if (field === 'address') {
    return plainText(cell, MAX_LONG_TEXT);
  }
  return EXPORTED_TEXT.has(field) ? plainText(cell) : undefined;
}
