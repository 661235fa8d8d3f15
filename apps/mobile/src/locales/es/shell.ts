import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: {
    today: 'Hoy',
    activeMove: 'En curso',
    board: 'Tablero',
    liveMap: 'Mapa',
    events: 'Eventos',
    messages: 'Mensajes',
    more: 'Más',
  },
  push: {
    move_assigned: 'Nuevo traslado asignado',
    move_changed: 'Tu traslado cambió',
    move_withdrawn: 'Un traslado ya no es tuyo',
    handover:
      '{{subject}} ya está en curso. Abre Tiedown ahora para empezar a compartir tu ubicación.',
  },
  restoreFailed:
    'Tiedown no pudo abrir sus datos en este teléfono. Comprueba que haya espacio libre y vuelve a intentarlo.',
};
