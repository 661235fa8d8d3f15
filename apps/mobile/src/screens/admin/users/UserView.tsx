import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SkeletonForm } from '@/components/Skeleton';
import { UserSummary } from '@/components/UserSummary';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useMember';

import { UserForm } from './UserForm';
import { useUserDetail } from './useUserDetail';

export function UserView({ userId }: { userId: string }) {
  const { t } = useTranslation('admin');
  const member = useMember(userId);
  const detailQuery = useUserDetail(userId);

  if (detailQuery.data) return <UserForm user={detailQuery.data} />;

  return (
    <Screen header={<Header title={t('user.header')} />} isPadded={false}>
      <View style={styles.summary}>{member && <UserSummary user={member} />}</View>
      <QueryFallback query={detailQuery} skeleton={<SkeletonForm />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
