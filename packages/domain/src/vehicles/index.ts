export * from './idKinds';
export * from './indexOpenMoves';
export { findMake } from './makes';
export * from './parseVinList';
export * from './suggestVehicleDetails';
