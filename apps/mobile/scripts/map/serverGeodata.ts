/* eslint-disable no-restricted-imports -- The map must show the highways that the server routes on and the towns that it finds. This runs at build time only. */
export { loadHighways } from '../../../server/geodata/loadHighways';
export { readGazetteerFile } from '../../../server/src/geo/gazetteer/gazetteerFile';
