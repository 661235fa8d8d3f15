import {
  listBothSideAreas,
  mirrorPaths,
  mirrorZones,
  type Outline,
  type OutlinePath,
} from './outline';
import { buildWheelPaths } from './wheel';

const TOP_VIEW: OutlinePath[] = [
  {
    role: 'body',
    data: 'M30,150 C30,128 33,112 44,104 C54,97 70,96 90,96 L270,96 C296,96 314,99 322,106 C329,114 330,132 330,150 C330,168 329,186 322,194 C314,201 296,204 270,204 L90,204 C70,204 54,203 44,196 C33,188 30,172 30,150 Z',
  },
  // Windshield, sunroof and rear window
  { role: 'glass', data: 'M122,106 C107,126 107,174 122,194 L158,185 C152,166 152,134 158,115 Z' },
  {
    role: 'seam',
    data: 'M172,128 L192,128 Q196,128 196,132 L196,168 Q196,172 192,172 L172,172 Q168,172 168,168 L168,132 Q168,128 172,128 Z',
  },
  { role: 'glass', data: 'M244,117 C248,136 248,164 244,183 L278,188 C290,172 290,128 278,112 Z' },
];

const TOP_VIEW_LEFT_HALF: OutlinePath[] = [
  // Side windows and mirror
  {
    role: 'glass',
    data: 'M130,197 L161,189 L191,188 L189,198 Z M196,188 L240,188 L266,194 Q230,198 194,198 Z',
  },
  { role: 'body', data: 'M127,200 L132,213 Q137,215 139,212 L135,200 Z' },
  // Hood, roof and trunk
  {
    role: 'seam',
    data: 'M42,150 C42,166 45,178 52,186 C70,192 100,194 122,194 M48,165 C66,172 90,176 108,177',
  },
  { role: 'seam', data: 'M158,185 Q200,182 244,183 M278,188 L314,184 C319,174 320,162 320,150' },
  // Headlight and tail light
  { role: 'trim', data: 'M37,176 C40,186 43,191 48,194 L64,198 C60,192 52,188 46,178 Z' },
  { role: 'trim', data: 'M325,174 C324,184 322,190 318,193 L303,198 C310,192 316,186 320,175 Z' },
];

const LEFT_VIEW: OutlinePath[] = [
  {
    role: 'body',
    data: 'M38,283 C32,282 30,276 30,269 L31,261 C32,254 38,251 50,248 C70,243 95,240 114,239 C130,227 146,218 164,215 C186,212 216,212 236,216 C254,220 272,230 288,236 L318,239 C324,239 326,242 326,246 L327,257 C331,260 331,266 330,272 C329,278 324,280 316,281 L290,283 C293,263 282,251 266,251 C250,251 239,263 242,284 L112,284 C115,263 104,251 88,251 C72,251 61,263 64,284 Z',
  },
  ...buildWheelPaths([88, 275], 20),
  ...buildWheelPaths([266, 275], 20),
  // Windows and mirror
  {
    role: 'glass',
    data: 'M124,241 C138,230 150,222 166,220 Q178,218 191,218 L189,240 Z M196,218 C210,218 224,219 235,221 C246,224 257,230 266,236 Q260,239 252,239 L194,240 Z',
  },
  { role: 'body', data: 'M128,242 C127,236 131,233 139,234 L140,240 Q135,243 128,242 Z' },
  // Doors, their handles and the bumpers
  {
    role: 'seam',
    data: 'M123,241 C119,252 119,266 121,277 L232,277 C234,262 241,251 250,246 L252,239 M191,240 L189,277 M241,223 L244,239',
  },
  {
    role: 'trim',
    data: 'M172,247 L183,247 L183,250 L172,250 Z M226,246 L237,246 L237,249 L226,249 Z',
  },
  {
    role: 'seam',
    data: 'M60,255 L68,263 M31,270 L48,270 L52,277 L33,277 M286,262 L296,257 L327,257',
  },
  // Headlight and tail light
  { role: 'trim', data: 'M33,259 C38,254 50,251 63,250 C60,257 48,260 33,261 Z' },
  { role: 'trim', data: 'M326,244 L302,245 C306,251 316,252 326,252 Z' },
];

export const CAR_OUTLINE: Outline = {
  paths: [...TOP_VIEW, ...mirrorPaths([...TOP_VIEW_LEFT_HALF, ...LEFT_VIEW])],
  zones: [
    { id: 'front_bumper', areas: [[26, 124, 46, 176], ...listBothSideAreas([28, 262, 66, 285])] },
    { id: 'hood', areas: [[46, 109, 113, 191]] },
    { id: 'windshield', areas: [[113, 109, 155, 191]] },
    { id: 'roof', areas: [[155, 115, 246, 185]] },
    { id: 'rear_window', areas: [[246, 113, 286, 187]] },
    { id: 'trunk', areas: [[286, 113, 318, 187]] },
    {
      id: 'rear_bumper',
      areas: [[318, 126, 334, 174], ...listBothSideAreas([289, 257, 332, 284])],
    },
    ...mirrorZones([
      {
        part: 'headlight',
        areas: [
          [30, 248, 62, 262],
          [32, 176, 52, 200],
        ],
      },
      {
        part: 'front_fender',
        areas: [
          [62, 238, 121, 256],
          [109, 256, 121, 284],
          [52, 191, 123, 204],
        ],
      },
      { part: 'front_wheel', areas: [[67, 256, 109, 296]] },
      {
        part: 'mirror',
        areas: [
          [123, 199, 144, 217],
          [126, 232, 142, 243],
        ],
      },
      {
        part: 'windows',
        areas: [
          [130, 217, 258, 240],
          [144, 185, 250, 199],
        ],
      },
      {
        part: 'front_door',
        areas: [
          [121, 240, 190, 276],
          [144, 199, 190, 204],
        ],
      },
      {
        part: 'rear_door',
        areas: [
          [190, 240, 244, 276],
          [190, 199, 250, 204],
        ],
      },
      { part: 'rocker_panel', areas: [[121, 276, 244, 286]] },
      { part: 'rear_wheel', areas: [[244, 256, 288, 296]] },
      {
        part: 'quarter_panel',
        areas: [
          [250, 232, 302, 256],
          [250, 187, 306, 204],
        ],
      },
      {
        part: 'tail_light',
        areas: [
          [302, 240, 328, 257],
          [310, 176, 330, 200],
        ],
      },
    ]),
    { id: 'interior', areas: [] },
    { id: 'underside', areas: [] },
  ],
};
