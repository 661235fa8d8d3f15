import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  fields: {
    email: 'Correo electrónico',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Nueva contraseña',
    code: 'Código de un solo uso',
    organisationName: 'Nombre de la organización',
    ownName: 'Tu nombre',
    name: 'Nombre',
    phone: 'Celular (opcional)',
    phoneHint:
      'Para mensajes de texto. Fuera de EE. UU. y Canadá, empieza con + y el código de país.',
  },
  signIn: {
    title: 'Inicia sesión',
    message: 'Usa el correo que invitó tu empresa.',
    expired:
      'Se cerró tu sesión. El trabajo sin sincronizar sigue en este teléfono y se enviará cuando vuelvas a entrar.',
    forgotPassword: '¿Olvidaste tu contraseña?',
    submit: 'Iniciar sesión',
    newUser: '¿Primera vez en Tiedown?',
  },
  forgotPassword: {
    header: 'Contraseña olvidada',
    title: 'Restablece tu contraseña',
    message: 'Te enviaremos un código para entrar. Después podrás elegir una contraseña nueva.',
  },
  code: {
    request: 'Enviarme un código',
    header: 'Escribe el código',
    title: 'Revisa tu correo',
    message: 'Enviamos un código a\n{{email}}\nVence en {{minutes}} minutos.',
    incomplete: 'Escribe los {{length}} dígitos',
    resend: 'Enviar otro código',
    resendLater: 'Enviar otro código en {{remainingS}} s',
    resent: 'Código nuevo enviado',
    expired: 'Tu código venció. Pide uno nuevo.',
  },
  invitationChoice: {
    header: 'Invitaciones',
    title: 'Elige tu empresa',
    message: 'Puedes pertenecer a una sola organización a la vez.',
    submit: 'Unirme',
    unselected: 'Elige una invitación',
  },
  noInvitation: {
    header: 'Sin invitación',
    message:
      '{{email}} aún no pertenece a una organización. Cuando te inviten, vuelve a comprobar.',
    retry: 'Volver a comprobar',
    changeEmail: 'Usar otro correo',
    unchanged: 'Todavía no hay invitación',
  },
  setPassword: {
    header: 'Crea una contraseña',
    welcome: {
      title: 'Te damos la bienvenida a {{organisationName}}',
      message: 'Crea una contraseña para la próxima vez, o sigue entrando con códigos por correo.',
    },
    reset: {
      title: 'Elige una contraseña nueva',
      message: 'Reemplaza la anterior y cierra tu sesión en otros teléfonos.',
    },
  },
  requirements: {
    title: 'Requisitos de la contraseña',
    min_length: 'Al menos {{minLength}} caracteres',
    distinct_characters: 'Al menos {{distinctCount}} caracteres distintos',
    not_common: 'Ni común ni solo números',
    met: '{{label}}: cumplido',
    unmet: '{{label}}: no cumplido',
  },
  createOrganisation: {
    header: 'Crear una organización',
    title: 'Configura tu empresa',
    message: 'Serás su administrador. Confirmaremos tu correo con un código.',
  },
  profile: {
    header: 'Perfil',
    details: 'Tus datos',
    security: 'Seguridad',
    passwordHint: 'Créala o cámbiala',
    saved: 'Perfil guardado',
  },
  changePassword: {
    message: 'Al guardar una contraseña nueva se cierra tu sesión en otros teléfonos.',
    forgotten: '¿No la recuerdas? Cierra sesión y toca “¿Olvidaste tu contraseña?”.',
    submit: 'Guardar contraseña',
    saved: 'Contraseña guardada',
  },
  biometrics: {
    method: {
      face: 'Abrir con tu rostro',
      fingerprint: 'Abrir con tu huella',
      none: 'Abrir con rostro o huella',
    },
    description: 'Bloquea Tiedown al abrirse y tras {{minutes}} minutos fuera de la app.',
    notEnrolled: 'Primero agrega tu rostro o huella en los ajustes del teléfono.',
    prompt: 'Desbloquear Tiedown',
  },
  lock: {
    title: 'Tiedown está bloqueado',
    message: 'Sesión de {{name}}.\nLa sincronización y el seguimiento continúan.',
    unlock: 'Desbloquear',
    usePassword: 'Usar contraseña',
    useBiometrics: 'Usar rostro o huella',
    signOut: 'Cerrar sesión',
    passwordHint: '¿No tienes contraseña? Cierra sesión y entra con un código.',
    unsynced_one:
      'Si cierras sesión, {{count}} cambio sin sincronizar queda en este teléfono hasta que vuelvas a entrar.',
    unsynced_other:
      'Si cierras sesión, {{count}} cambios sin sincronizar quedan en este teléfono hasta que vuelvas a entrar.',
  },
  errors: {
    unreachable: 'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    timeout: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
    invalid_credentials:
      'El correo y la contraseña no coinciden. Inténtalo de nuevo o entra con un código.',
    invalid_code: 'El código es incorrecto o ya venció.',
    code_locked: 'Demasiados intentos fallidos. Pide un código nuevo.',
    rate_limited: 'Demasiados intentos. Inténtalo más tarde.',
    mail_unavailable: 'No se pudo enviar el correo. Revisa la dirección o inténtalo más tarde.',
    no_org: 'Pide una invitación a tu administrador',
    signup_not_allowed:
      'Este correo no tiene permiso para crear una organización. Pídelo a quien administra tu servidor de Tiedown.',
    email_in_use: 'Este correo ya pertenece a un usuario activo.',
    wrong_password: 'Esa no es tu contraseña actual.',
    last_administrator: 'Primero nombra a otra persona como administrador.',
    forbidden: 'Tu cuenta no tiene permiso para hacer esto.',
    not_found: 'Esto no está disponible en el servidor.',
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
  },
};
