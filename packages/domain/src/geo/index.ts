export * from './addressSearch';
export * from './formatCoordinates';
export * from './parseCoordinates';
export * from './routing';
export * from './streetTiles';
export * from './timeZone';
