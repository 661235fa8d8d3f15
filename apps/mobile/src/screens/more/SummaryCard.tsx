import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SPACING, useHasLargeText } from '@/constants/theme';

interface SummaryCardProps {
  /** A tile or a logo, omitted in large text. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

/** A card of one row, aligned with the content of padded cards. */
export function SummaryCard({ leading, title, subtitle, onPress }: SummaryCardProps) {
  const hasLargeText = useHasLargeText();

  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <ListRow
        isPadded={false}
        leading={!hasLargeText && leading}
        title={title}
        subtitle={subtitle}
        hasChevron={onPress !== undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
});
