// Checks every cell of the tables in docs/authorization.md.
import { buildItem, buildMessageItem } from '@tiedown/dev/builders';
import { openTestSocket, startTestServer, waitForJobs } from '@tiedown/dev/testing/server';
import { outboxItemSchema, serverFrameSchema } from '@tiedown/domain';
import mapValues from 'lodash/mapValues.js';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { ITEM_SAMPLES } from './matrix/itemSamples';
import { ITEM_ROWS, ROUTE_ROWS, TOPIC_ROWS } from './matrix/matrixRows';
import { addPing } from './matrix/resources';
import { ROUTE_SAMPLES } from './matrix/routeSamples';
import { sendSampleRequest } from './matrix/sampleRequest';
import { createScenario, PRIVATE_TEXT } from './matrix/scenario';
import { startCountingWrites } from './matrix/writeCounter';

const registeredRoutes = [];
let server, countWrites;

beforeAll(async () => {
  server = await startTestServer({
    overrides: { jobPlanners: [] },
    configureApp: (app) =>
      void app.addHook('onRoute', ({ method, url }) => registeredRoutes.push(`${method} ${url}`)),
  });
  countWrites = await startCountingWrites(server.database);

  return server.close;
});

const toHeadRoute = (route) => route.replace(/^GET/, 'HEAD');
const collectSubjects = (rows) => new Set(rows.map(({ subject }) => subject));

/** Returns the outcome for each actor. They act in the order of the columns. */
async function collectOutcomes(scenario, getOutcome) {
  const outcomes = {};
  for (const [name, actor] of Object.entries(scenario.actors)) {
    outcomes[name] = await getOutcome(actor);
  }

  return outcomes;
}

/** Sends the row's request as `actor`, and describes the result in the table's notation. */
async function getRequestOutcome(scenario, { route, buildRequest }, actor) {
  const request = await buildRequest(scenario);
  const previousWriteCount = await countWrites();

  const response = await sendSampleRequest(scenario, route, request, actor.token);
  const itemResult = route === 'POST /sync/push' ? response.json().results?.[0] : undefined;
  const status = itemResult ? (itemResult.error?.code ?? 'applied') : `${response.statusCode}`;

  if (response.statusCode >= 400 || itemResult?.error) {
    expect(response.body).not.toContain(PRIVATE_TEXT);
    expect(await countWrites(), `writes after ${status}`).toBe(previousWriteCount);
    return status;
  }
  if (request.isStored) return (await request.isStored()) ? 'stored' : 'ignored';

  const hasMoveData = [PRIVATE_TEXT, scenario.moveId].some((text) => response.body.includes(text));
  return hasMoveData ? `${status} data` : status;
}

describe('the matrix has a row for', () => {
  const listVariants = (schema) => schema.options?.flatMap(listVariants) ?? [schema.shape];

  test('every route', () => {
    // The OpenAPI route is registered before any hook can be added.
    const routes = ['GET /openapi.json', 'HEAD /openapi.json', ...registeredRoutes];

    expect(new Set(ROUTE_ROWS.flatMap(({ route }) => [route, toHeadRoute(route)]))).toEqual(
      new Set(routes),
    );
  });

  test('every outbox entity and op', () => {
    const subjects = listVariants(outboxItemSchema).map(
      ({ entity, op }) => `${entity.value} ${op.value}`,
    );

    expect(collectSubjects(ITEM_ROWS)).toEqual(new Set(subjects));
  });

  test('every socket topic', () => {
    const topics = listVariants(serverFrameSchema).map(({ topic }) => topic.value);

    expect(collectSubjects(TOPIC_ROWS)).toEqual(new Set(topics));
  });

  test('every sample request', () => {
    const rowNames = [...ROUTE_ROWS, ...ITEM_ROWS].map(({ name }) => name);

    expect(rowNames).toEqual(
      expect.arrayContaining(Object.keys({ ...ROUTE_SAMPLES, ...ITEM_SAMPLES })),
    );
  });
});

describe.each([...ROUTE_ROWS, ...ITEM_ROWS].map((row) => [row.name, row]))('%s', (_, row) => {
  let scenario;

  beforeAll(async () => {
    scenario = await createScenario(server);

    // A job of the previous row would count as a write of this one.
    await waitForJobs(server);
  });

  test('answers each actor as its row says', async () => {
    const outcomes = await collectOutcomes(scenario, (actor) =>
      getRequestOutcome(scenario, row, actor),
    );

    expect(outcomes).toEqual(row.outcomes);
  });

  if (row.route.startsWith('GET')) {
    test('answers HEAD with the same statuses', async () => {
      const headRow = { ...row, route: toHeadRoute(row.route) };

      const outcomes = await collectOutcomes(scenario, (actor) =>
        getRequestOutcome(scenario, headRow, actor),
      );

      expect(outcomes).toEqual(mapValues(row.outcomes, (outcome) => outcome.replace(' data', '')));
    });
  }
});

describe('a socket', () => {
  const END_FRAME = { topic: 'positions', positions: [] };

  const editMove = ({ dispatcher, plan }) =>
    dispatcher.applyItems([buildItem('move', 'update', { ...plan, revision: 2 })]);
  const sendMessage = ({ dispatcher, driver }) =>
    dispatcher.applyItems([buildMessageItem({ toUserId: driver.id })]);

  const TRIGGERS = {
    'invalidate: the move is edited': editMove,
    'invalidate: a message to the driver': sendMessage,
    'invalidate: the settings change': ({ admin }) =>
      admin.applyItems([buildItem('organisation', 'update', { name: 'Red River' })]),
    'push: the move is edited': editMove,
    'push: a message to the driver': sendMessage,
    'positions: the driver sends a ping': addPing,
  };

  async function openSocket(actor) {
    const testSocket = await openTestSocket(server, actor.token);
    onTestFinished(() => testSocket.socket.terminate());

    return { ...testSocket, isReady: testSocket.socket.readyState === testSocket.socket.OPEN };
  }

  /** Runs `trigger`, and returns the sockets that get a frame with `topic`. */
  async function listReceivers(scenario, sockets, topic, trigger) {
    const readySockets = Object.values(sockets).filter(({ isReady }) => isReady);
    const hasTopic = (frames) => frames.some((frame) => frame.topic === topic);

    await trigger(scenario);
    await expect.poll(() => readySockets.some(({ frames }) => hasTopic(frames))).toBe(true);

    // Events arrive in order, so `END_FRAME` shows that no other follows.
    const audiences = Object.values(scenario.actors).map(({ id }) => `user:${id}`);
    await server.changeNotifier.publishEvents([{ type: 'frame', audiences, frame: END_FRAME }]);
    for (const { frames } of readySockets) {
      await expect.poll(() => frames.at(-1)).toEqual(END_FRAME);
    }

    return readySockets.filter(({ frames }) => hasTopic(frames.slice(0, -1)));
  }

  test.each(TOPIC_ROWS)('gets $name as its row says', async ({ name, subject, outcomes }) => {
    const scenario = await createScenario(server);
    const sockets = await collectOutcomes(scenario, openSocket);

    const receivers =
      subject === 'ready'
        ? Object.values(sockets)
        : await listReceivers(scenario, sockets, subject, TRIGGERS[name]);

    for (const [actorName, socket] of Object.entries(sockets)) {
      const outcome = receivers.includes(socket) ? 'yes' : 'no';
      expect(socket.isReady ? outcome : `${await socket.closeCode}`, actorName).toBe(
        outcomes[actorName],
      );
    }
  });
});
