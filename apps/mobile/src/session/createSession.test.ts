import { buildExceptionItem, buildExpenseItem } from '@tiedown/dev/builders';
import { createTestPhone, startAssignedDriver } from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { startSession } from '@tiedown/server/src/auth/sessions';
import { expect, test } from 'vitest';

const server = setUpServerWithoutJobs();

const getSessionState = (phone) => phone.getSession().store.getState();

async function startWithUnsyncedException() {
  const context = await startAssignedDriver(server);
  const { phone, moveId } = context;
  await phone.setConnected(false);
  await phone.submitItems([buildExceptionItem({ moveId, ...(await phone.capturePhotos(1)) })]);

  return context;
}

test('restores the user and their moves without a connection', async () => {
  const { phone, driver, moveId } = await startAssignedDriver(server);
  await phone.setConnected(false);

  await phone.killAndRelaunch();

  expect(phone.getState()).toMatchObject({ user: { id: driver.id }, moves: [{ id: moveId }] });
});

test('gives the screens and the background task the same runtime', async () => {
  const { phone } = await startAssignedDriver(server);
  const session = phone.getSession();
  await session.close();

  const runtimes = await Promise.all([session.restore(), session.restore()]);

  expect(runtimes[0]).toBe(phone.getRuntime());
  expect(runtimes[1]).toBe(phone.getRuntime());
});

test('signs out on a 401, and sends the kept work after the next sign-in', async () => {
  const { phone, driver, pullServerMove } = await startWithUnsyncedException();
  await driver.sendRequest('POST', '/auth/logout');

  await phone.setConnected(true);
  expect(getSessionState(phone)).toMatchObject({ status: 'signed_out', isExpired: true });

  await phone.signIn({ ...driver, token: await startSession(server, driver.id) });
  expect((await pullServerMove()).exceptions).toHaveLength(1);
});

test("neither shows, sends nor deletes one user's work while another is signed in", async () => {
  const { phone, driver, otherDriver, pullServerMove } = await startWithUnsyncedException();
  await phone.getSession().signOut();
  await phone.setConnected(true);

  await phone.signIn(otherDriver);
  expect(phone.getState()).toMatchObject({ moves: [], pendingCount: 0 });
  expect((await pullServerMove()).exceptions).toEqual([]);

  await phone.signIn(driver);
  expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect((await pullServerMove()).exceptions).toHaveLength(1);
});

test('revokes the token on sign-out', async () => {
  const { phone, driver } = await startAssignedDriver(server);

  await phone.getSession().signOut();
  await phone.killAndRelaunch();

  expect(getSessionState(phone).status).toBe('signed_out');
  expect((await driver.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
});

test('stays signed in while the token is unreadable, and syncs once it is readable', async () => {
  const { phone, moveId } = await startAssignedDriver(server);
  phone.tokenStore.setLocked(true);
  await phone.killAndRelaunch();

  await phone.submitItems([buildExpenseItem({ moveId })]);
  expect(phone.getState().pendingCount).toBe(1);

  phone.tokenStore.setLocked(false);
  await phone.advanceTime(5_000);
  expect(phone.getState().pendingCount).toBe(0);
});

test('signs out when the token is gone, as on a phone restored from its backup', async () => {
  const { phone } = await startAssignedDriver(server);
  await phone.tokenStore.deleteToken();

  await phone.killAndRelaunch();

  expect(getSessionState(phone).status).toBe('signed_out');
});

test('ignores a token that outlived an uninstall', async () => {
  const phone = createTestPhone(server.url);
  await phone.tokenStore.writeToken('token-of-the-previous-installation');

  await phone.getSession().restore();

  expect(getSessionState(phone).status).toBe('signed_out');
});

test("rejects an online call with the server's code", async () => {
  const { phone } = await startAssignedDriver(server);

  await expect(phone.getRuntime().api.get('/invitations')).rejects.toMatchObject({
    name: 'ApiError',
    kind: 'response',
    status: 403,
    code: 'forbidden',
  });
});

test("leaves the token out of an online call's error", async () => {
  const { phone, driver } = await startAssignedDriver(server);

  const error = await phone
    .getRuntime()
    .api.get('/invitations')
    .catch((reason) => reason);

  expect(error.name).toBe('ApiError');
  expect(JSON.stringify([error, error.cause])).not.toContain(driver.token);
});
