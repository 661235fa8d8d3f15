import { buildEllipsePath } from '../geometry/paths';
import { mirrorPaths, mirrorZones, type Outline, type OutlinePath } from './outline';

const LEFT_SURFACES: OutlinePath[] = [
  // Wing, its tip, flap, aileron and fuel cap
  {
    role: 'body',
    data: 'M104,168 L114,190 L122,282 C123,291 128,295 136,295 L152,295 Q157,294 158,286 L174,168 Z',
  },
  {
    role: 'trim',
    data: 'M160,176 L172.9,176 L165.9,228 L154,228 Z M154,228 L165.9,228 L159,279 L149,279 Z',
  },
  { role: 'seam', data: 'M122,279 L159,279 M121,174 L129,279' },
  { role: 'seam', data: buildEllipsePath([136, 206], 3) },
  // Stabiliser and elevator
  {
    role: 'body',
    data: 'M276,154 L288,202 Q290,208 296,208 L306,208 Q310,207 311,201 L316,160 L304,152 Z',
  },
  { role: 'trim', data: 'M302,160 L316,160 L311,201 L301,201 Z' },
  // Propeller blade
  { role: 'tyre', data: 'M44,154 C39,168 40,186 44,196 C48,186 48,168 46,154 Z' },
];

const FUSELAGE: OutlinePath[] = [
  { role: 'trim', data: 'M50,142 Q38,143 30,150 Q38,157 50,158 Z' },
  {
    role: 'body',
    data: 'M50,140 Q51,134 60,132 C84,127 110,125 134,125 C180,125 226,139 308,146 Q313,150 308,154 C226,161 180,175 134,175 C110,175 84,173 60,168 Q51,166 50,160 Z',
  },
  // Windshield, cowling and fin
  { role: 'glass', data: 'M102,131 C89,138 89,162 102,169 L120,164 Q115,150 120,136 Z' },
  { role: 'seam', data: 'M86,128 Q82,150 86,172 M204,134 Q207,150 204,166' },
  { role: 'body', data: 'M236,150 C262,147 290,145 330,150 C290,155 262,153 236,150 Z' },
];

const FUSELAGE_LEFT_HALF: OutlinePath[] = [
  {
    role: 'glass',
    data: 'M110,170 L123,166 L146,165 L146,172 Q126,172 110,170 Z M150,165 L178,162 L186,165 Q168,170 150,171 Z',
  },
  { role: 'seam', data: 'M56,158 L80,161' },
];

export const AIRCRAFT_OUTLINE: Outline = {
  paths: [...mirrorPaths(LEFT_SURFACES), ...FUSELAGE, ...mirrorPaths(FUSELAGE_LEFT_HALF)],
  zones: [
    { id: 'propeller', areas: [[30, 104, 52, 196]] },
    { id: 'cowling', areas: [[52, 128, 89, 172]] },
    { id: 'windshield', areas: [[89, 130, 119, 170]] },
    { id: 'roof', areas: [[119, 138, 190, 162]] },
    { id: 'fin', areas: [[250, 144, 330, 156]] },
    ...mirrorZones([
      { part: 'windows', areas: [[119, 162, 188, 174]] },
      { part: 'wing', areas: [[112, 174, 156, 278]] },
      { part: 'wing_tip', areas: [[121, 278, 160, 296]] },
      { part: 'flap', areas: [[155, 175, 174, 228]] },
      { part: 'aileron', areas: [[149, 228, 167, 278]] },
      { part: 'fuselage', areas: [[188, 150, 276, 168]] },
      { part: 'stabiliser', areas: [[278, 156, 316, 208]] },
    ]),
    { id: 'landing_gear', areas: [] },
    { id: 'interior', areas: [] },
    { id: 'underside', areas: [] },
  ],
};
