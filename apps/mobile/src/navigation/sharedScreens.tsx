import { BlankScreen } from './BlankScreen';
import { Stack } from './navigators';

/** The stack screens of every role. */
export const sharedScreens = (
  <Stack.Group>
    <Stack.Screen name="SyncStatus" component={BlankScreen} />
  </Stack.Group>
);
