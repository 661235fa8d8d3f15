import axios from 'axios';

import type { SharedDownload, SharedFile } from '@/device/sharing/types';

export type SharedItem =
  | SharedFile
  | { text: string }
  | { fileName: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

/** Records what the app shares. A download is really requested. */
export function createFakeSharing() {
  const sharedItems: SharedItem[] = [];

  function recordItem(item: SharedItem) {
    sharedItems.push(item);

    return Promise.resolve();
  }

  return {
    sharedItems,
    shareFile: (file: SharedFile) => recordItem(file),
    shareText: (text: string) => recordItem({ text }),

    async shareDownload({ url, token, fileName, mimeType }: SharedDownload) {
      const { data } = await axios.get<ArrayBuffer>(url, {
        headers: { Authorization: `Bearer ${token}` },
        responseType: 'arraybuffer',
      });

      await recordItem({ fileName, mimeType, bytes: new Uint8Array(data) });
    },
  };
}
