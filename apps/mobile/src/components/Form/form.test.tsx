import '@/locales';

import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '@tiedown/dev/testing/app/interactions';
import { ACCORD, buildMovePlan, DALLAS_PICKUP } from '@tiedown/dev/builders';
import {
  emailSchema,
  mobilePhoneSchema,
  movePlanSchema,
  nameSchema,
  vehiclePlanSchema,
} from '@tiedown/domain';
import { Platform } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { fromWallClock } from '@/components/DateField/wallClock';
import { parseTypedNumber } from '@/components/NumberField/parseTypedNumber';
import { PickerField } from '@/components/PickerField';

import { FormNumberField, FormTextField, translateIssue, useZodForm } from '.';
import { replaceEmptyText } from './replaceEmptyText';

function VehicleForm({ onSave }) {
  const { control, handleSubmit } = useZodForm(vehiclePlanSchema, { defaultValues: ACCORD });

  return (
    <>
      <FormTextField control={control} name="identifier" label="VIN" />
      <FormTextField control={control} name="make" label="Make" />
      <FormNumberField control={control} name="year" label="Year" />
      <Button label="Save" onPress={handleSubmit((vehicle) => onSave(vehicle))} />
    </>
  );
}

async function submitVehicle(label, text) {
  const onSave = jest.fn();
  await renderAsync(<VehicleForm onSave={onSave} />);

  await fillField(label, text);
  await pressButton('Save');

  return onSave;
}

test("shows a custom issue's reason in the user's words", async () => {
  await submitVehicle('VIN', '1HGCM82633A00435O');

  expect(await screen.findByRole('alert')).toHaveTextContent('A VIN never contains I, O or Q.');
});

test('saves blank optional text as null', async () => {
  const onSave = await submitVehicle('Make', ' ');

  await waitFor(() => expect(onSave).toHaveBeenCalledWith({ ...ACCORD, make: null }));
});

test('keeps text that is not a number beside its error', async () => {
  await submitVehicle('Year', '20x3');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number.');
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('20x3');
});

test('replaces empty text in nested rows only where the field is optional', () => {
  const plan = buildMovePlan({ stops: [{ ...DALLAS_PICKUP, address: '', contactEmail: '' }] });

  expect(replaceEmptyText(movePlanSchema, plan).stops[0]).toMatchObject({
    address: '',
    contactEmail: null,
  });
});

test.each([
  ['This is required.', nameSchema, '  '],
  ['This is required.', z.enum(['car']), null],
  ['This is required.', z.number(), undefined],
  ['Use at most 200 characters.', nameSchema, 'x'.repeat(201)],
  ['Enter an email like you@company.com.', emailSchema, 'dana@'],
  [
    'Enter a number like (214)\u00A0555-0142 or +52\u00A055\u00A01234\u00A05678.',
    mobilePhoneSchema,
    '555 0142',
  ],
  ['Enter a whole number.', z.int(), 1.5],
  ['Enter more than 0.', z.number().positive(), 0],
  ['Enter 300 or less.', z.number().max(300), 301],
  ['Add at least 2.', z.array(z.string()).min(2), []],
])('translates an issue as "%s"', (expected, schema, input) => {
  const [issue] = schema.safeParse(input, { reportInput: true }).error.issues;

  expect(translateIssue(issue)).toBe(expected);
});

test.each([
  ['', null],
  ['84,212', 84_212],
  ['4,1', 4.1],
  ['0,125', 0.125],
  ['-96.797', -96.797],
  ['1e3', NaN],
  ['1,2,3', NaN],
])('parses the typed number "%s" as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test("interprets a picked time in the stop's time zone", () => {
  const sixInTheMorning = new Date(2027, 0, 8, 6);

  expect(fromWallClock(sixInTheMorning, 'America/Denver').toISOString()).toBe(
    '2027-01-08T13:00:00.000Z',
  );
});

if (Platform.OS === 'android') {
  describe('PickerField', () => {
    const props = { label: 'Driver', options: [{ value: 'luis', label: 'Luis Ortega' }] };

    test('gives a screen reader its value', async () => {
      await renderAsync(<PickerField {...props} value="luis" />);

      expect(screen.getByLabelText('Driver, Luis Ortega')).toBeOnTheScreen();
    });

    test("keeps an option's index after the first selection", async () => {
      await renderAsync(<PickerField {...props} value={null} />);

      await screen.rerenderAsync(<PickerField {...props} value="luis" />);

      expect(screen.getByLabelText(/^Driver/)).toHaveProp('selected', 1);
    });
  });
}
