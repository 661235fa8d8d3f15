import type { map as english } from '../en/map';

export const map: typeof english = {
  loadFailed: 'No se pudo cargar el mapa.',
  route: {
    title: 'Ruta',
    description: 'Mapa de la ruta de {{origin}} a {{destination}}',
    expand: 'Abrir el mapa en pantalla completa',
    fit: 'Ver toda la ruta',
  },
  source: {
    default_network: 'Ruta aproximada',
    estimated: 'Estimada',
    great_circle: 'Línea recta',
  },
  sourceNote: {
    imported: 'Sigue las carreteras, dentro de los límites de tu camión.',
    default_network: 'Sigue las autopistas principales. No comprueba los límites del camión.',
    estimated: 'Aún no hay ruta por carretera. La distancia y el tiempo son estimados.',
    great_circle: 'Los traslados con un barco o una aeronave no tienen ruta por carretera.',
  },
  navigateFailed: 'No se pudo abrir una app de mapas. Instala una e inténtalo de nuevo.',
  optimize: {
    action: 'Optimizar',
    undo: 'Deshacer',
    savedTime: 'Ahorras {{amount}} de manejo',
    savedSeconds: 'Ahorras menos de un minuto de manejo',
    vehiclesRequired: 'Primero agrega los vehículos',
    savedDistance: 'Ahorras {{amount}} en línea recta',
    repaired: 'Ahora cada recogida va antes de su entrega',
    unchanged: 'No se encontró un orden mejor',
    fixedEnds: 'La primera y la última parada no cambian.',
    impossible:
      'La primera parada, la última y las visitadas no se mueven. Empieza con una recogida, termina con una entrega e inténtalo de nuevo.',
  },
  search: {
    title: 'Buscar una dirección',
    placeholder: 'Dirección, ciudad o coordenadas',
    promptTitle: '¿Dónde es esta parada?',
    promptMessage:
      'Escribe una dirección, un negocio o un código postal, o pega un enlace de mapas.',
    emptyTitle: 'Sin resultados',
    emptyMessage: 'Agrega la ciudad o el código postal, o indica tú la posición.',
    unreachableTitle: 'Búsqueda no disponible',
    offlineMessage: 'No hay conexión. Aún puedes escribir coordenadas o usar el mapa.',
    errorMessage: 'El servidor tiene un problema. Escribe coordenadas o usa el mapa.',
    offlineLocalOnly: 'Sin conexión. Se muestran las paradas de este teléfono.',
    errorLocalOnly: 'El servidor tiene un problema. Se muestran las paradas de este teléfono.',
    setPosition: 'Usar coordenadas o el mapa',
    useCoordinates: 'Usar estas coordenadas',
    earlierStop: 'Ya usada',
    approximate: 'Pin aproximado en {{area}}',
  },
  pin: {
    title: 'Indicar la posición',
    address: 'Dirección (opcional)',
    coordinates: 'Coordenadas',
    coordinatesHint: 'Escríbelas, pégalas o toca el mapa.',
    approximateHint:
      'El pin es aproximado, así que Navegar usa la dirección. Pega coordenadas para un punto exacto.',
    mapDescription: 'Mapa. Tócalo para mover el pin.',
    save: 'Usar esta posición',
    move: 'Mover pin',
    exact: 'Pin exacto',
    approximate: 'Pin aproximado',
  },
};
