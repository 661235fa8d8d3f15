import { useNavigation } from '@react-navigation/native';
import { emailSchema, loginRequestSchema } from '@tiedown/domain';

import { requestCode, signInWithPassword } from '@/api/authRequests';
import { useZodForm } from '@/components/Form';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSession } from '@/hooks/useSession';

/** One form with two submissions: both fields for a password, the email alone for a code. */
export function useSignInForm() {
  const navigation = useNavigation();
  const { signIn } = useSession();
  const form = useZodForm(loginRequestSchema, { defaultValues: { email: '', password: '' } });

  const passwordSignIn = useApiMutation(signInWithPassword, { onSuccess: signIn });
  const codeRequest = useApiMutation(requestCode, {
    onSuccess: (_response, { email }) => navigation.navigate('CodeSignIn', { email }),
  });

  const submitPassword = form.handleSubmit((credentials) => {
    codeRequest.reset();
    passwordSignIn.mutate(credentials);
  });

  async function submitEmail() {
    form.clearErrors();
    passwordSignIn.reset();

    const isValid = await form.trigger('email', { shouldFocus: true });
    if (isValid) codeRequest.mutate({ email: emailSchema.parse(form.getValues('email')) });
  }

  return {
    form,
    error: passwordSignIn.error ?? codeRequest.error,
    isSigningIn: passwordSignIn.isPending,
    isRequestingCode: codeRequest.isPending,
    submitPassword,
    submitEmail,
  };
}
