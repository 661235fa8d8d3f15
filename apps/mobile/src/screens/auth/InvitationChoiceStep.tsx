import type { InvitationChoice } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { RadioCards } from '@/components/RadioCards';
import { RequestError } from '@/components/RequestError';
import { Screen } from '@/components/Screen';

import { ARTWORK_SIZE, AuthIntro } from './AuthIntro';

interface InvitationChoiceStepProps {
  invitations: InvitationChoice[];
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: (invitationId: string) => void;
}

export function InvitationChoiceStep({
  invitations,
  isSubmitting,
  error,
  onSubmit,
}: InvitationChoiceStepProps) {
  const { t } = useTranslation(['auth', 'common']);
  const [selectedId, setSelectedId] = useState<string>();
  const invitation = invitations.find(({ id }) => id === selectedId);

  return (
    <Screen
      header={<Header title={t('invitationChoice.header')} />}
      footer={
        <>
          <RequestError error={error} />
          <Button
            label={t('invitationChoice.submit')}
            disabledReason={invitation ? null : t('invitationChoice.unselected')}
            isLoading={isSubmitting}
            onPress={() => invitation && onSubmit(invitation.id)}
          />
        </>
      }
    >
      <AuthIntro
        artwork={<IconTile icon="email-multiple-outline" tone="primary" size={ARTWORK_SIZE} />}
        title={t('invitationChoice.title')}
        message={t('invitationChoice.message')}
      />
      <RadioCards
        label={t('invitationChoice.header')}
        options={invitations.map(({ id, organisationName, role }) => ({
          value: id,
          label: organisationName,
          description: t(`common:role.${role}`),
          icon: 'domain',
        }))}
        value={selectedId}
        onChange={setSelectedId}
      />
    </Screen>
  );
}
