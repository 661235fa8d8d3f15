import { mirrorPaths, mirrorZones, type Outline, type OutlinePath } from './outline';

const TOP_AND_ENDS: OutlinePath[] = [
  {
    role: 'body',
    data: 'M98,98 L262,98 Q270,98 270,106 L270,194 Q270,202 262,202 L98,202 Q90,202 90,194 L90,106 Q90,98 98,98 Z',
  },
  {
    role: 'body',
    data: 'M26,98 L74,98 Q82,98 82,106 L82,194 Q82,202 74,202 L26,202 Q18,202 18,194 L18,106 Q18,98 26,98 Z',
  },
  {
    role: 'body',
    data: 'M286,98 L334,98 Q342,98 342,106 L342,194 Q342,202 334,202 L286,202 Q278,202 278,194 L278,106 Q278,98 286,98 Z',
  },
  { role: 'seam', data: 'M28,98 L28,202 M332,98 L332,202' },
  // An arrow that points to the front
  { role: 'glass', data: 'M146,150 L172,130 L172,142 L214,142 L214,158 L172,158 L172,170 Z' },
];

const LEFT_VIEW: OutlinePath[] = [
  {
    role: 'tyre',
    data: 'M108,274 L134,274 L132,282 L110,282 Z M226,274 L252,274 L250,282 L228,282 Z',
  },
  {
    role: 'body',
    data: 'M98,210 L262,210 Q270,210 270,218 L270,266 Q270,274 262,274 L98,274 Q90,274 90,266 L90,218 Q90,210 98,210 Z',
  },
  { role: 'seam', data: 'M90,264 L270,264' },
];

export const OTHER_OUTLINE: Outline = {
  paths: [...TOP_AND_ENDS, ...mirrorPaths(LEFT_VIEW)],
  zones: [
    { id: 'front', areas: [[18, 98, 82, 202]] },
    { id: 'top', areas: [[90, 98, 270, 202]] },
    { id: 'rear', areas: [[278, 98, 342, 202]] },
    ...mirrorZones([{ part: 'side', areas: [[90, 210, 270, 274]] }]),
    { id: 'underside', areas: [] },
  ],
};
