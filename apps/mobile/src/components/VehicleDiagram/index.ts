export * from './VehicleDiagram';
