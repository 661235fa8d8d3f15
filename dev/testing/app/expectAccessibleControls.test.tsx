import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { expectAccessibleControls } from './expectAccessibleControls';

test.each([
  ['a button with only an icon', <Pressable role="button" children={<Text>{'\u{F0156}'}</Text>} />],
  ['a text input', <TextInput />],
  ['a switch', <Switch />],
])('reports the missing label of %s', (_description, control) => {
  render(control);

  expect(expectAccessibleControls).toThrow('has no label');
});

test('reports a control without a role', () => {
  render(<Pressable aria-label="Save" />);

  expect(expectAccessibleControls).toThrow('has no role');
});

test("accepts a button's text as its label", () => {
  render(<Pressable role="button" children={<Text>Save</Text>} />);

  expect(expectAccessibleControls).not.toThrow();
});
