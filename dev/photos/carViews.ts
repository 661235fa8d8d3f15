import range from 'lodash/range.js';

import { LOT } from './lot';

const MIRROR = 'transform="matrix(-1 0 0 1 800 0)"';

function drawPaintedPanel(outline: string, paint: string): string {
  return `<path d="${outline}" fill="${paint}"/><path d="${outline}" fill="url(#gloss)"/>`;
}

function drawSymmetrically(leftHalf: string): string {
  return `${leftHalf}<g ${MIRROR}>${leftHalf}</g>`;
}

function drawWheel(x: number): string {
  const spokes = range(0, 360, 36).map(
    (angle) => `<path d="M-3 0-2-35h4L3 0" transform="rotate(${angle})" fill="#CDD2D6"/>`,
  );

  return `<g transform="translate(${x} 424)">
    <path d="M-60 16a62 62 0 1 1 120 0z" fill="#0C0E10"/><circle r="53" fill="#1D2023"/>
    <circle r="36" fill="#2E3338" stroke="#CDD2D6" stroke-width="4"/>${spokes.join('')}
    <circle r="8" fill="#9AA1A7"/>
  </g>`;
}

function drawProfile(paint: string): string {
  return `<ellipse cx="400" cy="470" rx="350" ry="22" opacity=".7" filter="url(#shadow)"/>
    ${drawPaintedPanel('M62 438c-14-20-16-52-6-72 22-28 110-40 176-45 44-30 86-60 126-68 56-9 134-8 180 4 40 12 76 36 112 52l80 8c14 20 20 70 14 96l-20 21-90 8z', paint)}
    <path d="M262 326c34-28 70-52 104-59 50-7 116-6 160 3 30 9 58 26 78 44z" fill="url(#glass)" stroke="#D5DADD" stroke-width="3"/>
    <path d="m424 263-8 58m116-48 12 43" stroke="#0C0E10" stroke-width="10"/>
    <path d="M258 330c-8 30-6 66 0 96h270c6-44 30-70 52-80l6-28M416 324l-4 102" fill="none" stroke="#000" stroke-opacity=".4" stroke-width="1.5"/>
    <path d="m190 350 490-16" stroke="#FFF" stroke-opacity=".35" stroke-width="2"/>
    <path d="M372 350h26m128-5h26" stroke="#D5DADD" stroke-width="7" stroke-linecap="round"/>
    ${drawPaintedPanel('M276 330c-2-16 8-22 30-20v18z', paint)}
    <path d="M57 368c14-12 40-18 68-19-10 16-38 26-70 29z" fill="#EAF2F7" stroke="#333"/>
    <path d="m672 332 64 0 6 24c-30 0-54-8-70-24z" fill="#A3141B"/>
    <path d="M54 404h40l8 20H58z" fill="#15181B"/>${drawWheel(182)}${drawWheel(604)}`;
}

function drawEnd(paint: string, details: string): string {
  return `${LOT}<ellipse cx="400" cy="506" rx="240" ry="26" opacity=".75" filter="url(#shadow)"/>
    ${drawSymmetrically(`<rect x="204" y="420" width="62" height="92" rx="14" fill="#16181B"/>${drawPaintedPanel('M232 288c-6-26-26-28-54-22-6 20 4 26 54 28z', paint)}`)}
    ${drawPaintedPanel('M214 476c-18-10-20-70-16-118 2-30 16-50 34-68 14-38 32-78 54-98 50-14 178-14 228 0 22 20 40 60 54 98 18 18 32 38 34 68 4 48 2 108-16 118z', paint)}
    <path d="M250 284c10-30 26-62 44-80 50-9 162-9 212 0 18 18 34 50 44 80-80-8-220-8-300 0z" fill="url(#glass)"/>
    ${details}
    <rect x="358" y="408" width="84" height="38" rx="4" fill="#F4F4EF" stroke="#333"/>
    <text x="400" y="434" font-size="15" font-weight="700" fill="#1B2A4A">TDN 482</text>`;
}

export const CAR_VIEWS = {
  left: (paint: string) => LOT + drawProfile(paint),
  right: (paint: string) => `${LOT}<g ${MIRROR}>${drawProfile(paint)}</g>`,

  front: (paint: string) =>
    drawEnd(
      paint,
      `<path d="M312 350h176l-16 46H328zM300 428h200l14 38H286z" fill="#121416"/>
      <path d="M318 360h164m-160 12h156m-152 12h148" stroke="#8D949A" stroke-width="2.5"/>
      <circle cx="400" cy="372" r="13" fill="#22262A" stroke="#D5DADD" stroke-width="4"/>
      ${drawSymmetrically(`<path d="M210 338c34 0 70 6 94 14l8 26c-40 2-76-2-100-12z" fill="#DDE8EF" stroke="#2A2E32" stroke-width="3"/>
        <circle cx="240" cy="356" r="10" fill="#FFF" stroke="#6F7B84" stroke-width="4"/>
        <path d="m220 424 48 6-6 28-36-4z" fill="#121416"/>
        <path d="m276 290 40 54" stroke="#000" stroke-opacity=".2" stroke-width="2"/>`)}`,
    ),

  rear: (paint: string) =>
    drawEnd(
      paint,
      `<path d="m262 296 22 100h232l22-100M202 402h396" fill="none" stroke="#000" stroke-opacity=".35" stroke-width="2"/>
      <path d="M326 346h148" stroke="#D5DADD" stroke-width="6"/><path d="M236 456h328l10 20H226z" fill="#121416"/>
      ${drawSymmetrically(`<path d="m208 328 112 8 6 26-118 4z" fill="#A3141B" stroke="#4A0A0E" stroke-width="2"/>
        <path d="M268 354h50" stroke="#F3E6E6" stroke-width="7"/>
        <ellipse cx="272" cy="468" rx="17" ry="7" stroke="#B9BFC4" stroke-width="3"/>`)}`,
    ),

  roof: (paint: string) => `<rect x="-800" y="-900" width="2400" height="2400" fill="#66696C"/>
    <path d="M-800 80h2400M-800 520h2400" stroke="#E8E4D2" stroke-width="10" opacity=".6"/>
    <rect x="70" y="178" width="680" height="280" rx="90" opacity=".6" filter="url(#shadow)"/>
    <path d="m282 170 14-26m-14 286 14 26" stroke="${paint}" stroke-width="18" stroke-linecap="round"/>
    ${drawPaintedPanel('M160 164h490c70 4 92 40 92 136s-22 132-92 136H160c-76-4-102-60-102-136s26-132 102-136z', paint)}
    <path d="m256 186 92 22c-12 56-12 128 0 184l-92 22c-40-64-40-164 0-228zm300 26 78-14c24 60 24 144 0 204l-78-14c8-54 8-122 0-176zM290 178h310l-50 20H362zm0 244h310l-50-20H362z" fill="url(#glass)"/>
    <rect x="376" y="238" width="70" height="124" rx="10" fill="url(#glass)"/>
    <path d="m86 240 140-26M86 360l140 26" stroke="#000" stroke-opacity=".2" stroke-width="2"/>`,
};
