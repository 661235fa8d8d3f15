import memoize from 'lodash/memoize.js';
import sharp from 'sharp';

export const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 720 360">
  <rect width="720" height="360" fill="white"/>
  <path fill="none" stroke="black" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"
    d="M90 260C130 150 190 70 212 104S170 270 196 262 250 170 274 182 262 258 300 240 340 180 356
    200 350 256 392 232C440 200 470 80 452 84S420 250 470 242 560 190 640 184"/>
</svg>`;

export const renderJpeg = memoize((svg: string) => sharp(Buffer.from(svg)).jpeg().toBuffer());
