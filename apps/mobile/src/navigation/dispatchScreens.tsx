import { BlankScreen } from './BlankScreen';
import { Stack } from './navigators';

/** The stack screens of dispatchers and administrators. */
export const dispatchScreens = (
  <Stack.Group>
    <Stack.Screen name="MoveReview" component={BlankScreen} />
  </Stack.Group>
);
