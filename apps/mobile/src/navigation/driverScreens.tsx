import { BlankScreen } from './BlankScreen';
import { Stack } from './navigators';

/** The stack screens of drivers and administrators. */
export const driverScreens = (
  <Stack.Group>
    <Stack.Screen name="MoveDetail" component={BlankScreen} />
  </Stack.Group>
);
