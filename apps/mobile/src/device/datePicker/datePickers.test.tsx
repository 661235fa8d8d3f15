import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { changePhoneTimeZone } from '@tiedown/dev/testing/jest/changePhoneTimeZone';

import '@/locales';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('View', { ...props, testID: 'picker' }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 8);
const CHOSEN_DATE = new Date(2027, 0, 15);

describe('IosDatePicker', () => {
  test('confirms only the last selection, on Done', () => {
    const onConfirm = jest.fn();
    render(<IosDatePicker mode="date" value={INITIAL_DATE} onConfirm={onConfirm} />);

    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2027, 0, 9));
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, CHOSEN_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });
});

describe('AndroidDatePicker', () => {
  test("confirms the dialog's selection", () => {
    const onConfirm = jest.fn();
    render(<AndroidDatePicker mode="date" value={INITIAL_DATE} onConfirm={onConfirm} />);

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, CHOSEN_DATE);

    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDatePicker mode="date" value={INITIAL_DATE} onConfirm={() => {}} />);

    screen.rerender(<AndroidDatePicker mode="date" value={CHOSEN_DATE} onConfirm={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('a date picker after the phone changes its time zone', () => {
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());
  changePhoneTimeZone('Pacific/Honolulu');

  test('opens on the day of its value', () => {
    render(<IosDatePicker mode="date" value={INITIAL_DATE} />);

    expect(screen.getByTestId('picker').props.value).toEqual(new Date('2027-01-08T00:00-10:00'));
  });

  test('confirms the day and time that it shows', () => {
    const onConfirm = jest.fn();
    render(<AndroidDatePicker mode="time" value={INITIAL_DATE} onConfirm={onConfirm} />);

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, new Date('2027-01-08T23:30-10:00'));

    expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 8, 23, 30));
  });
});
