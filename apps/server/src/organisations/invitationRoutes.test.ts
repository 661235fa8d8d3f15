import {
  createTestOrganisation,
  openTestSocket,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { milliseconds } from 'date-fns/milliseconds';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server, client, admin, dispatcher, otherAdmin, email;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  server.clock.resetTime();
  server.smtp.setAvailable(true);
  client = createAnonymousClient(server);
  email = createUniqueEmail();
  ({ admin, dispatcher } = await createTestOrganisation(server, { name: 'Red River' }));
  ({ admin: otherAdmin } = await createTestOrganisation(server, { name: 'Gulf Coast' }));
});

function sendInvitation(inviter, fields = {}) {
  const invitee = { email, role: 'driver', displayName: 'Nia Brooks', ...fields };

  return inviter.sendRequest('POST', '/invitations', invitee);
}

const inviteUser = async (inviter, fields) => (await sendInvitation(inviter, fields)).json();
const listInvitations = async (user) => (await user.sendRequest('GET', '/invitations')).json();

describe('inviting', () => {
  test('emails the organisation, inviter and role as text and HTML', async () => {
    await inviteUser(admin);

    const { text, html } = await server.smtp.takeMail(email);

    const expectedSentence = 'Alex Morgan has invited you to Red River on Tiedown, as a driver.';
    expect(text).toContain(expectedSentence);
    expect(html).toContain(expectedSentence);
  });

  test("keeps an organisation's name out of the email's markup and headers", async () => {
    const name = '<b>Red</b>\r\nX-Injected: 1';
    await inviteUser((await createTestOrganisation(server, { name })).admin);

    const { html, headers } = await server.smtp.takeMail(email);

    expect(html).not.toContain('<b>');
    expect(headers.has('x-injected')).toBe(false);
  });

  test('sends the email after an SMTP outage', async () => {
    server.smtp.setAvailable(false);
    await inviteUser(admin);
    await waitForJobs(server);

    server.smtp.setAvailable(true);
    await waitForJobs(server, { includeDelayed: true });

    expect(server.smtp.listMail(email)).toHaveLength(1);
  });

  test('replaces the invitation of the same address in any letter case', async () => {
    await inviteUser(admin);

    await inviteUser(admin, { email: ` ${email.toUpperCase()}`, role: 'dispatcher' });

    expect(await listInvitations(admin)).toMatchObject([{ email, role: 'dispatcher' }]);
  });

  test('refuses an address that is active in the same organisation', async () => {
    const response = await sendInvitation(admin, { email: dispatcher.email });

    expect(getOutcome(response)).toBe('409 email_in_use');
  });

  test('does not reveal that an address is active in another organisation', async () => {
    expect(getOutcome(await sendInvitation(otherAdmin, { email: dispatcher.email }))).toBe('200');
  });

  test('emails one address at most five times an hour', async () => {
    expect(await countOutcomes(times(6, () => sendInvitation(admin)))).toEqual({
      '200': 5,
      '429 rate_limited': 1,
    });
  });

  test('is forbidden to a dispatcher on every route', async () => {
    const { id } = await inviteUser(admin);

    const outcomes = await countOutcomes([
      sendInvitation(dispatcher),
      dispatcher.sendRequest('GET', '/invitations'),
      dispatcher.sendRequest('POST', `/invitations/${id}/resend`),
      dispatcher.sendRequest('DELETE', `/invitations/${id}`),
    ]);

    expect(outcomes).toEqual({ '403 forbidden': 4 });
  });

  test('is hidden from another organisation', async () => {
    const { id } = await inviteUser(admin);

    const outcomes = await countOutcomes([
      otherAdmin.sendRequest('POST', `/invitations/${id}/resend`),
      otherAdmin.sendRequest('DELETE', `/invitations/${id}`),
    ]);

    expect(outcomes).toEqual({ '404 not_found': 2 });
    expect(await listInvitations(otherAdmin)).toEqual([]);
  });
});

describe('accepting', () => {
  test('creates the invited user and names the organisation', async () => {
    await inviteUser(admin, { role: 'dispatcher', phone: '+1 (214) 555-0199' });

    expect((await client.signInWithCode(email)).json()).toMatchObject({
      user: { orgId: admin.orgId, email, role: 'dispatcher', phone: '+12145550199' },
      joinedOrganisationName: 'Red River',
    });
  });

  test("makes a dispatcher's phone pull the new user", async () => {
    await inviteUser(admin);
    const { cursor } = await dispatcher.pullChanges();
    const { frames } = await openTestSocket(server, dispatcher.token);

    const { user } = (await client.signInWithCode(email)).json();

    await expect.poll(() => frames).toContainEqual({ topic: 'invalidate' });
    expect((await dispatcher.pullChanges(cursor)).users).toContainEqual(user);
  });

  test('lists several invitations to choose among', async () => {
    const redRiverInvitation = await inviteUser(admin);
    const gulfCoastInvitation = await inviteUser(otherAdmin, { role: 'admin' });

    const response = await client.signInWithCode(email);

    expect(getOutcome(response)).toBe('409 invitation_choice_required');
    expect(response.json().invitations).toEqual([
      { id: gulfCoastInvitation.id, organisationName: 'Gulf Coast', role: 'admin' },
      { id: redRiverInvitation.id, organisationName: 'Red River', role: 'driver' },
    ]);
  });

  test('takes the choice with the same code', async () => {
    const { id: invitationId } = await inviteUser(admin);
    await inviteUser(otherAdmin);
    const code = await client.requestCode(email);
    await client.sendPost('/auth/code/verify', { email, code });

    const response = await client.sendPost('/auth/code/verify', { email, code, invitationId });

    expect(response.json().user.orgId).toBe(admin.orgId);
  });

  test("asks again if the chosen invitation is not the address's own", async () => {
    await inviteUser(admin);
    const { id: invitationId } = await inviteUser(otherAdmin, { email: createUniqueEmail() });
    const code = await client.requestCode(email);

    const response = await client.sendPost('/auth/code/verify', { email, code, invitationId });

    expect(getOutcome(response)).toBe('409 invitation_choice_required');
  });

  test('is impossible after a revocation', async () => {
    const { id } = await inviteUser(admin);

    await admin.sendRequest('DELETE', `/invitations/${id}`);

    expect(getOutcome(await client.signInWithCode(email))).toBe('403 no_org');
  });

  test('is impossible after 14 days', async () => {
    await inviteUser(admin);

    server.clock.advanceTime(milliseconds({ days: 15 }));

    expect(getOutcome(await client.signInWithCode(email))).toBe('403 no_org');
  });

  test('is possible again once an expired invitation is resent', async () => {
    const { id } = await inviteUser(admin);
    server.clock.advanceTime(milliseconds({ days: 15 }));

    await admin.sendRequest('POST', `/invitations/${id}/resend`);

    await expect.poll(() => server.smtp.listMail(email)).toHaveLength(2);
    expect(getOutcome(await client.signInWithCode(email))).toBe('200');
  });

  test('leaves an active user in their own organisation', async () => {
    await inviteUser(otherAdmin, { email: dispatcher.email });

    const { user } = (await client.signInWithCode(dispatcher.email)).json();

    expect(user.id).toBe(dispatcher.id);
  });

  test('makes a deactivated address a new user of another organisation', async () => {
    await inviteUser(otherAdmin, { email: dispatcher.email });
    await admin.sendRequest('PATCH', `/users/${dispatcher.id}`, { active: false });

    const { user } = (await client.signInWithCode(dispatcher.email)).json();

    expect(user.orgId).toBe(otherAdmin.orgId);
    expect(user.id).not.toBe(dispatcher.id);
  });
});
