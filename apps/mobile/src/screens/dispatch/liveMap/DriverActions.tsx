import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { LimitedFontScale } from '@/components/Text';
import { type Palette, SPACING, useStyles } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useMember } from '@/hooks/useMember';

import { useMessageDriverAction } from '../shared/useMessageDriverAction';

/** Message and Call, pinned under the selected driver's scrolling details. */
export function DriverActions({ driverId }: { driverId: string }) {
  const { t } = useTranslation('tracking');
  const styles = useStyles(createStyles);
  const dialPhone = useDialPhone();
  const messageAction = useMessageDriverAction({ driverId });
  const phone = useMember(driverId)?.phone;
  if (!messageAction) return null;

  return (
    <View style={styles.footer}>
      <LimitedFontScale>
        <ButtonRow>
          <Button {...messageAction} isCompact label={t('map.message')} />
          {phone ? (
            <Button
              isCompact
              variant="outline"
              icon="phone-outline"
              label={t('map.call')}
              onPress={() => dialPhone(phone)}
            />
          ) : null}
        </ButtonRow>
      </LimitedFontScale>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    footer: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });
