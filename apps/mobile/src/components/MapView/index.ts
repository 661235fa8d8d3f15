export * from './MapView';
