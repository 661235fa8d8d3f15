import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { translateRequestError } from '@/api/translateRequestError';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/CodeInput';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';
import { formatEmailAddress } from '@/formatting';

import { ARTWORK_SIZE, AuthIntro } from './AuthIntro';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  /** The address to which a code was just sent. */
  email: string;
  isSubmitting: boolean;
  /** The failure of the last submission. */
  error: Error | null;
  /** Called on the last digit, and by the button for a retry. */
  onSubmit: (code: string) => void;
}

export function CodeStep({ email, isSubmitting, error, onSubmit }: CodeStepProps) {
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const isComplete = code.length === CODE_LENGTH;
  const isCodeRejected = hasErrorCode(error, 'invalid_code') || hasErrorCode(error, 'code_locked');

  return (
    <Screen
      header={<Header title={t('code.header')} />}
      footer={
        <>
          {!isCodeRejected && <RequestError error={error} />}
          <Button
            label={t('common:actions.continue')}
            disabledReason={isComplete ? null : t('code.incomplete', { length: CODE_LENGTH })}
            isLoading={isSubmitting}
            onPress={() => onSubmit(code)}
          />
        </>
      }
    >
      <AuthIntro
        artwork={<IconTile icon="email-outline" tone="primary" size={ARTWORK_SIZE} />}
        title={t('code.title')}
        message={t('code.message', {
          email: formatEmailAddress(email),
          minutes: CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeInput
        label={t('fields.code')}
        value={code}
        error={isComplete && isCodeRejected ? translateRequestError(error) : null}
        onChangeText={setCode}
        onComplete={onSubmit}
      />
      <ResendCodeButton email={email} onResent={() => setCode('')} />
    </Screen>
  );
}
