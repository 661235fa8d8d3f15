import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { PERMISSION_ICONS } from '@/constants/permissionIcons';

import type { MoveStop } from '../shared/useDriverMove';
import { type MovePermissionName, useMovePermissions } from './useMovePermissions';

/** Explains and requests the permissions that are still undecided, then opens `stop`. */
export function StartMoveButton({ move, stop }: MoveStop) {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const { listUndecidedPermissions, requestPermissions } = useMovePermissions();
  const [undecidedNames, setUndecidedNames] = useState<MovePermissionName[]>([]);

  const openStop = () => navigation.navigate('Stop', { moveId: move.id, stopId: stop.id });

  async function startMove() {
    const names = await listUndecidedPermissions();

    if (names.length > 0) setUndecidedNames(names);
    else openStop();
  }

  return (
    <>
      <Button label={t('move.start')} onPress={startMove} />
      <ConfirmSheet
        isOpen={undecidedNames.length > 0}
        onClose={() => setUndecidedNames([])}
        title={t('permissions.title')}
        message={t('permissions.message')}
        confirmLabel={t('common:actions.continue')}
        onConfirm={() => requestPermissions(undecidedNames).then(openStop)}
      >
        <View>
          {undecidedNames.map((name) => (
            <ListRow
              key={name}
              isPadded={false}
              icon={PERMISSION_ICONS[name]}
              tone="primary"
              hasIconTile
              title={t(`permissions.${name}.title`)}
              subtitle={t(`permissions.${name}.reason`)}
            />
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}
