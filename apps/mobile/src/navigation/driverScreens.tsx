import { ConditionScreen } from '@/screens/driver/condition/ConditionScreen';
import { ExceptionScreen } from '@/screens/driver/exception/ExceptionScreen';
import { ExpenseScreen } from '@/screens/driver/expenses/ExpenseScreen';
import { ExpensesScreen } from '@/screens/driver/expenses/ExpensesScreen';
import { MoveDetailScreen } from '@/screens/driver/move/MoveDetailScreen';
import { ScanScreen } from '@/screens/driver/scan/ScanScreen';
import { ServiceRecordScreen } from '@/screens/driver/service/ServiceRecordScreen';
import { SignatureScreen } from '@/screens/driver/signature/SignatureScreen';
import { StopScreen } from '@/screens/driver/stop/StopScreen';

import { Stack } from './navigators';

/** The stack screens of drivers and administrators. */
export const driverScreens = (
  <Stack.Group>
    <Stack.Screen name="MoveDetail" component={MoveDetailScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="Expenses" component={ExpensesScreen} />
    {/* From iOS 26 a swipe anywhere goes back. Here one departs, draws or pages through photos. */}
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Stop" component={StopScreen} />
      <Stack.Screen name="Signature" component={SignatureScreen} />
      <Stack.Screen name="Exception" component={ExceptionScreen} />
      <Stack.Screen name="Condition" component={ConditionScreen} />
      <Stack.Screen name="ServiceRecord" component={ServiceRecordScreen} />
      <Stack.Screen name="Expense" component={ExpenseScreen} />
    </Stack.Group>
  </Stack.Group>
);
