export const SHEET_NAMES = {
  summary: 'Summary',
  customers: 'Customers',
  bills: 'Bills',
  payments: 'Payments',
  adjustments: 'Adjustments',
  handovers: 'Hand-overs',
  changes: 'Changes',
  visits: 'Visits',
} as const;
