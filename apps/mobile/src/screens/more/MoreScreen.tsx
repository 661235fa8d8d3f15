import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { SignOutSheet } from '@/components/SignOutSheet';
import { joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOrganisation } from '@/hooks/useOrganisation';
import { NextSetupStepBanner } from '@/screens/admin/NextSetupStepBanner';

import { MenuGrid } from './MenuGrid';
import { SummaryCard } from './SummaryCard';
import { SyncSummaryCard } from './sync/SyncSummaryCard';
import { useMenuItems } from './useMenuItems';

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const organisation = useOrganisation();
  const menuItems = useMenuItems();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<Header title={t('title')} />}>
      <SummaryCard
        leading={<Logo size={44} />}
        title={user.displayName}
        subtitle={joinDetails([organisation?.name, t(`common:role.${user.role}`)])}
      />
      <SyncSummaryCard onPress={() => navigation.navigate('SyncStatus')} />
      {user.role === 'admin' && <NextSetupStepBanner />}
      <MenuGrid
        items={[
          ...menuItems,
          { icon: 'logout', label: t('signOut.confirm'), onPress: () => setIsSigningOut(true) },
        ]}
      />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
