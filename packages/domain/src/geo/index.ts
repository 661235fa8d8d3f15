export * from './addressSearch';
export * from './parseCoordinates';
export * from './routing';
export * from './streetTiles';
export * from './timeZone';
