import '@/locales';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

function renderBrokenChild() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });

  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );

  return { onError, Child };
}

test('shows an error screen in place of a child that throws', () => {
  renderBrokenChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('reports the error', () => {
  const { onError } = renderBrokenChild();

  expect(onError).toHaveBeenCalledWith(new Error('render failed'));
});

test('mounts the child again on Retry', () => {
  const { Child } = renderBrokenChild();
  Child.mockReturnValue(<Text>Today</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
