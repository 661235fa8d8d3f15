// Every outline shows the vehicle from above with its front at the left, so its left side is at the
// bottom. Side views are unfolded from the top view, as on a paper inspection sheet.
import type { Palette } from '../design/palette';
import type { ZoneId } from './zoneNames';

/** The size of every outline's SVG view box. */
export const OUTLINE_WIDTH = 360;
export const OUTLINE_HEIGHT = 300;

export interface OutlinePath {
  role: 'body' | 'glass' | 'trim' | 'tyre' | 'seam';
  /** SVG path data with absolute commands. A comma separates x from y, and nothing else. */
  data: string;
}

export type Rectangle = [left: number, top: number, right: number, bottom: number];

interface Zone {
  id: ZoneId;
  /** Where the drawing shows the zone, the main view first. Empty for a zone that no view shows. */
  areas: Rectangle[];
}

export interface Outline {
  /** In painting order. */
  paths: OutlinePath[];
  zones: Zone[];
}

type SidedPart<Id = ZoneId> = Id extends `left_${infer Part}` ? Part : never;

/** Returns the paths of the left side, followed by their mirror images on the right side. */
export function mirrorPaths(leftPaths: OutlinePath[]): OutlinePath[] {
  const rightPaths = leftPaths.map(({ role, data }) => ({
    role,
    data: data.replace(/,([\d.]+)/g, (_, y: string) => `,${OUTLINE_HEIGHT - Number(y)}`),
  }));

  return [...leftPaths, ...rightPaths];
}

/** Returns the zones of the left side, followed by their mirror images on the right side. */
export function mirrorZones(leftParts: { part: SidedPart; areas: Rectangle[] }[]): Zone[] {
  const leftZones = leftParts.map(({ part, areas }): Zone => ({ id: `left_${part}`, areas }));
  const rightZones = leftParts.map(({ part, areas }): Zone => ({
    id: `right_${part}`,
    areas: areas.map(mirrorArea),
  }));

  return [...leftZones, ...rightZones];
}

/** Returns an area of the left side view and the same area of the right side view. */
export function listBothSideAreas(leftArea: Rectangle): Rectangle[] {
  return [leftArea, mirrorArea(leftArea)];
}

function mirrorArea([left, top, right, bottom]: Rectangle): Rectangle {
  return [left, OUTLINE_HEIGHT - bottom, right, OUTLINE_HEIGHT - top];
}

/** Returns the SVG presentation attributes of a path. Line joins and caps are round. */
export function getOutlinePathStyle(role: OutlinePath['role'], palette: Palette) {
  const fills = {
    body: palette.background,
    glass: palette.primaryContainer,
    trim: palette.border,
    tyre: palette.textSecondary,
    seam: 'none',
  };

  return {
    fill: fills[role],
    stroke: palette.textSecondary,
    strokeWidth: role === 'body' ? 1.4 : 0.8,
  };
}
