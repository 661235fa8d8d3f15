import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { changePhoneTimeZone } from '@tiedown/dev/testing/jest/changePhoneTimeZone';
import { useAssets } from 'expo-asset';
import { createRef } from 'react';

import '@/locales';

import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { ExpoWebView } from './webView/ExpoWebView';

const mockPageWindow = { dispatchEvent: jest.fn() };

jest.mock('expo-asset', () => ({
  useAssets: jest.fn(() => [[{ localUri: 'file:///assets/map.html' }]]),
}));

jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    injectJavaScript = (script) =>
      require('node:vm').runInNewContext(script, { window: mockPageWindow, MessageEvent });
    render = () => require('react').createElement('View', { ...this.props, testID: 'webView' });
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('View', { ...props, testID: 'picker' }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('ExpoWebView', () => {
  test("loads the asset's local file, with both platforms' file access", () => {
    render(<ExpoWebView htmlAsset={1} />);

    expect(screen.getByTestId('webView').props).toMatchObject({
      source: { uri: 'file:///assets/map.html' },
      allowingReadAccessToURL: 'file:///assets/map.html',
      allowFileAccess: true,
    });
  });

  test('delivers a message with quotes and line breaks as text', () => {
    const message = `"}));\nthrow new Error('executed');//`;
    const ref = createRef();
    render(<ExpoWebView ref={ref} htmlAsset={1} />);

    ref.current.postMessage(message);

    const [event] = mockPageWindow.dispatchEvent.mock.lastCall;
    expect(event.data).toBe(message);
  });

  test("passes the page's messages on", () => {
    const onMessage = jest.fn();
    render(<ExpoWebView htmlAsset={1} onMessage={onMessage} />);

    fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data: 'ready' } });

    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  test('refuses navigation to a remote page', () => {
    render(<ExpoWebView htmlAsset={1} />);

    const { onShouldStartLoadWithRequest } = screen.getByTestId('webView').props;

    expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts on %s', (eventName) => {
    render(<ExpoWebView htmlAsset={1} />);
    const terminatedView = screen.getByTestId('webView');

    fireEvent(terminatedView, eventName);

    expect(screen.getByTestId('webView')).not.toBe(terminatedView);
  });

  test('reports an asset that cannot be loaded', () => {
    useAssets.mockReturnValueOnce([undefined, new Error('No space left on device')]);
    const onError = jest.fn();

    render(<ExpoWebView htmlAsset={1} onError={onError} />);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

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
