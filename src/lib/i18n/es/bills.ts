export const bills = {
  bills: {
    state: 'Estado de la factura',
    amount: 'Factura {{amount}}',
    previous: 'Anterior {{amount}}',
    total: 'Total {{amount}}',
    remaining: 'Debe {{amount}}',
    owesNow: 'Debe {{amount}} en total',
    empty: 'No hay facturas de {{month}}.',
    make: 'Hacer las facturas',
    noMatch: 'Ninguna factura coincide. Cambie la búsqueda o el filtro.',
  },
  runs: {
    toMake: 'Facturas por hacer',
    new_one: '{{count, number}} nueva',
    new_other: '{{count, number}} nuevas',
    total: 'Total',
    skipped: 'Se omiten',
    skip: {
      already_billed: 'Ya facturados',
      disconnected: 'Desconectados',
      registered_later: 'Con alta posterior',
      covered_by_import: 'El saldo importado cubre este mes',
    },
    confirm_one: 'Confirmar {{count, number}} factura',
    confirm_other: 'Confirmar {{count, number}} facturas',
    nothing: 'Nada que facturar',
    otherMonth: 'Atención: {{month}} no es el mes actual. Revise antes de confirmar.',
    unsent_one:
      '{{count, number}} cambio de este dispositivo no ha llegado al servidor, y las facturas no lo tendrán en cuenta.',
    unsent_other:
      '{{count, number}} cambios de este dispositivo no han llegado al servidor, y las facturas no los tendrán en cuenta.',
    needsConnection: 'Para facturar hace falta conexión.',
    made_one: 'Se hizo {{count, number}} factura de {{month}}.',
    made_other: 'Se hicieron {{count, number}} facturas de {{month}}.',
    recent: 'Facturaciones recientes',
    bills_one: '{{count, number}} factura',
    bills_other: '{{count, number}} facturas',
    finish: {
      billing: 'Confirme este mes otra vez para terminarla.',
      cancelling: 'Anúlela otra vez para terminar.',
    },
    cancel: 'Anular esta facturación',
    cancelTitle: '¿Anular la facturación de {{month}}?',
    cancelEffect_one:
      '{{count, number}} factura de {{amount}} dejará de contar. Los pagos se conservan.',
    cancelEffect_other:
      'Sus {{count, number}} facturas, {{amount}} en total, dejarán de contar. Los pagos se conservan.',
    notRebilled_one: 'Una nueva facturación ya no incluiría a {{count, number}} de estos clientes.',
    notRebilled_other:
      'Una nueva facturación ya no incluiría a {{count, number}} de estos clientes.',
    allRebilled: 'Una nueva facturación incluiría de nuevo a todos estos clientes.',
    cancelConfirm_one: 'Anular {{count, number}} factura',
    cancelConfirm_other: 'Anular {{count, number}} facturas',
  },
};
