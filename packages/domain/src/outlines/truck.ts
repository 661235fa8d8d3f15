import {
  listBothSideAreas,
  mirrorPaths,
  mirrorZones,
  type Outline,
  type OutlinePath,
} from './outline';
import { buildWheelPaths } from './wheel';

const TOP_VIEW: OutlinePath[] = [
  // Bumpers
  {
    role: 'trim',
    data: 'M44,102 C30,102 24,108 23,120 Q20,150 23,180 C24,192 30,198 44,198 Z M326,103 L335,103 Q339,104 339,110 L339,190 Q339,196 335,197 L326,197 Z',
  },
  {
    role: 'body',
    data: 'M29,150 C29,134 30,120 32,112 C34,103 42,99 56,99 L325,99 Q331,99 331,105 L331,195 Q331,201 325,201 L56,201 C42,201 34,197 32,188 C30,180 29,166 29,150 Z',
  },
  // Windshield and rear window
  { role: 'glass', data: 'M108,107 C97,128 97,172 108,193 L137,185 C132,166 132,134 137,115 Z' },
  { role: 'glass', data: 'M213,116 Q215,150 213,184 L223,188 Q226,150 223,112 Z' },
  // Bed and tailgate
  { role: 'trim', data: 'M235,108 L321,108 L321,192 L235,192 Z' },
  { role: 'seam', data: 'M229,99 L229,201 M241,150 L315,150 M326,142 L326,158' },
];

const TOP_VIEW_LEFT_HALF: OutlinePath[] = [
  // Side windows and mirror
  {
    role: 'glass',
    data: 'M116,195 L139,189 L170,189 L170,196 Z M175,189 L210,189 L216,195 L175,196 Z',
  },
  { role: 'body', data: 'M112,198 L114,212 Q119,214 122,211 L120,198 Z' },
  // Hood and roof
  {
    role: 'seam',
    data: 'M38,150 C38,164 39,176 43,186 Q70,192 108,193 M44,168 L96,173 M137,185 L213,184 M148,160 L204,160 M148,173 L204,173',
  },
  // Wheel well and ribs of the bed
  { role: 'seam', data: 'M241,160 L315,160 M241,170 L315,170 M321,192 L331,192' },
  { role: 'body', data: 'M252,192 L254,182 Q255,179 259,179 L285,179 Q289,179 290,182 L292,192 Z' },
  // Headlight
  { role: 'trim', data: 'M33,177 C34,190 38,195 52,197 L51,192 C42,190 39,186 38,177 Z' },
];

const LEFT_VIEW: OutlinePath[] = [
  {
    role: 'body',
    data: 'M28,275 L27,248 C27,241 31,238 40,237 L102,233 L127,213 Q132,209 142,209 L215,209 Q222,209 224,216 L228,234 L331,234 L331,272 L298,276 C298,258 289,250 272,250 C255,250 246,258 246,279 L98,279 C98,258 89,250 72,250 C55,250 46,258 46,277 Z',
  },
  ...buildWheelPaths([72, 275], 21),
  ...buildWheelPaths([272, 275], 21),
  // Windows and mirror
  {
    role: 'glass',
    data: 'M110,236 L131,218 Q135,214 143,214 L170,214 L170,235 Z M175,214 L210,214 Q214,214 215,219 L217,235 L175,235 Z',
  },
  { role: 'body', data: 'M114,240 L114,232 Q116,228 124,229 L124,240 Z' },
  // Doors, their handles and the bed
  {
    role: 'seam',
    data: 'M107,236 Q103,252 106,273 L214,273 Q221,273 221,266 L221,235 M172,235 L172,273 M228,234 L228,279 M228,239 L331,239',
  },
  {
    role: 'trim',
    data: 'M154,242 L166,242 L166,245 L154,245 Z M203,242 L215,242 L215,245 L203,245 Z',
  },
  // Bumpers, running board and lights
  {
    role: 'trim',
    data: 'M24,262 L48,262 Q45,269 45,279 L28,278 Q22,276 22,266 Z M314,265 L338,265 L338,272 Q337,276 332,276 L312,276 Z M108,279 L226,279 L223,284 L111,284 Z',
  },
  { role: 'trim', data: 'M28,243 L46,242 L44,252 L27,254 Z M331,241 L322,241 L323,258 L331,258 Z' },
];

export const TRUCK_OUTLINE: Outline = {
  paths: [...TOP_VIEW, ...mirrorPaths([...TOP_VIEW_LEFT_HALF, ...LEFT_VIEW])],
  zones: [
    { id: 'front_bumper', areas: [[18, 124, 38, 176], ...listBothSideAreas([20, 258, 49, 280])] },
    { id: 'hood', areas: [[38, 110, 101, 190]] },
    { id: 'windshield', areas: [[101, 110, 135, 190]] },
    { id: 'roof', areas: [[135, 114, 210, 186]] },
    { id: 'rear_window', areas: [[210, 112, 230, 188]] },
    { id: 'bed', areas: [[230, 110, 318, 190]] },
    { id: 'tailgate', areas: [[318, 108, 332, 192]] },
    {
      id: 'rear_bumper',
      areas: [[332, 103, 340, 197], ...listBothSideAreas([310, 262, 340, 278])],
    },
    ...mirrorZones([
      {
        part: 'headlight',
        areas: [
          [26, 238, 48, 258],
          [28, 176, 46, 200],
        ],
      },
      {
        part: 'front_fender',
        areas: [
          [48, 233, 105, 254],
          [94, 254, 105, 279],
          [46, 190, 108, 201],
        ],
      },
      { part: 'front_wheel', areas: [[50, 254, 94, 296]] },
      {
        part: 'mirror',
        areas: [
          [108, 197, 127, 215],
          [111, 227, 127, 242],
        ],
      },
      {
        part: 'windows',
        areas: [
          [120, 213, 222, 236],
          [127, 186, 222, 201],
        ],
      },
      { part: 'front_door', areas: [[105, 236, 172, 273]] },
      { part: 'rear_door', areas: [[172, 236, 228, 273]] },
      { part: 'rocker_panel', areas: [[105, 273, 228, 286]] },
      { part: 'rear_wheel', areas: [[250, 254, 294, 296]] },
      {
        part: 'bed_side',
        areas: [
          [228, 233, 318, 254],
          [228, 254, 318, 279],
          [229, 190, 331, 201],
        ],
      },
      { part: 'tail_light', areas: [[318, 236, 333, 262]] },
    ]),
    { id: 'interior', areas: [] },
    { id: 'underside', areas: [] },
  ],
};
