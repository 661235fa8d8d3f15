import type { history as english } from '../en/history';

export const history: typeof english = {
  search: {
    title: 'Traslados anteriores',
    offline: 'No hay conexión: solo se buscó en los traslados de este teléfono.',
    failed: 'No se pudo buscar en los traslados anteriores. Toca para reintentar.',
    open: 'Buscar traslados anteriores',
    more: 'Mostrar más',
  },
  export: {
    title: 'Exportar',
    kind: 'Qué exportar',
    kinds: { expenses: 'Gastos', moves: 'Traslados' },
    descriptions: {
      expenses: 'Una fila por gasto, con su conductor, traslado y estado',
      moves: 'Una fila por vehículo, según la fecha prevista del traslado',
    },
    dates: 'Fechas',
    periods: {
      thisMonth: 'Este mes',
      lastMonth: 'El mes pasado',
      thisYear: 'Este año',
      lastYear: 'El año pasado',
    },
    from: 'Desde',
    to: 'Hasta',
    counts: {
      expenses_one: '{{count, number}} gasto en estas fechas',
      expenses_other: '{{count, number}} gastos en estas fechas',
      moves_one: '{{count, number}} traslado en estas fechas',
      moves_other: '{{count, number}} traslados en estas fechas',
    },
    empty: 'No hay nada que exportar. Elige otras fechas.',
    share: 'Compartir archivo CSV',
    offline: 'Sin conexión. Conéctate para exportar.',
    unavailable: 'El servidor tiene un problema. Toca para reintentar.',
    failed: 'No se pudo descargar el archivo. Revisa tu conexión y vuelve a intentarlo.',
  },
};
