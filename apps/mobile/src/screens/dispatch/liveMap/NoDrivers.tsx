import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardHeading } from '@/components/CardHeading';
import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/constants/theme';

/** `isCompact` leaves out the illustration, so that it fits the collapsed sheet. */
export function NoDrivers({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const title = t('map.empty.title');
  const message = t('map.empty.message');
  const action = {
    label: t('openBoard'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Board' }),
  };

  if (!isCompact)
    return <EmptyState illustration="truck" title={title} message={message} action={action} />;

  return (
    <View style={styles.compact}>
      <CardHeading icon="truck-outline" tone="primary" title={title} detail={message} />
      <Button {...action} isCompact variant="outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.lg, padding: SPACING.lg },
});
