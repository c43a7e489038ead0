export const round = {
  round: {
    menu: 'Menú',
    todaysCollections: 'Cobros de hoy',
    searchHint: 'Equipo o nombre',
    toCollect: 'Por cobrar',
    collect: 'Cobrar',
    collectFrom: 'Cobrar {{amount}} a {{name}}',
    empty: 'Aún no tiene clientes. Pida al administrador que le asigne zonas.',
    allPaid: 'Aquí no hay nada que cobrar. Elija Todos para verlos a todos.',
  },
};
