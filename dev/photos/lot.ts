import range from 'lodash/range.js';

export const DEFINITIONS = `<defs>
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-400" y2="280">
    <stop stop-color="#4F8FCF"/><stop offset="1" stop-color="#DCEAF2"/>
  </linearGradient>
  <linearGradient id="asphalt" gradientUnits="userSpaceOnUse" x2="0" y1="290" y2="900">
    <stop stop-color="#8C8F91"/><stop offset="1" stop-color="#45484B"/>
  </linearGradient>
  <linearGradient id="gloss" x2="0" y2="1">
    <stop stop-color="#FFF" stop-opacity=".5"/><stop offset=".46" stop-color="#FFF" stop-opacity=".2"/>
    <stop offset=".56" stop-opacity=".04"/><stop offset="1" stop-opacity=".5"/>
  </linearGradient>
  <linearGradient id="glass" x2=".35" y2="1">
    <stop stop-color="#7894A8"/><stop offset=".5" stop-color="#24323D"/><stop offset="1" stop-color="#11181E"/>
  </linearGradient>
  <filter id="distant"><feGaussianBlur stdDeviation="2.2"/></filter>
  <filter id="shadow" x="-.2" y="-1" width="1.4" height="3"><feGaussianBlur stdDeviation="9"/></filter>
</defs>`;

const trees = range(-400, 1200, 34).map(
  (x, index) =>
    `<circle cx="${x}" cy="${252 - ((index * 13) % 26)}" r="${30 + ((index * 7) % 16)}" fill="${index % 3 ? '#5B7A55' : '#486647'}"/>`,
);
const garageDoors = range(500, 900, 74).map(
  (x) => `<rect x="${x}" y="222" width="54" height="70" fill="#7E8A92"/>`,
);

/** A dealer's lot. It extends past the 800 × 600 frame, so that it fills a portrait viewfinder. */
export const LOT = `
  <rect x="-800" y="-900" width="2400" height="1200" fill="url(#sky)"/>
  <g fill="#FFF" opacity=".6" filter="url(#shadow)">
    <ellipse cx="170" cy="70" rx="110" ry="16"/><ellipse cx="610" cy="40" rx="140" ry="14"/>
  </g>
  <g filter="url(#distant)">
    <rect x="-800" y="256" width="2400" height="40" fill="#486647"/>${trees.join('')}
    <rect x="470" y="176" width="520" height="118" fill="#D9DCDA"/>
    <rect x="462" y="168" width="536" height="20" fill="#33556E"/>${garageDoors.join('')}
    <path d="M92 292V92m-26 0h52" stroke="#5E666B" stroke-width="5"/>
  </g>
  <rect x="-800" y="290" width="2400" height="1300" fill="url(#asphalt)"/>
  <path d="M130 350-520 900M670 350l650 550M-800 350h2400" stroke="#E8E4D2" stroke-width="5" opacity=".5"/>`;
