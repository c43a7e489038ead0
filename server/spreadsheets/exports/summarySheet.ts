import {
  addMonths,
  firstDayOf,
  lastDayOf,
  periodOf,
  type Period,
} from '../../../src/lib/domain/calendar';
import { signed } from '../../../src/lib/domain/ledger';
import { add, sum, ZERO, type Money } from '../../../src/lib/domain/money';
import {
  PAYMENT_METHODS,
  type AdjustmentKind,
  type PaymentMethod,
} from '../../../src/lib/domain/types/ledger';
import { dateColumn, moneyColumn, textColumn } from '../workbooks/columns';
import { SHEET_NAMES } from '../workbooks/sheetNames';
import type { Value, WorkbookWriter } from '../workbooks/writer';
import { balancesAt } from './balances';
import type { Extract } from './extract';

type Figure = 'broughtIn' | 'billed' | AdjustmentKind | PaymentMethod;
type Figures = Record<Figure, Money>;

const FIGURES = [
  'Opening',
  'Old balances brought in',
  'Billed',
  'Charges',
  'Discounts',
  'Collected',
  'Closing',
  'Cash',
  'Bank transfer',
  'Other',
];
const COLUMNS = [
  textColumn('Month', 10),
  dateColumn('From'),
  dateColumn('To'),
  ...FIGURES.map(moneyColumn),
];
const NOTES = [
  'Opening + old balances brought in + billed + charges - discounts - collected = closing. Advances count as negative.',
  'A bill counts on the first day of its month, a payment on the day it was paid, an old balance on the day its customer was added.',
  'Voided and cancelled entries are listed on their sheets and counted nowhere.',
];

function noFigures(): Figures {
  return {
    broughtIn: ZERO,
    billed: ZERO,
    charge: ZERO,
    discount: ZERO,
    cash: ZERO,
    transfer: ZERO,
    other: ZERO,
  };
}

/** Added up from the very rows that the other sheets list. */
export class MonthlyTotals {
  readonly overall = noFigures();
  private readonly months = new Map<Period, Figures>();

  add(period: Period, figure: Figure, amount: Money): void {
    for (const figures of [this.of(period), this.overall]) {
      figures[figure] = add(figures[figure], amount);
    }
  }

  of(period: Period): Figures {
    const figures = this.months.get(period) ?? noFigures();
    this.months.set(period, figures);
    return figures;
  }
}

function reckon(opening: Money, figures: Figures): { cells: Value[]; closing: Money } {
  const { broughtIn, billed, charge, discount } = figures;
  const byMethod = PAYMENT_METHODS.map(method => figures[method]);
  const collected = sum(byMethod);
  const closing = sum([
    opening,
    signed('opening', broughtIn),
    signed('bill', billed),
    signed('charge', charge),
    signed('discount', discount),
    signed('payment', collected),
  ]);
  const cells = [opening, broughtIn, billed, charge, discount, collected, closing, ...byMethod].map(
    money => ({ money }),
  );
  return { cells, closing };
}

export async function writeSummary(
  workbook: WorkbookWriter,
  extract: Extract,
  totals: MonthlyTotals,
): Promise<void> {
  const {
    db,
    scope,
    range: { from, to },
  } = extract;
  const company = await db
    .selectFrom('companies')
    .select(['name', 'currency'])
    .where('key', '=', scope.companyKey)
    .executeTakeFirstOrThrow();
  const opening = sum([...(await balancesAt(extract, extract.start)).values()]);
  const sheet = workbook.sheet(SHEET_NAMES.summary, COLUMNS);
  let carried = opening;
  for (let period = periodOf(from); period <= periodOf(to); period = addMonths(period, 1)) {
    const { cells, closing } = reckon(carried, totals.of(period));
    const first = period === periodOf(from) ? from : firstDayOf(period);
    const last = period === periodOf(to) ? to : lastDayOf(period);
    sheet.addRow([period, { day: first }, { day: last }, ...cells]);
    carried = closing;
  }
  sheet.addRow(['Total', { day: from }, { day: to }, ...reckon(opening, totals.overall).cells], {
    isBold: true,
  });
  for (const note of [
    '',
    `${company.name}. Amounts in ${company.currency}, times in ${scope.timeZone}.`,
    ...NOTES,
  ]) {
    sheet.addRow([note]);
  }
  sheet.end();
}
