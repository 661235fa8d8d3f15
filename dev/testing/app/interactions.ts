// Each interaction waits until its control is on screen and enabled. They use fireEvent, because
// userEvent holds each press for 130 ms and renders each keystroke.
import { fireEventAsync, screen } from '@testing-library/react-native';

type Label = string | RegExp;

export async function pressControl(role: string, name: Label): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Label): Promise<void> {
  return pressControl('button', name);
}

/** Confirms a `SwipeButton` through its accessibility action. */
export async function swipeButton(name: Label): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });

  await fireEventAsync(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

/** Replaces the text of the field with `label`, and leaves the field. */
export async function fillField(label: Label, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);

  await fireEventAsync.changeText(field, text);
  await fireEventAsync(field, 'blur');
}
