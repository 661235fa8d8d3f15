export { buildStrokePath, type Point } from './paths';
