import { CodeSignInScreen } from '@/screens/auth/CodeSignInScreen';
import { CreateOrganisationScreen } from '@/screens/auth/CreateOrganisationScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { SCREEN_OPTIONS, Stack } from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
    </Stack.Navigator>
  );
}
