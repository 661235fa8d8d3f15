import { BlankScreen } from './BlankScreen';
import { Stack } from './navigators';

/** The stack screens of administrators alone. */
export const adminScreens = (
  <Stack.Group>
    <Stack.Screen name="Users" component={BlankScreen} />
  </Stack.Group>
);
