import fs from 'node:fs';

import difference from 'lodash/difference.js';
import kebabCase from 'lodash/kebabCase.js';
import uniq from 'lodash/uniq.js';
import { expect, test } from 'vitest';

import { loadScenes } from '../loadScenes';
import { INAPPLICABLE_COMMON_STATES } from './common';
import { INAPPLICABLE_DISPATCH_STATES } from './dispatch';
import { INAPPLICABLE_DRIVER_STATES } from './driver';
import { SCREEN_STATES } from './screenStates';

const NAVIGATION_DIRECTORY = new URL('../../../apps/mobile/src/navigation/', import.meta.url);
const ROUTE_NAME_PATTERN = /(?<=\.Screen\s+name=")\w+/g;

const INAPPLICABLE_STATES = {
  ...INAPPLICABLE_COMMON_STATES,
  ...INAPPLICABLE_DISPATCH_STATES,
  ...INAPPLICABLE_DRIVER_STATES,
};

const sceneNames = (await loadScenes()).map(({ name }) => name);

/** Reads the navigators as text, because Node cannot load React Native. `Tabs` is not a screen. */
function listRouteNames() {
  return fs
    .readdirSync(NAVIGATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.tsx'))
    .map((fileName) => fs.readFileSync(new URL(fileName, NAVIGATION_DIRECTORY), 'utf8'))
    .flatMap((source) => source.match(ROUTE_NAME_PATTERN) ?? [])
    .filter((routeName) => routeName !== 'Tabs');
}

function hasSceneOrVariant(expectedName: string) {
  return sceneNames.some((name) => name === expectedName || name.startsWith(`${expectedName}-`));
}

test('the tables list every route of the navigators', () => {
  expect(new Set(Object.keys(INAPPLICABLE_STATES))).toEqual(new Set(listRouteNames()));
});

test('no two scenes share a name', () => {
  expect(sceneNames).toEqual(uniq(sceneNames));
});

test.each(Object.keys(INAPPLICABLE_STATES))('%s has a scene of its main state', (routeName) => {
  expect(sceneNames).toContain(kebabCase(routeName));
});

test.each(Object.entries(INAPPLICABLE_STATES))(
  '%s has a scene of each state that can occur there',
  (routeName, inapplicableStates) => {
    const coveredStates = SCREEN_STATES.filter((state) =>
      hasSceneOrVariant(`${kebabCase(routeName)}-${state}`),
    );

    expect(coveredStates).toEqual(difference(SCREEN_STATES, inapplicableStates));
  },
);
