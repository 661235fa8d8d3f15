import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  map: {
    title: 'Mapa en vivo',
    label: 'Mapa de los conductores en ruta',
    driverCount_one: '{{count}} conductor en ruta',
    driverCount_other: '{{count}} conductores en ruta',
    showAll: 'Ver todos los conductores',
    resizeList: 'Cambiar el tamaño de la lista',
    seen: 'visto {{time}}',
    noPosition: 'aún sin posición',
    status: {
      noSignal: 'Sin señal',
      atStop: 'En parada',
      late: 'Con retraso',
      onTime: 'A tiempo',
      enRoute: 'En ruta',
    },
    modeReason: {
      foreground: 'Este teléfono solo envía su posición con Tiedown abierto.',
      disabled: 'El conductor apagó el seguimiento en Ajustes.',
      permission_denied: 'Este teléfono no deja que Tiedown use su ubicación.',
    },
    message: 'Mensaje',
    call: 'Llamar',
    offline: 'Sin conexión. Las posiciones no se están actualizando.',
    unavailable: 'No se pueden actualizar las posiciones. Toca para reintentar.',
    empty: {
      title: 'No hay conductores en ruta',
      message: 'Un conductor aparece aquí tras la primera llegada de un traslado.',
    },
  },
  openBoard: 'Ir al tablero',
  feed: {
    title: 'Eventos',
    typeFilter: 'Tipo de evento',
    types: { all: 'Todos', check_in: 'Llegadas', departure: 'Salidas', exception: 'Incidencias' },
    moveFilter: 'Filtrar por traslado',
    moveSearch: 'Referencia, ciudad o cliente',
    allMoves: 'Todos los traslados',
    noMoves: {
      title: 'No se encontraron traslados',
      message: 'Solo aparecen los traslados con eventos.',
    },
    check_in: 'Llegó a {{stop}}',
    departure: 'Salió de {{stop}}',
    undone: 'Anulada',
    conflict: 'Conflicto',
    approximate: 'La posición de esta parada era aproximada.',
    savePosition: 'Guardar esta posición',
    saveTitle: '¿Guardar esta posición?',
    saveMessage:
      'Las nuevas paradas en {{address}} usarán el lugar donde el conductor registró su llegada.',
    positionSaved: 'Posición guardada para esta dirección',
    offline: 'Sin conexión. Se muestran los traslados de este teléfono.',
    unavailable: 'No se pueden cargar los eventos anteriores. Toca para reintentar.',
    empty: {
      title: 'Aún no hay eventos',
      message: 'Las llegadas, salidas e incidencias aparecen aquí al momento.',
    },
    noMatches: {
      title: 'Ningún evento coincide',
      message: 'Prueba con otro tipo u otro traslado.',
      action: 'Ver todos los eventos',
    },
  },
};
