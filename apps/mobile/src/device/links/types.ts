import type { Coordinates } from '@tiedown/domain';

export type Destination = Coordinates | { address: string };

/** Opens other apps. A method rejects if the device has no app for it, such as a tablet's dialler. */
export interface Links {
  dialPhone: (phone: string) => Promise<void>;
  openMaps: (destination: Destination) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
