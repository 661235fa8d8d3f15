import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Invitation } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resendInvitation, revokeInvitation } from '@/api/adminRequests';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { showRequestError } from '@/components/RequestError';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { formatEmailAddress, formatRelativeTime, joinDetails } from '@/formatting';
import { useApiMutation } from '@/hooks/useApiMutation';

import { INVITATIONS_QUERY_KEY } from './useInvitations';

interface InvitationSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps) {
  const { id, displayName, email, role, sentAt } = invitation;
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const buildMutationOptions = (successMessage: string) => ({
    onSuccess: () => showToast(successMessage),
    onError: showRequestError,
    async onSettled() {
      onClose();
      await queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
    },
  });
  const resend = useApiMutation(resendInvitation, buildMutationOptions(t('invitation.sent')));
  const revoke = useApiMutation(revokeInvitation, buildMutationOptions(t('invitation.revoked')));

  function editInvitation() {
    onClose();
    navigation.navigate('InviteUser', { replacedInvitation: invitation });
  }

  return (
    <BottomSheet isOpen title={displayName} onClose={onClose}>
      <View>
        <Text>{formatEmailAddress(email)}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails([
            t(`common:role.${role}`),
            t('invitation.sentAt', { time: formatRelativeTime(sentAt) }),
          ])}
        </Text>
      </View>
      <Button
        label={t('invitation.resend')}
        icon="email-fast-outline"
        isLoading={resend.isPending}
        onPress={() => resend.mutate(id)}
      />
      <Button
        variant="outline"
        label={t('invitation.edit')}
        icon="pencil-outline"
        onPress={editInvitation}
      />
      <Button
        variant="outline"
        label={t('invitation.revoke')}
        icon="email-remove-outline"
        isLoading={revoke.isPending}
        onPress={() => revoke.mutate(id)}
      />
    </BottomSheet>
  );
}
