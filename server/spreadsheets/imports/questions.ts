import type { ImportOptions, ImportQuestion } from '../../../src/lib/domain/types/imports';
import { byUniqueKey, type Plan, type PlannedArea } from './plan';
import type { Reading } from './register/readRegister';

/** Why a commit is refused while the question is open. */
export const UNANSWERED: Record<ImportQuestion, string> = {
  sheet: 'Several sheets list customers. Choose one.',
  columns:
    'Choose the columns of the name and the box number, and of the balance if there are several.',
  date_order: 'Say whether the dates have the day or the month first.',
  decimal_mark: 'Say whether the amounts use a decimal point or a decimal comma.',
  default_area: 'Choose an area for the rows that have none.',
  default_package: 'Choose a package for the rows that have none.',
  package_prices: 'Give each new package a price.',
  agent_id: 'Choose an agent for the new areas.',
  first_period: 'Say whether the balances already include this month’s bill.',
};

export function agentChooser(options: ImportOptions): (area: PlannedArea) => string | undefined {
  const agents = byUniqueKey(options.area_agents);
  return area => agents.get(area.key)?.toLowerCase() ?? options.agent_id;
}

export function openQuestions(
  reading: Reading,
  plan: Plan,
  options: ImportOptions,
): ImportQuestion[] {
  const { ready, areas, packages } = plan;
  const agentOf = agentChooser(options);
  // Prices that wait for the decimal mark will come from the file, and may name packages too.
  const waiting = ready.filter(row => row.entry.monthly_price === null);
  const soonPriced = new Set(waiting.map(row => row.package));
  const isNamedByPrice = reading.columns.package === undefined;
  const open: Record<ImportQuestion, boolean> = {
    sheet: reading.isSheetOpen,
    columns: reading.openColumns.length > 0,
    date_order: ready.length > 0 && reading.dateOrder.isOpen,
    decimal_mark: ready.length > 0 && reading.decimalMark.isOpen,
    default_area: ready.some(row => !row.area),
    default_package: ready.some(
      row => !row.package && !(isNamedByPrice && row.entry.monthly_price === null),
    ),
    package_prices: packages.some(planned => planned.price === null && !soonPriced.has(planned)),
    agent_id: areas.some(area => area.isNew && agentOf(area) === undefined),
    first_period:
      options.first_period === undefined && ready.some(row => row.entry.old_balance !== 0),
  };
  return (Object.keys(open) as ImportQuestion[]).filter(question => open[question]);
}
