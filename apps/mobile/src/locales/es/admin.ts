import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  users: {
    header: 'Usuarios',
    search: 'Nombre, correo o teléfono',
    you: 'Tú',
    invitationsFailed: 'No se cargaron las invitaciones. Toca para reintentar.',
    sections: {
      invited: 'Invitados',
      driver: 'Conductores',
      dispatcher: 'Despachadores',
      admin: 'Administradores',
      deactivated: 'Desactivados',
    },
    noMatch: {
      title: 'Sin coincidencias',
      message: 'Revisa cómo se escribe o envía una invitación.',
    },
    noSelection: {
      title: 'Elige un usuario',
      message: 'Consulta sus traslados abiertos y cambia sus datos, su rol o su acceso.',
    },
    onlyUser: {
      title: 'Por ahora solo estás tú',
      message: 'Invita por correo a tus conductores y despachadores.',
    },
  },
  invite: {
    header: 'Invitar usuario',
    emailHint: 'Entrará con un código enviado a esta dirección.',
    submit: 'Enviar invitación',
  },
  invitation: {
    expired: 'Vencida',
    sentAt: 'Enviada {{time}}',
    resend: 'Reenviar invitación',
    edit: 'Editar invitación',
    revoke: 'Revocar invitación',
    sent: 'Invitación enviada',
    revoked: 'Invitación revocada',
  },
  role: {
    label: 'Rol',
    driver: 'Solo ve y realiza sus propios traslados',
    dispatcher: 'Planifica traslados, sigue a conductores y revisa gastos',
    admin: 'Despacha, conduce y gestiona usuarios y ajustes',
    ownDemotion: 'Perderás el acceso a los usuarios y a los ajustes de la organización.',
    openMoves: 'Un despachador no puede conducir. Reasigna primero sus traslados abiertos.',
  },
  user: {
    header: 'Usuario',
    details: 'Datos',
    access: 'Acceso',
    deactivated: 'Desactivado',
    lastSync: 'Sincronizó {{time}}',
    neverSynced: 'Nunca ha sincronizado',
    openMoveCount_zero: 'Sin traslados abiertos',
    openMoveCount_one: '{{count}} traslado abierto',
    openMoveCount_other: '{{count}} traslados abiertos',
    deactivate: 'Desactivar usuario',
    reactivate: 'Reactivar usuario',
    saved: {
      edited: 'Cambios guardados',
      deactivated: 'Se desactivó a {{name}}',
      reactivated: '{{name}} ya puede volver a entrar',
    },
  },
  deactivation: {
    title: '¿Desactivar a {{name}}?',
    message:
      'Se cerrará su sesión. Lo no sincronizado queda en su teléfono hasta que reactives su cuenta.',
    openMoves: 'Sus traslados abiertos seguirán a su nombre hasta que elijas otro conductor.',
    confirm: 'Desactivar',
  },
  settings: {
    header: 'Ajustes de la organización',
    offline: 'Sin conexión · Los cambios se enviarán después',
    saved: 'Ajustes guardados',
    company: {
      title: 'Empresa',
      description: 'Aparece en los documentos que reciben los clientes.',
      address: 'Dirección',
      usdotNumber: 'Número USDOT',
    },
    drivers: {
      title: 'Teléfonos de los conductores',
      description: 'Los cambios llegan a cada teléfono al sincronizar.',
      supportPhone: 'Teléfono de soporte',
      supportPhoneHint: 'Sin un número, no se muestra el botón para llamar a soporte.',
      trackingInterval: 'Intervalo de seguimiento',
      trackingIntervalHint:
        'De {{minValue}} a {{maxValue}}. Un intervalo más corto gasta más batería.',
    },
    expenses: {
      title: 'Gastos',
      description: 'Si quitas una categoría, sus gastos anteriores la conservan.',
      newCategory: 'Nueva categoría',
      add: 'Agregar categoría',
      remove: 'Quitar {{category}}',
      currency: 'Moneda predeterminada',
    },
    truck: {
      title: 'Unidades y camión',
      description:
        'Indica tu camión más grande, con carga. Solo las rutas para camión respetan estos límites.',
      units: 'Unidades',
      truckHeightM: 'Alto',
      truckWidthM: 'Ancho',
      truckLengthM: 'Largo',
      truckWeightKg: 'Peso',
      range: 'Escribe más de 0, hasta {{maxValue}}.',
    },
    feetAndInches: '{{feet}} pies {{inches}} pulg.',
    units: { seconds: 'segundos', m: 'm', ft: 'pies', kg: 'kg', lb: 'lb' },
  },
  setup: {
    title: 'Termina la configuración',
    progress: '{{doneCount}} de {{stepCount}}',
    done: 'Listo',
    invite: { title: 'Invita a tu equipo', reason: 'Para poder asignar traslados' },
    supportPhone: {
      title: 'Agrega un teléfono de soporte',
      reason: 'Para que te llamen con un toque',
    },
    company: {
      title: 'Agrega la dirección de tu empresa',
      reason: 'Aparece en los documentos de los clientes',
    },
    truck: {
      title: 'Indica las medidas de tu camión',
      reason: 'Para los límites de altura y peso en las rutas',
    },
  },
};
