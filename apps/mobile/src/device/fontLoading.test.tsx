import { screen } from '@testing-library/react-native';
import { renderApp } from '@tiedown/dev/testing/app';
import { useFonts } from 'expo-font';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

test('reports a font that fails to load, and still starts', async () => {
  const fontError = new Error('Unable to download asset');
  useFonts.mockReturnValue([false, fontError]);
  const reportError = jest.fn();

  await renderApp(null, { services: { reportError } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(fontError);
});
