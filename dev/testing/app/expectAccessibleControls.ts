import { expect } from '@jest/globals';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function getText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;

  return isHiddenFromAccessibility(node) ? '' : node.children.map(getText).join('');
}

function isControl({ type, props }: ReactTestInstance): boolean {
  // A Pressable's host view receives `onClick`, and a Switch's receives `onChange`.
  const handlers = [props.onClick, props.onPress, props.onChange, props.onAccessibilityAction];

  return typeof type === 'string' && (String(type) === 'TextInput' || handlers.some(Boolean));
}

function listProblems(control: ReactTestInstance): string[] {
  const props = control.props as Record<string, string | undefined>;
  const role =
    String(control.type) === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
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
