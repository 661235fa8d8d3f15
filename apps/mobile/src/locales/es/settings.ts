import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  serviceNotification: {
    title: 'Traslado en curso',
    body: 'Tiedown está compartiendo tu ubicación con despacho.',
  },
  tracking: {
    title: 'Seguimiento',
    label: 'Compartir mi ubicación',
    description: 'Despacho ve dónde estás, solo mientras hay un traslado en curso.',
    battery:
      'El GPS continuo en segundo plano puede gastar mucha batería. Contacta a tu administrador del sistema para cambiar la frecuencia.',
    mode: {
      background: 'Se actualiza cada {{intervalSec}} segundos durante un traslado',
      foreground: 'Seguimiento limitado: solo con Tiedown abierto',
      disabled: 'Despacho puede ver que el seguimiento está apagado',
      permission_denied: 'Sin seguimiento: este teléfono no permite la ubicación',
    },
  },
  permissions: {
    title: 'Permisos',
    name: {
      location: 'Ubicación',
      backgroundLocation: 'Ubicación en segundo plano',
      camera: 'Cámara',
      notifications: 'Notificaciones',
    },
    status: { granted: 'Permitido', denied: 'No permitido', undetermined: 'Sin decidir' },
    needsLocation: 'Permite primero la ubicación',
    allow: 'Permitir',
  },
  language: { title: 'Idioma', phone: 'Igual que el teléfono', en: 'English', es: 'Español' },
  version: 'Tiedown {{version}}',
  scanner: {
    intro: 'Cualquier escáner Bluetooth que funcione como teclado sirve con Tiedown.',
    pairTitle: 'Vincula un escáner',
    steps: {
      mode: {
        title: 'Ponlo en modo teclado',
        text: 'Escanea el código «HID» o «teclado» de su manual.',
      },
      pair: {
        title: 'Vincúlalo con este teléfono',
        text: 'Elígelo en los ajustes de Bluetooth del teléfono.',
      },
      suffix: {
        title: 'Termina cada lectura con Enter',
        text: 'Escanea el código «Enter» o «sufijo CR». Tab también sirve.',
      },
    },
    keyboardNote:
      'Un escáner conectado puede ocultar el teclado en pantalla. Apágalo para escribir.',
    testTitle: 'Prueba una lectura',
    field: 'Toca aquí y escanea',
    hint: 'Si el texto se queda en el campo, repite el paso 3.',
    result: {
      vin: 'Tu escáner funciona. Leyó este VIN:',
      other:
        'Tu escáner está conectado, pero esto no es un VIN. Si debería serlo, configúralo con teclado de EE. UU.',
    },
  },
};
