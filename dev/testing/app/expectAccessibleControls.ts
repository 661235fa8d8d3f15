import { expect } from '@jest/globals';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type Element = typeof screen.root;

function isTextInput({ type }: Element): boolean {
  return String(type) === 'TextInput';
}

function getText(node: Element | string): string {
  if (typeof node === 'string') return node;

  return isHiddenFromAccessibility(node) ? '' : node.children.map(getText).join('');
}

function isControl(element: Element): boolean {
  const { type, props } = element;
  // A Pressable's host view receives `onClick`, and a Switch's receives `onChange`.
  const handlers = [props.onClick, props.onPress, props.onChange, props.onAccessibilityAction];

  return typeof type === 'string' && (isTextInput(element) || handlers.some(Boolean));
}

function listProblems(control: Element): string[] {
  const props = control.props as Record<string, string | undefined>;
  const role = isTextInput(control) ? 'textbox' : (props.role ?? props.accessibilityRole);
  const label = props['aria-label'] ?? props.accessibilityLabel ?? getText(control);

  // An icon is a private-use character, which does not count as a label.
  if (!/[\p{L}\p{N}]/u.test(label)) return [`a control with role ${String(role)} has no label`];

  return role ? [] : [`the control "${label}" has no role`];
}

/** Asserts that every control that a screen reader can reach has a role and a label. */
export function expectAccessibleControls(): void {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => control.props.accessible !== false && !isHiddenFromAccessibility(control),
  );

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.flatMap(listProblems)).toEqual([]);
}
