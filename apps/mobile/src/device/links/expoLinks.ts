import { Linking, Platform } from 'react-native';

import type { Destination, Links } from './types';

const EXTENSION_MARKER_PATTERN = /(\d)[\s,]*(?:x|ext\.?|extension)\s*(?=\d)/i;

function buildPhoneUrl(phone: string): string {
  // A comma makes the dialler pause before it sends the extension.
  return `tel:${phone.replace(EXTENSION_MARKER_PATTERN, '$1,').replace(/[^\d+,]/g, '')}`;
}

function buildMapsUrl(destination: Destination): string {
  const query =
    'address' in destination
      ? encodeURIComponent(destination.address)
      : `${destination.lat},${destination.lon}`;

  // The geo scheme lets an Android user choose a truck navigation app.
  return Platform.OS === 'ios' ? `maps://?daddr=${query}&dirflg=d` : `geo:0,0?q=${query}`;
}

export const expoLinks: Links = {
  async dialPhone(phone) {
    const url = buildPhoneUrl(phone);

    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS asks before it dials, and can reject when the user cancels.
      if (!(await Linking.canOpenURL(url))) throw error;
    }
  },

  async openMaps(destination) {
    await Linking.openURL(buildMapsUrl(destination));
  },

  openSettings: () => Linking.openSettings(),
};
