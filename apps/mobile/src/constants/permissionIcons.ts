export const PERMISSION_ICONS = {
  location: 'map-marker-outline',
  backgroundLocation: 'truck-fast-outline',
  camera: 'camera-outline',
  notifications: 'bell-outline',
} as const;
