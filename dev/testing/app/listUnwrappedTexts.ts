import { screen } from '@testing-library/react-native';

/** Lists the strings that are rendered outside a `Text`. That is an error on a phone, but not in Jest. */
export function listUnwrappedTexts(): string[] {
  return screen.UNSAFE_root.findAll(({ type }) => String(type) === 'View').flatMap((view) =>
    view.children.filter((child) => typeof child === 'string'),
  );
}
