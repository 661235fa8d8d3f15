import type { more as english } from '../en/more';

export const more: typeof english = {
  title: 'Más',
  expenses: 'Gastos',
  myMoves: 'Mis traslados',
  users: 'Usuarios',
  organisationSettings: 'Ajustes de la organización',
  importMoves: 'Importar traslados',
  export: 'Exportar',
  settings: 'Ajustes',
  scannerHelp: 'Ayuda del escáner',
  profile: 'Perfil',
  signOut: {
    title: '¿Cerrar sesión?',
    confirm: 'Cerrar sesión',
    synced: 'Todo tu trabajo está sincronizado. Necesitarás conexión para volver a entrar.',
    keptOnPhone:
      'El trabajo sin sincronizar se queda en este teléfono y se envía cuando vuelvas a iniciar sesión aquí.',
    unsynced_one: '{{count}} cambio sin sincronizar',
    unsynced_other: '{{count}} cambios sin sincronizar',
  },
};
