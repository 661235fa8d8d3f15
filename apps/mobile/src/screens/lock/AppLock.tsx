import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Palette, useStyles } from '@/constants/theme';
import { AppCoveredContext } from '@/context/AppCoveredContext';
import { useSession } from '@/hooks/useSession';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** Covers `children` while the app is locked. They stay mounted, so a half-filled form survives. */
export function AppLock({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const { user } = useSession();
  const { status, unlockApp } = useAppLock(user?.id);
  const isCovered = user !== null && status !== 'unlocked';

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <AppCoveredContext value={isCovered}>{children}</AppCoveredContext>
      </View>
      {isCovered && (
        <View testID={`cover-${status}`} style={styles.cover}>
          {status === 'locked' && <LockScreen user={user} onUnlock={unlockApp} />}
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    cover: { position: 'absolute', inset: 0, backgroundColor: palette.background },
  });
