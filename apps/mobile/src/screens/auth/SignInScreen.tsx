import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormPasswordField, FormTextField } from '@/components/Form';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { buildNextFieldProps, EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { AuthIntro } from './AuthIntro';
import { useSignInForm } from './useSignInForm';
import { Wordmark } from './Wordmark';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { isExpired } = useSession();
  const { form, error, isSigningIn, isRequestingCode, submitPassword, submitEmail } =
    useSignInForm();

  return (
    <Screen>
      <AuthIntro
        artwork={<Wordmark />}
        align="left"
        title={t('signIn.title')}
        message={t('signIn.message')}
      />
      {isExpired && !error && <Banner isInline tone="warning" message={t('signIn.expired')} />}
      <RequestError error={error} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...buildNextFieldProps(() => form.setFocus('password'))}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={() => void submitPassword()}
      />
      <Button
        variant="text"
        isCompact
        label={t('signIn.forgotPassword')}
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <Button label={t('signIn.submit')} isLoading={isSigningIn} onPress={submitPassword} />
      <Button
        variant="outline"
        label={t('code.request')}
        isLoading={isRequestingCode}
        onPress={submitEmail}
      />
      <View style={styles.signUp}>
        <Text variant="detail" color="textSecondary" align="center">
          {t('signIn.newUser')}
        </Text>
        <Button
          variant="text"
          isCompact
          label={t('createOrganisation.header')}
          style={styles.signUpButton}
          onPress={() => navigation.navigate('CreateOrganisation')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.md, paddingRight: 0 },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
  },
  signUpButton: { maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
