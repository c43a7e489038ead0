import { causeText, MAX_LISTED_PROBLEMS, ROW_CAUSES } from '../../../src/lib/domain/importProblems';
import {
  negate,
  positivePart,
  sum,
  toAmount,
  ZERO,
  type Amount,
  type Money,
} from '../../../src/lib/domain/money';
import {
  IMPORT_FIELDS,
  type ImportAnswer,
  type ImportColumns,
  type ImportOptions,
  type ImportProblem,
  type ImportSample,
} from '../../../src/lib/domain/types/imports';
import { cellText } from './files/sheet';
import type { Plan, ReadyRow, RowToFix } from './plan';
import { openQuestions } from './questions';
import { shortened } from './register/cellProblem';
import type { Reading } from './register/readRegister';
import type { Table } from './register/table';

const SAMPLE_ROWS = 5;
const SAMPLE_VALUES = 3;
const ROWS_TO_SAMPLE = 500;

function amountOrNull(money: Money | null | undefined): Amount | null {
  return typeof money === 'number' ? toAmount(money) : null;
}

function headingSamples({ headings, rows }: Table): string[][] {
  const first = rows.slice(0, ROWS_TO_SAMPLE);
  return headings.map((_, column) => {
    const values = new Set(first.map(row => cellText(row.cells[column])).filter(Boolean));
    return [...values].slice(0, SAMPLE_VALUES).map(shortened);
  });
}

function sampleOf({ number, entry, area, package: planned }: ReadyRow): ImportSample {
  const { name, phone, address, box_number, registration_date, status, portal_username } = entry;
  return {
    row: number,
    name,
    phone,
    address,
    id_number: entry.id_number || null,
    box_number,
    area: area?.name ?? null,
    package: planned?.name ?? null,
    monthly_price: amountOrNull(planned?.price),
    balance: amountOrNull(entry.old_balance),
    registration_date,
    status,
    portal_username,
  };
}

export function problemOf({ row, field, problem: { cause, values } }: RowToFix): ImportProblem {
  return { row: row.number, field, message: causeText(ROW_CAUSES[cause], values), cause, values };
}

export function previewOf(reading: Reading, plan: Plan, options: ImportOptions): ImportAnswer {
  const { table, columns } = reading;
  const balances = plan.ready.map(row => row.entry.old_balance ?? ZERO);
  return {
    sheets: reading.sheets,
    sheet: reading.sheet,
    headings: table.headings,
    heading_samples: headingSamples(table),
    columns: Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, table.headings[columns[field] ?? -1] ?? null]),
    ) as ImportColumns,
    open_columns: reading.openColumns,
    questions: openQuestions(reading, plan, options),
    examples: { date_order: reading.dateOrder.example, decimal_mark: reading.decimalMark.example },
    ready: plan.ready.length,
    skipped: plan.skipped,
    problems: plan.toFix.slice(0, MAX_LISTED_PROBLEMS).map(problemOf),
    problem_count: plan.toFix.length,
    due_total: toAmount(sum(balances.map(positivePart))),
    advance_total: toAmount(sum(balances.map(balance => positivePart(negate(balance))))),
    new_areas: plan.areas.filter(area => area.isNew).map(area => area.name),
    new_packages: plan.packages
      .filter(planned => planned.isNew)
      .map(({ name, price }) => ({ name, monthly_price: amountOrNull(price) })),
    sample: plan.ready.slice(0, SAMPLE_ROWS).map(sampleOf),
    imported: 0,
  };
}
