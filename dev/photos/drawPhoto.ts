import { CAR_VIEWS } from './carViews';
import { CLOSE_UPS } from './closeUps';
import { DEFINITIONS } from './lot';

const SUBJECTS = { ...CAR_VIEWS, ...CLOSE_UPS };

export type PhotoSubject = keyof typeof SUBJECTS;

/** Draws a 4:3 stand-in for a photo, as an SVG document. `paint` is the car's CSS colour. */
export function drawPhoto(subject: PhotoSubject, paint = '#27568F'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" font-family="sans-serif" text-anchor="middle">
    ${DEFINITIONS}${SUBJECTS[subject](paint)}
  </svg>`;
}
