/** A screen, its name and its icon. */
export const TABS = {
  Home: ['Home', 'tabs.Home', 'home'],
  GenerateBill: ['GenerateBill', 'tabs.GenerateBill', 'file-document-edit'],
  Payments: ['Payments', 'tabs.Payments', 'cash-multiple'],
  More: ['More', 'tabs.More', 'menu'],
} as const;

/** What More lists on a phone, and the side navigation at a desk. */
export const MENU = [
  {
    heading: 'more.business',
    links: [
      ['Customers', 'customer.list', 'account-multiple-outline'],
      ['Packages', 'package.list', 'television-classic'],
      ['Agents', 'agent.list', 'walk'],
      ['Areas', 'area.list', 'map-marker-outline'],
    ],
  },
  {
    heading: 'more.books',
    links: [
      ['Report', 'report.title', 'chart-bar'],
      ['Receipts', 'receipt.list', 'receipt-text-outline'],
      ['Reviews', 'review.title', 'account-clock-outline'],
      ['Import', 'import.title', 'file-import-outline'],
      ['Export', 'export.title', 'file-export-outline'],
    ],
  },
] as const;
