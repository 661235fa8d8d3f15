export * from './optimizeItinerary';
export * from './optimizeStopOrder';
