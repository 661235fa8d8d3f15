import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/theme';

import { Skeleton } from './Skeleton';

const FIELD_COUNT = 3;

/** The loading state of a form. It brings its own screen margin. */
export function SkeletonForm() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.form}>
      <Skeleton width="40%" height={16} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Skeleton key={index} height={SIZE.field} radius={RADIUS.input} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.lg },
});
