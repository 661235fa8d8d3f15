import { ExportScreen } from '@/screens/dispatch/export/ExportScreen';
import { MoveFormScreen } from '@/screens/dispatch/form/MoveFormScreen';
import { ImportMovesScreen } from '@/screens/dispatch/import/ImportMovesScreen';
import { MoveReviewScreen } from '@/screens/dispatch/review/MoveReviewScreen';
import { ComposeScreen } from '@/screens/messages/compose/ComposeScreen';

import { Stack } from './navigators';

/** The stack screens of dispatchers and administrators. */
export const dispatchScreens = (
  <Stack.Group>
    <Stack.Screen name="MoveForm" component={MoveFormScreen} />
    <Stack.Screen name="MoveReview" component={MoveReviewScreen} />
    <Stack.Screen name="Compose" component={ComposeScreen} />
    <Stack.Screen name="ImportMoves" component={ImportMovesScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
