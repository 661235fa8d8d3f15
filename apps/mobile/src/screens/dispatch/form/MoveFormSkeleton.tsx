import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Columns } from '@/components/Columns';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SIZE, SPACING } from '@/constants/theme';

/** The shape of `MoveForm`: the customer, two stops, a vehicle and the driver. */
export function MoveFormSkeleton() {
  const heading = <Skeleton width={88} height={18} />;
  const field = <Skeleton height={SIZE.field} />;
  const card = (
    <Card>
      {heading}
      {field}
    </Card>
  );

  return (
    <SkeletonGroup style={styles.form}>
      <Columns>
        <Column>
          {heading}
          {field}
          {heading}
          {card}
          {card}
        </Column>
        <Column>
          {heading}
          {card}
          {heading}
          {field}
          {field}
        </Column>
      </Columns>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACING.lg },
});
