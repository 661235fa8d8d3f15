import type { Coordinates } from '@tiedown/domain';

/** An object with both an address and coordinates, such as a stop, is opened by its address. */
export type Destination = Coordinates | { address: string };

/** Opens other apps. A method rejects if the device has no app for it, such as a tablet's dialler. */
export interface Links {
  dialPhone: (phone: string) => Promise<void>;
  openMaps: (destination: Destination) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
