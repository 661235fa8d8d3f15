import type { FileStore } from '@/device/fileStore/types';

const CACHE_NAME = 'files';

export function deleteBrowserFiles(): Promise<boolean> {
  return caches.delete(CACHE_NAME);
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open(CACHE_NAME);
  const urisByPath = new Map<string, string>();

  async function loadFile(path: string): Promise<void> {
    const response = await cache.match(`/${path}`);
    if (response) urisByPath.set(path, URL.createObjectURL(await response.blob()));
  }

  const requests = await cache.keys();
  await Promise.all(requests.map(({ url }) => loadFile(new URL(url).pathname.slice(1))));

  return {
    async importFile(sourceUri, path) {
      await cache.put(`/${path}`, await fetch(sourceUri));
      await loadFile(path);
    },

    getUri: (path) => urisByPath.get(path) ?? `blob:missing/${path}`,

    listFileNames(directory) {
      const prefix = `${directory}/`;
      const paths = [...urisByPath.keys()].filter((path) => path.startsWith(prefix));

      return Promise.resolve(paths.map((path) => path.slice(prefix.length)));
    },

    async deleteFile(path) {
      urisByPath.delete(path);
      await cache.delete(`/${path}`);
    },
  };
}
