import {
  listBothSideAreas,
  mirrorPaths,
  mirrorZones,
  type Outline,
  type OutlinePath,
} from './outline';

const TOP_VIEW: OutlinePath[] = [
  {
    role: 'body',
    data: 'M20,150 C52,114 112,98 176,98 C222,98 268,100 298,104 Q304,105 304,111 L304,189 Q304,195 298,196 C268,200 222,202 176,202 C112,202 52,186 20,150 Z',
  },
  // Cockpit, stern bench and foredeck hatch
  {
    role: 'trim',
    data: 'M172,111 L282,114 Q286,114 286,118 L286,182 Q286,186 282,186 L172,189 C146,176 146,124 172,111 Z',
  },
  {
    role: 'body',
    data: 'M262,119 L281,119 L281,181 L262,181 Q257,181 257,176 L257,124 Q257,119 262,119 Z',
  },
  {
    role: 'glass',
    data: 'M84,140 L104,138 Q107,138 107,141 L107,159 Q107,162 104,162 L84,160 Q81,160 81,157 L81,143 Q81,140 84,140 Z',
  },
  // Windshield and steering wheel
  {
    role: 'glass',
    data: 'M192,107 L158,108 C120,122 120,178 158,192 L192,193 L170,184 C146,172 146,128 170,116 Z',
  },
  { role: 'tyre', data: 'M178,123 Q174,131 178,139 Q182,131 178,123 Z' },
  // Outboard engine
  { role: 'tyre', data: 'M296,143 L310,143 L310,157 L296,157 Z' },
  {
    role: 'body',
    data: 'M313,136 C328,135 341,139 341,150 C341,161 328,165 313,164 Q307,163 307,157 L307,143 Q307,137 313,136 Z',
  },
];

const TOP_VIEW_LEFT_HALF: OutlinePath[] = [
  // Gunwale, windshield frame, bench and engine cover
  {
    role: 'seam',
    data: 'M31,150 C62,182 116,196 176,196 C222,196 264,194 296,190 L296,150 M132,165 L154,162 M257,160 L274,160 M274,150 L274,181 M314,156 L332,154',
  },
  // Seat and cleats
  {
    role: 'body',
    data: 'M194,159 L212,159 Q217,159 217,164 L217,175 Q217,180 212,180 L194,180 Q189,180 189,175 L189,164 Q189,159 194,159 Z',
  },
  { role: 'seam', data: 'M210,159 L210,180 M44,150 L60,157 L60,150' },
];

const LEFT_VIEW: OutlinePath[] = [
  // Bow rail, windshield, seat and deck
  {
    role: 'seam',
    data: 'M26,238 L22,225 Q70,220 112,224 L122,232 M54,222.6 L56,236 M86,222.4 L88,234',
  },
  { role: 'glass', data: 'M130,232 L154,213 L178,215 L200,237 Z' },
  { role: 'seam', data: 'M165,214 L157,233' },
  {
    role: 'trim',
    data: 'M207,240 L210,226 Q214,223 218,226 L217,240 Z M270,244 L273,233 Q278,230 282,233 L282,245 Z',
  },
  { role: 'body', data: 'M30,239 C64,231 104,229 140,231 C190,234 250,239 288,242 L302,250 Z' },
  // Hull, its stripe and the chine
  {
    role: 'body',
    data: 'M20,238 C110,238 220,244 304,249 L301,284 L128,287 C78,287 44,268 20,238 Z',
  },
  { role: 'glass', data: 'M27,246 C110,246 220,251 303.4,256 L303,262 C220,258 110,253 33,252 Z' },
  { role: 'seam', data: 'M48,265 C90,274 200,276 302,276' },
  // Outboard engine and propeller
  {
    role: 'tyre',
    data: 'M303,253 L314,253 L314,261 L303,261 Z M332,284 Q330,275 335,275 Q338,279 334,284 Q338,289 335,293 Q330,293 332,284 Z',
  },
  {
    role: 'trim',
    data: 'M313,250 L330,250 L326,272 L332,273 L325,275 L325,281 L332,284 L325,287 L324,296 L317,287 Q309,284 316,281 Z',
  },
  {
    role: 'body',
    data: 'M308,236 Q309,228 318,228 L332,229 Q341,231 341,240 Q340,250 332,251 L312,251 Q307,250 308,236 Z',
  },
  { role: 'seam', data: 'M308,244 L340,242' },
];

export const BOAT_OUTLINE: Outline = {
  paths: [...TOP_VIEW, ...mirrorPaths([...TOP_VIEW_LEFT_HALF, ...LEFT_VIEW])],
  zones: [
    {
      id: 'foredeck',
      areas: [
        [24, 130, 128, 170],
        [84, 118, 128, 182],
      ],
    },
    { id: 'windshield', areas: [[128, 112, 160, 188], ...listBothSideAreas([136, 213, 194, 232])] },
    { id: 'cockpit', areas: [[160, 112, 286, 188]] },
    { id: 'transom', areas: [[286, 108, 306, 192]] },
    { id: 'engine', areas: [[306, 134, 342, 166], ...listBothSideAreas([306, 228, 342, 272])] },
    { id: 'propeller', areas: listBothSideAreas([312, 272, 342, 296]) },
    { id: 'keel', areas: listBothSideAreas([84, 278, 302, 290]) },
    ...mirrorZones([
      { part: 'bow', areas: [[30, 242, 116, 278]] },
      { part: 'hull', areas: [[116, 244, 226, 278]] },
      { part: 'stern', areas: [[226, 248, 304, 278]] },
      {
        part: 'gunwale',
        areas: [
          [110, 188, 300, 203],
          [54, 170, 84, 186],
          [84, 182, 128, 196],
          [22, 226, 304, 248],
        ],
      },
    ]),
    { id: 'interior', areas: [] },
  ],
};
