import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheetHost } from '@/components/BottomSheet';
import { ErrorScreen } from '@/components/ErrorBoundary';
import { useSession } from '@/hooks/useSession';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import { AppLock } from '@/screens/lock/AppLock';

import { AuthNavigator } from './AuthNavigator';
import { NAVIGATOR_BY_ROLE } from './roleNavigators';
import type { StackParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<StackParamList>>;
}

export function RootNavigator({ navigationRef }: RootNavigatorProps) {
  const { t } = useTranslation('shell');
  const { status, user, restore } = useSession();
  const theme = useNavigationTheme();
  useSplashScreen({ isVisible: status === 'loading' });

  if (status === 'loading') return null;
  if (status === 'failed') {
    return <ErrorScreen message={t('restoreFailed')} onRetry={() => void restore()} />;
  }

  const Navigator = user ? NAVIGATOR_BY_ROLE[user.role] : AuthNavigator;

  // The key discards the previous role's history, whose routes the new role may not have.
  return (
    <AppLock>
      <NavigationContainer key={user?.role} ref={navigationRef} theme={theme}>
        <BottomSheetHost>
          <Navigator />
        </BottomSheetHost>
      </NavigationContainer>
    </AppLock>
  );
}
