export { buildStrokePath, calculatePathLength, type Point } from './paths';
