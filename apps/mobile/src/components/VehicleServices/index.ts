export * from './VehicleServices';
