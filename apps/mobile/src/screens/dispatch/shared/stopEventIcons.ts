export const STOP_EVENT_ICONS = {
  check_in: 'map-marker-check-outline',
  departure: 'truck-fast-outline',
} as const;
