import { MoveDetailScreen } from '@/screens/driver/move/MoveDetailScreen';
import { ScanScreen } from '@/screens/driver/scan/ScanScreen';
import { StopScreen } from '@/screens/driver/stop/StopScreen';

import { Stack } from './navigators';

/** The stack screens of drivers and administrators. */
export const driverScreens = (
  <Stack.Group>
    <Stack.Screen name="MoveDetail" component={MoveDetailScreen} />
    {/* From iOS 26 a swipe anywhere goes back, which would take the swipe to depart. */}
    <Stack.Screen
      name="Stop"
      component={StopScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Scan" component={ScanScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
