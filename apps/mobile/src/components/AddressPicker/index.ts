export * from './AddressPicker';
export type { PickedAddress } from './pickedAddress';
