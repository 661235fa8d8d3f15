import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/theme';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const FIELD_COUNT = 3;

/** The loading state of a form. It brings its own screen margin. */
export function SkeletonForm() {
  return (
    <SkeletonGroup style={styles.form}>
      <Skeleton width="40%" height={16} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Skeleton key={index} height={SIZE.field} radius={RADIUS.input} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.lg },
});
