import type { Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpenseList } from '@/components/ExpenseList';
import { UnderlinedTabs } from '@/components/UnderlinedTabs';
import { SPACING } from '@/constants/theme';

import { DropoffNeededBanner } from '../shared/DropoffNeededBanner';
import { MoveNotices } from '../shared/MoveNotices';
import { StopsTab } from './StopsTab';
import { VehiclesTab } from './VehiclesTab';

const TABS = ['stops', 'vehicles', 'expenses'] as const;

export function MoveTabs({ move }: { move: Move }) {
  const { t } = useTranslation('driver');
  const [tab, setTab] = useState<(typeof TABS)[number]>('stops');

  return (
    <>
      <UnderlinedTabs
        options={TABS.map((value) => ({ value, label: t(`move.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View style={styles.content}>
        <MoveNotices moveId={move.id} />
        <DropoffNeededBanner move={move} />
        {tab === 'stops' && <StopsTab move={move} />}
        {tab === 'vehicles' && <VehiclesTab move={move} />}
        {tab === 'expenses' && <ExpenseList move={move} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
