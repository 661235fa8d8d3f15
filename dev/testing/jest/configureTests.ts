import http from 'node:http';

import { afterEach, beforeAll, beforeEach } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

import { runTeardowns } from './teardown';
import { setWindowWidth } from './window';

// The timeout allows for a loaded machine. A passing wait ends as soon as its condition holds.
configure({ asyncUtilTimeout: Number(process.env.WAIT_TIMEOUT_MS ?? 30_000) });

// SQLite, HTTP and the socket update the app at times that no act() can enclose. So React schedules
// its own renders, as on a phone, and a test waits for their result.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React Native's mock window is as wide as a tablet.
beforeEach(() => setWindowWidth(390));

afterEach(runTeardowns);

failOnConsole();

// An idle keep-alive socket would outlive the test file that opened it.
http.globalAgent = new http.Agent({ keepAlive: false });
