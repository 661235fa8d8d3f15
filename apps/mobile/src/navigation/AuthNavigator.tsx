import { BlankScreen } from './BlankScreen';
import { SCREEN_OPTIONS, Stack } from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={BlankScreen} />
    </Stack.Navigator>
  );
}
