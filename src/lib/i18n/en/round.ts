export const round = {
  round: {
    menu: 'Menu',
    todaysCollections: 'Today’s collections',
    searchHint: 'Box, name or phone',
    toCollect: 'To collect',
    collect: 'Collect',
    collectFrom: 'Collect {{amount}} from {{name}}',
    empty: 'You have no customers yet. Ask the administrator to assign you areas.',
    allPaid: 'Nothing to collect here. Choose All to see everyone.',
  },
};
