import { canDrive } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Text } from '@/components/Text';
import { readAppVersion } from '@/config/appConfig';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/routes';
import { SecuritySection } from '@/screens/account/SecuritySection';

import { LanguageSection } from './LanguageSection';
import { PermissionsSection } from './PermissionsSection';
import { TrackingSection } from './TrackingSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'more']);
  const isDriver = canDrive(useCurrentUser().role);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<Header title={t('title')} />}>
      {isDriver && <TrackingSection />}
      <PermissionsSection isDriver={isDriver} />
      <LanguageSection />
      <SecuritySection />
      <Card isPadded={false}>
        {isDriver && (
          <>
            <ListRow
              hasChevron
              icon="bluetooth"
              title={t('more:scannerHelp')}
              onPress={() => navigation.navigate('ScannerHelp')}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="logout"
          tone="danger"
          title={t('more:signOut.confirm')}
          onPress={() => setIsSigningOut(true)}
        />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: readAppVersion() })}
      </Text>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
