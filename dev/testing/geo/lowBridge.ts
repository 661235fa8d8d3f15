import path from 'node:path';

export const LOW_BRIDGE_PBF_PATH = path.join(import.meta.dirname, 'lowBridge.osm.pbf');

/** 120 West Magnolia Avenue. */
export const WEST_OF_BRIDGE = { lat: 32.3302, lon: -96.648 };
/** Peña Motors. */
export const EAST_OF_BRIDGE = { lat: 32.3302, lon: -96.612 };
