import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import kebabCase from 'lodash/kebabCase.js';

import { openDeniedCamera, saveWithFullStorage, saveWithStalledStorage } from './captureSteps';
import { defineDropoffScene } from './dropoffScene';

type FormRoute = Parameters<typeof defineDropoffScene>[1];
type FillForm = (phone: BrowserPhone) => Promise<void>;

/** The saving and error states of the form at `route`, which `fillForm` makes valid. */
export function defineSaveScenes(route: FormRoute, fillForm: FillForm) {
  return [
    defineDropoffScene(`${kebabCase(route)}-saving`, route, async (phone) => {
      await fillForm(phone);
      await saveWithStalledStorage(phone);
    }),
    defineDropoffScene(`${kebabCase(route)}-error`, route, async (phone) => {
      await fillForm(phone);
      await saveWithFullStorage(phone);
    }),
  ];
}

/** Adds the empty and denied states to `defineSaveScenes`, for a form that takes photos. */
export function definePhotoFormScenes(route: FormRoute, fillForm: FillForm) {
  return [
    defineDropoffScene(`${kebabCase(route)}-empty`, route),
    defineDropoffScene(`${kebabCase(route)}-denied`, route, openDeniedCamera),
    ...defineSaveScenes(route, fillForm),
  ];
}
