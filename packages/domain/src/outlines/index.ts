export { getOutlinePathStyle, OUTLINE_HEIGHT, OUTLINE_WIDTH } from './outline';
export * from './zoneNames';
export * from './zones';
