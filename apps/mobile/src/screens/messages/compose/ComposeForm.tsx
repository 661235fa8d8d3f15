import { MAX_SMS_LENGTH, type Member } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DraftBanner } from '@/components/DraftBanner';
import { FormPickerField, FormTextField } from '@/components/Form';
import { Header } from '@/components/Header';
import { RadioCards } from '@/components/RadioCards';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { useChannelOptions } from '../shared/useChannelOptions';
import { useComposeForm } from './useComposeForm';

interface ComposeFormProps {
  drivers: Member[];
  initialUserId: string | undefined;
}

export function ComposeForm({ drivers, initialUserId }: ComposeFormProps) {
  const { t } = useTranslation('messages');
  const { form, draftStatus, saveForm } = useComposeForm(initialUserId);
  const { isOnline } = useSyncStatus();
  const { control } = form;
  const [toUserId, channel, body] = useWatch({ control, name: ['toUserId', 'channel', 'body'] });
  const { options, smsUnavailableReason } = useChannelOptions(
    drivers.find(({ id }) => id === toUserId),
  );
  const isSms = channel === 'sms';

  const sendButton = (
    <Button
      icon="send"
      label={t('compose.send')}
      disabledReason={isSms ? smsUnavailableReason : null}
      isLoading={form.formState.isSubmitting}
      onPress={saveForm}
    />
  );

  return (
    <Screen
      header={<Header title={t('compose.title')} />}
      banner={
        <>
          {!isOnline && (
            <Banner tone="warning" icon="cloud-off-outline" message={t('compose.offline')} />
          )}
          <DraftBanner {...draftStatus} />
        </>
      }
      footer={sendButton}
    >
      <FormPickerField
        control={control}
        name="toUserId"
        label={t('compose.recipient')}
        options={drivers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('thread.field')}
        multiline
        autoFocus={initialUserId !== undefined}
        hint={
          isSms
            ? t('compose.length', { length: body.length, maxLength: MAX_SMS_LENGTH })
            : undefined
        }
      />
      <SectionHeader title={t('compose.channel')} />
      <RadioCards
        label={t('compose.channel')}
        options={options}
        value={channel}
        onChange={(value) => form.setValue('channel', value)}
      />
    </Screen>
  );
}
