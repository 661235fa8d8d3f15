import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import type { Highway } from './parseHighways';

/** Average truck speeds over the straight segments, which are shorter than the roads. */
const SPEEDS_KM_PER_H = { motorway: 95, trunk: 80 };

/** Formats the network as OPL, OpenStreetMap's text format: a way per pair of adjacent towns. */
export function formatNetwork(highways: Highway[]): string {
  const towns = uniqBy(
    highways.flatMap((highway) => highway.waypoints),
    'label',
  );
  const nodeIds = new Map(towns.map((town, index) => [town.label, `n${index + 1}`]));

  // Where highways share a segment, the motorway sorts first and is kept.
  const segments = sortBy(highways, 'roadClass').flatMap(({ roadClass, waypoints }) => {
    const ids = waypoints.map((waypoint) => nodeIds.get(waypoint.label));
    return ids
      .slice(1)
      .map((id, index) => ({ roadClass, nodeList: [ids[index], id].sort().join() }));
  });

  const nodeLines = towns.map((town, index) => `n${index + 1} x${town.lon} y${town.lat}\n`);
  const wayLines = uniqBy(segments, 'nodeList').map(({ roadClass, nodeList }, index) => {
    const tags = `highway=${roadClass},oneway=no,maxspeed=${SPEEDS_KM_PER_H[roadClass]}`;
    return `w${index + 1} T${tags} N${nodeList}\n`;
  });

  return [...nodeLines, ...wayLines].join('');
}
