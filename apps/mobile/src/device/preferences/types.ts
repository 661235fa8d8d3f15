/** Small, unencrypted settings of this device. The shape is that of zustand's `StateStorage`. */
export interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
