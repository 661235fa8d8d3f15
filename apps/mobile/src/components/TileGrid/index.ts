export * from './TileGrid';
