import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  dispatch: 'Despacho',
  you: 'Tú',
  unreadCount: '{{unreadCount}} sin leer',
  preview: '{{name}}: {{body}}',
  search: 'Buscar por nombre',
  noMatches: {
    title: 'Ninguna conversación coincide',
    message: 'Prueba con otro nombre o escribe un mensaje nuevo.',
  },
  noSelection: {
    title: 'Elige una conversación',
    message: 'Léela y responde aquí.',
  },
  empty: {
    title: 'Aún no hay mensajes',
    dispatcher: 'Escribe a un conductor por push, SMS o correo. Sus respuestas llegan aquí.',
    thread: 'Escribe a este conductor por push, SMS o correo. Sus respuestas llegan aquí.',
    driver: 'Todo lo que te envía despacho aparece aquí. Puedes responder sin señal.',
  },
  thread: {
    field: 'Mensaje',
    send: 'Enviar',
    channelButton: 'Enviar por {{channel}}',
    call: 'Llamar a {{name}}',
    noDispatcher: 'Tu organización no tiene otro despachador al que escribir.',
  },
  quickReplies: {
    ok: 'Entendido',
    onMyWay: 'Voy en camino',
    late: 'Voy con retraso',
    call: 'Llámame, por favor',
  },
  delivery: {
    waiting: 'Pendiente de envío',
    read: 'Leído',
    sentBy: { sms: 'Enviado por SMS', email: 'Enviado por correo' },
  },
  failure: {
    recipient_deactivated: 'La cuenta de este conductor está desactivada.',
    phone_missing: 'El SMS necesita un teléfono en el perfil del conductor.',
    sms_not_configured: 'El SMS no está configurado en tu servidor.',
    sms_rejected: 'La pasarela de SMS lo rechazó.',
    sms_unavailable: 'La pasarela de SMS no respondió.',
    email_rejected: 'El servidor de correo lo rechazó.',
    email_unavailable: 'El servidor de correo no estaba disponible.',
    unknown: 'No se pudo enviar.',
  },
  compose: {
    title: 'Redactar mensaje',
    offline: 'Sin conexión · Se enviará al reconectar',
    recipient: 'Conductor',
    channel: 'Enviar por',
    send: 'Enviar mensaje',
    length: '{{length}} de {{maxLength}} caracteres',
    noDrivers: {
      title: 'Aún no hay conductores',
      message: 'Los conductores aparecen aquí cuando aceptan la invitación de un administrador.',
      action: 'Invitar a un conductor',
    },
  },
  channelHint: {
    push: 'Aparece en la app. Si su teléfono no lo recibe en 2 minutos, también se envía por SMS o correo.',
    sms: 'Un mensaje de texto a su teléfono. También aparece en la app.',
    email: 'Un correo a su bandeja de entrada. También aparece en la app.',
  },
  notifications: {
    title: 'Notificaciones',
    tabs: { all: 'Todas', moves: 'Traslados', messages: 'Mensajes' },
    markAllRead: 'Marcar todo como leído',
    unread: 'Sin leer',
    empty: {
      title: 'Estás al día',
      driver: 'Aquí aparecen los traslados nuevos, los cambios y los mensajes de despacho.',
      dispatcher:
        'Aquí aparecen los traslados que requieren atención y las respuestas de los conductores.',
    },
    permission: {
      undetermined: 'Activa los avisos de traslados y mensajes nuevos',
      denied:
        'Los avisos están desactivados, pero todo sigue apareciendo aquí. Abre Ajustes para activarlos.',
    },
  },
};
