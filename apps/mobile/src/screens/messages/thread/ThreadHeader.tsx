import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useMember } from '@/hooks/useMember';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useSupportCall } from '@/hooks/useSupportCall';

import { useThreadTitle } from '../shared/useThreadTitle';

export function ThreadHeader({ driverId }: { driverId: string }) {
  const { t } = useTranslation('messages');
  const user = useCurrentUser();
  const organisation = useOrganisation();
  const supportCall = useSupportCall();
  const dialPhone = useDialPhone();
  const title = useThreadTitle()(driverId);
  const phone = useMember(driverId)?.phone;

  // Before the first pull the phone cannot name the other side.
  if (!organisation) return <Header title={t('title')} />;

  if (driverId === user.id) {
    return (
      <Header
        title={title}
        subtitle={organisation.name}
        actions={supportCall ? [supportCall] : []}
      />
    );
  }
  if (!phone) return <Header title={title} />;

  const label = t('thread.call', { name: title });
  return (
    <Header
      title={title}
      actions={[{ icon: 'phone-outline', label, onPress: () => dialPhone(phone) }]}
    />
  );
}
