import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

interface AccordionProps {
  title: string;
  subtitle?: string;
  /** An icon or a thumbnail before the title. */
  leading?: ReactNode;
  isInitiallyExpanded?: boolean;
  /** Rendered only while expanded. */
  children: ReactNode;
}

export function Accordion({ isInitiallyExpanded = false, children, ...rowProps }: AccordionProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          {...rowProps}
          isPadded={false}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  content: { gap: SPACING.md, paddingBottom: SPACING.md },
});
