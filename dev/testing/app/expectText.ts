import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

/** Waits until exactly one element shows `text`. */
export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
