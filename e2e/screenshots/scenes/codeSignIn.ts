import { type Carrier, createCarrier } from '@tiedown/dev/testing/browser';
import { fillField, pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import { buildWrongCode, createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';
import { LONG_EMAIL, LONG_ORGANISATION_NAME } from '../support/longTexts';
import { defineRequestScenes } from '../support/requestScenes';

interface Recipient {
  email: string;
  inbox: Carrier['inbox'];
}

function createRecipient({ inbox }: Carrier): Recipient {
  return { email: createUniqueEmail('Nia'), inbox };
}

async function inviteDriver(carrier: Carrier, recipient = createRecipient(carrier)) {
  const { email } = recipient;
  await carrier.admin.api.post('/invitations', {
    email,
    role: 'driver',
    displayName: 'Nia Brooks',
  });

  return recipient;
}

async function requestCode(page: Page, { email, inbox }: Recipient): Promise<string> {
  await fillField(page, 'Email', email);
  await pressExactButton(page, 'Email me a code');

  return inbox.takeCode(email);
}

function defineVerifiedScene(
  state: string,
  expectedText: string,
  createData: (carrier: Carrier) => Recipient | Promise<Recipient>,
) {
  return defineScene({
    name: `code-sign-in-${state}`,
    role: null,
    createData,
    async runSteps({ page }, recipient) {
      await fillField(page, 'One-time code', await requestCode(page, recipient));
      await page.getByText(expectedText).waitFor();
    },
  });
}

const codeSignIn = defineScene({
  name: 'code-sign-in',
  role: null,
  async runSteps({ page, navigate }) {
    await navigate('CodeSignIn', { email: 'driver@example.com' });
    await fillField(page, 'One-time code', '481');
  },
});

export default [
  codeSignIn,
  ...defineRequestScenes(codeSignIn, ({ page }) => fillField(page, 'One-time code', '481902')),
  defineScene({
    name: 'code-sign-in-validation',
    role: null,
    createData: createRecipient,
    async runSteps({ page }, recipient) {
      await fillField(page, 'One-time code', buildWrongCode(await requestCode(page, recipient)));
      await page.getByText('That code is wrong').waitFor();
    },
  }),
  defineScene({
    name: 'code-sign-in-long',
    role: null,
    runSteps: ({ navigate }) => navigate('CodeSignIn', { email: LONG_EMAIL }),
  }),
  defineVerifiedScene('empty', 'Ask your administrator', createRecipient),
  defineVerifiedScene('welcome', 'Welcome to', inviteDriver),
  defineVerifiedScene('invitation-choice', 'Choose your company', async (carrier) => {
    const otherCarrier = await createCarrier({ name: LONG_ORGANISATION_NAME });

    return inviteDriver(otherCarrier, await inviteDriver(carrier));
  }),
];
