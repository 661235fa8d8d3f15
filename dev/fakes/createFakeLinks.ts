import type { Destination } from '@/device/links/types';

type OpenedLink =
  | { app: 'dialler'; phone: string }
  | { app: 'maps'; destination: Destination }
  | { app: 'settings' };

export function createFakeLinks() {
  const openedLinks: OpenedLink[] = [];

  function recordLink(link: OpenedLink) {
    openedLinks.push(link);

    return Promise.resolve();
  }

  return {
    openedLinks,
    dialPhone: (phone: string) => recordLink({ app: 'dialler', phone }),
    openMaps: (destination: Destination) => recordLink({ app: 'maps', destination }),
    openSettings: () => recordLink({ app: 'settings' }),
  };
}
