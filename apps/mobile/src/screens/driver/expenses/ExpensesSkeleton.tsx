import times from 'lodash/times';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

const EXPENSE_COUNTS = [2, 1];

/** The loading state of the expense list: for each move a heading, its expenses and their total. */
export function ExpensesSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {EXPENSE_COUNTS.map((expenseCount) => (
        <View key={expenseCount} style={styles.group}>
          <View style={styles.line}>
            <Skeleton width="45%" height={16} />
            <Skeleton width={56} />
          </View>
          <Card isPadded={false}>
            {times(expenseCount, (index) => (
              <Fragment key={index}>
                <View style={styles.row}>
                  <View style={styles.line}>
                    <Skeleton width={64} height={16} />
                    <Skeleton width={88} height={16} />
                  </View>
                  <View style={styles.line}>
                    <Skeleton width={112} />
                    <Skeleton width={72} height={20} radius={RADIUS.pill} />
                  </View>
                </View>
                <Divider />
              </Fragment>
            ))}
            <View style={[styles.row, styles.line]}>
              <Skeleton width={40} height={16} />
              <Skeleton width={104} height={20} />
            </View>
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xl, padding: SPACING.lg },
  group: { gap: SPACING.md },
  row: { gap: SPACING.sm, padding: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
