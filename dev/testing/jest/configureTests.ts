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

// React's development build captures a stack trace for every element, and Jest's limit is 100 frames.
// It cannot go much lower, because jest-expo finds a native module's mock in the stack trace.
Error.stackTraceLimit = 10;

// React Native's mock records each call, and React reads the time for every component.
performance.now = Date.now;

// An idle keep-alive socket would outlive the test file that opened it.
http.globalAgent = new http.Agent({ keepAlive: false });
