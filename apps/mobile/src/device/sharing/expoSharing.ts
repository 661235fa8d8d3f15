import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './types';

export const expoSharing: Sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareDownload({ url, token, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    });

    await shareAsync(file.uri, { mimeType });
  },
};
