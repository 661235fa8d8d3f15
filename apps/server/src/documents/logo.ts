/** The strokes of the Tiedown mark, a wheel under a strap, in a view box of 100 by 100. */
export const LOGO_STROKES = [
  { data: 'M16,73 L27.5,42.5 a24,24 0 0 1 45,0 L84,73 Z', width: 5.5 },
  { data: 'M37.5,52 a12.5,12.5 0 1 0 25,0 a12.5,12.5 0 1 0 -25,0 Z', width: 6 },
  { data: 'M48.25,52 a1.75,1.75 0 1 0 3.5,0 a1.75,1.75 0 1 0 -3.5,0 Z', width: 3.5 },
];
