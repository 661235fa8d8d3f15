import { screen } from '@testing-library/react-native';
import { ATLANTA_DROPOFF, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { createCarrier, pressButton, renderApp } from '@tiedown/dev/testing/app';
import { pickAddress } from '@tiedown/dev/testing/app/moveForm';

import { formatEmailAddress } from '@/formatting';

const CONTACT_EMAIL = 'receiving@lakeside.test';
const EMAIL_TEXT = formatEmailAddress(CONTACT_EMAIL);

describe('a new address for a saved stop', () => {
  beforeEach(async () => {
    const { dispatcher, createMove } = await createCarrier();
    const stops = [DALLAS_PICKUP, { ...ATLANTA_DROPOFF, contactEmail: CONTACT_EMAIL }];
    const move = await createMove({ stops });
    const phone = await renderApp(dispatcher);
    await phone.navigate('MoveForm', { moveId: move.id });

    await pickAddress(/^Drop-off address/, 'Tampa, FL');
    await screen.findByRole('button', { name: /^Same place/ });
  });

  test('clears the previous contact', () => {
    expect(screen.queryByText(EMAIL_TEXT, { exact: false })).not.toBeOnTheScreen();
  });

  test('offers to restore the previous contact', async () => {
    await pressButton(/^Same place/);

    expect(await screen.findByText(EMAIL_TEXT, { exact: false })).toBeOnTheScreen();
  });
});
