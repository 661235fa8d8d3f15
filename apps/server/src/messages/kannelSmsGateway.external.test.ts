import { startKannel } from '@tiedown/dev/testing/server/startKannel';
import { beforeAll, expect, test } from 'vitest';

import { createKannelSmsGateway } from './kannelSmsGateway';

const POLL_OPTIONS = { timeout: 20_000 };

let kannel;

beforeAll(async () => {
  kannel = await startKannel();
  return kannel.close;
});

const joinParts = (phone) => Buffer.concat(kannel.listParts(phone));
const readUcs2Text = (phone) => new TextDecoder('utf-16be').decode(joinParts(phone));

test('an SMS with accents, & and over 160 characters reaches the SMSC intact', async () => {
  const sms = {
    to: '+12145550142',
    text: 'Recogida en Peña & Hijos, portón 4 (100% + grúa). Llámame mañana. '.repeat(3),
  };

  await createKannelSmsGateway(kannel.url).sendSms(sms);

  await expect.poll(() => readUcs2Text(sms.to), POLL_OPTIONS).toBe(sms.text);
});

test('the longest SMS that the server sends fits the documented 10 parts', async () => {
  const sms = { to: '+12145550143', text: `${'í'.repeat(40)}: ${'ó'.repeat(600)}` };

  await createKannelSmsGateway(kannel.url).sendSms(sms);

  await expect.poll(() => readUcs2Text(sms.to), POLL_OPTIONS).toBe(sms.text);
});

test('200 ASCII characters take two 7-bit parts', async () => {
  const sms = { to: '+12145550144', text: 'Gate 4 & 5'.repeat(20) };

  await createKannelSmsGateway(kannel.url).sendSms(sms);

  await expect.poll(() => joinParts(sms.to).toString(), POLL_OPTIONS).toBe(sms.text);
  expect(kannel.listParts(sms.to)).toHaveLength(2);
});

test('a wrong password is a permanent rejection', async () => {
  const gateway = createKannelSmsGateway(kannel.url.replace('secret', 'wrong'));

  await expect(gateway.sendSms({ to: '+12145550145', text: 'Hi' })).rejects.toMatchObject({
    reason: 'sms_rejected',
  });
});
