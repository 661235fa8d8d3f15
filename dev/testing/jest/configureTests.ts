import http from 'node:http';

import failOnConsole from 'jest-fail-on-console';

failOnConsole();

// An idle keep-alive socket would outlive the test file that opened it.
http.globalAgent = new http.Agent({ keepAlive: false });
