export * from './VehicleCard';
