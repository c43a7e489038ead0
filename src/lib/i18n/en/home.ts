export const home = {
  counter: {
    open: 'Take payment',
    hint: 'Type a name, phone or box number.',
    found_one: 'Enter opens the payment of {{name}}.',
    found_other:
      '{{count, number}} match. Enter opens the payment of {{name}}; ↑ and ↓ choose another.',
  },
  home: {
    pending: 'Pending',
    pendingNote: 'Includes older dues',
    billed: 'Billed',
    collected: 'Collected',
    total: 'Total customers',
    connected: 'Connected',
    disconnected: 'Disconnected',
    todayByAgent: 'Today by agent',
    unbilled_one: '{{count, number}} customer has no bill for {{month}}',
    unbilled_other: '{{count, number}} customers have no bill for {{month}}',
    toReview_one: '{{count, number}} payment to review',
    toReview_other: '{{count, number}} payments to review',
    start: 'Get started',
    step: {
      package: '1. A package to sell',
      agent: '2. An agent to collect',
      area: '3. An area for the agent',
      customer: '4. Your customers',
    },
    orImport: 'Import a spreadsheet',
    orImportHint: 'Or follow the four steps below.',
  },
};
