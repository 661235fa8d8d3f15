import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { PermissionPrompt } from '@/components/PermissionPrompt';
import { Screen } from '@/components/Screen';
import { ForcedDarkTheme } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';

import { Viewfinder, type ViewfinderProps } from './Viewfinder';

/** The camera, or what stands in its way: a permission to ask for, or a failure to start. */
export function CameraOverlay(props: Omit<ViewfinderProps, 'onError'>) {
  const { t } = useTranslation('capture');
  const { camera } = useServices();
  const { status, requestPermission } = usePermission(camera.permission);
  const [hasFailed, setHasFailed] = useState(false);

  usePreventRemove(true, props.onClose);

  return (
    <ForcedDarkTheme>
      {status === 'granted' && !hasFailed ? (
        <Viewfinder {...props} onError={() => setHasFailed(true)} />
      ) : (
        <Screen
          header={<Header title={t('camera.title')} backIcon="close" onBack={props.onClose} />}
          isPadded={false}
        >
          {hasFailed && (
            <ErrorState message={t('camera.unavailable')} onRetry={() => setHasFailed(false)} />
          )}
          {(status === 'undetermined' || status === 'denied') && (
            <PermissionPrompt
              icon="camera-outline"
              title={t(`camera.${status}`)}
              message={t('camera.permissionMessage')}
              isBlocked={status === 'denied'}
              onRequest={requestPermission}
              alternative={{ label: t('camera.skip'), onPress: props.onClose }}
            />
          )}
        </Screen>
      )}
    </ForcedDarkTheme>
  );
}
