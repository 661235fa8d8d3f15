import type { vinList as english } from '../en/vinList';

export const vinList: typeof english = {
  open: 'Escanear o pegar VIN',
  title: 'Agregar vehículos',
  method: 'Método de entrada',
  paste: 'Pegar o escribir',
  scan: 'Cámara',
  label: 'VIN',
  hint: 'Uno por línea, o cualquier texto que los contenga. También sirve un escáner Bluetooth.',
  suggestionNote: 'El año y la marca salen del VIN. Puedes cambiarlos después.',
  add_one: 'Agregar {{count}} vehículo',
  add_other: 'Agregar {{count}} vehículos',
  none: 'Primero escanea o pega un VIN nuevo.',
  tooMany: 'En este traslado caben {{capacity}} más.',
  remove: 'Quitar {{vin}}',
  rejected: 'Sin agregar',
  noVin: 'Aquí no hay un VIN de 17 caracteres.',
  onThisMove: 'Ya está en este traslado.',
  checkDigit: 'Revisa si hay una errata',
  onOtherMove: 'También en {{reference}}',
  onOtherMoveWarning: 'También en un traslado abierto: {{move}}',
};
