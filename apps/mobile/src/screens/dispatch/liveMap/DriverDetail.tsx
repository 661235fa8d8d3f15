import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { StopTimeline } from '@/components/StopTimeline';
import { SPACING } from '@/constants/theme';
import { formatMoveTitle } from '@/formatting';
import { useDialPhone } from '@/hooks/useDialPhone';
import { useMember } from '@/hooks/useMember';

import { describeProgress } from '../board/describeProgress';
import { useMessageDriverAction } from '../shared/useMessageDriverAction';
import { DriverRow } from './DriverRow';
import { findDriverEta, type LiveDriver } from './liveDrivers';

export function DriverDetail({ driver, onClose }: { driver: LiveDriver; onClose: () => void }) {
  const { t } = useTranslation(['tracking', 'common']);
  const { move, restriction } = driver;
  const navigation = useNavigation();
  const dialPhone = useDialPhone();
  const messageAction = useMessageDriverAction(move);
  const phone = useMember(driver.id)?.phone;
  const eta = findDriverEta(driver);

  return (
    <>
      <DriverRow
        driver={driver}
        trailing={<IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />}
      />
      <View style={styles.content}>
        <Card isPadded={false}>
          <ListRow
            hasChevron
            title={formatMoveTitle(move)}
            subtitle={describeProgress({ move, eta })}
            onPress={() => navigation.navigate('MoveReview', { moveId: move.id })}
          />
        </Card>
        {messageAction && (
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
        )}
        {restriction && (
          <Banner isInline tone="warning" message={t(`map.modeReason.${restriction}`)} />
        )}
        <StopTimeline move={move} titleKind="name" eta={eta ?? undefined} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
