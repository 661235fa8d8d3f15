// Runs the worker from source. The build bundles workerMain.ts under this name.
import { tsImport } from 'tsx/esm/api';

await tsImport('./workerMain.ts', import.meta.url);
