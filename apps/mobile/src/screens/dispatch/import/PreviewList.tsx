import { FlashList } from '@shopify/flash-list';
import type { ImportPreview } from '@tiedown/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { UnderlinedTabs } from '@/components/UnderlinedTabs';
import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/formatting';

import { ColumnsSection } from './ColumnsSection';
import { PreviewItemCard } from './PreviewItemCard';
import { listPreviewItems, PREVIEW_TABS, type PreviewTab } from './previewItems';
import { PreviewSummary } from './PreviewSummary';
import { QuestionsSection } from './QuestionsSection';
import type { ChoicesProps } from './useImportPreview';

export function PreviewList({
  preview,
  ...choicesProps
}: ChoicesProps & { preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const { skippedLines } = choicesProps.choices;
  const itemsByTab = useMemo(
    () => listPreviewItems(preview, skippedLines),
    [preview, skippedLines],
  );
  const [chosenTab, setChosenTab] = useState<PreviewTab | null>(null);

  const tab = chosenTab ?? PREVIEW_TABS.find((name) => itemsByTab[name].length > 0) ?? 'moves';
  const unlistedMoveCount = tab === 'moves' ? preview.moveCount - preview.moves.length : 0;
  const tabOptions = PREVIEW_TABS.map((value) => {
    const count = value === 'moves' ? preview.moveCount : itemsByTab[value].length;
    return { value, label: `${t(`tabs.${value}`)} ${formatNumber(count)}` };
  });

  const renderNote = (text: string) => (
    <Text color="textSecondary" align="center" style={styles.note}>
      {text}
    </Text>
  );

  return (
    <FlashList
      data={itemsByTab[tab]}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PreviewItemCard item={item} {...choicesProps} />
        </View>
      )}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <PreviewSummary preview={preview} {...choicesProps} />
            <ColumnsSection preview={preview} {...choicesProps} />
            <QuestionsSection questions={preview.questions} {...choicesProps} />
          </View>
          <UnderlinedTabs
            label={t('tabs.label')}
            options={tabOptions}
            value={tab}
            onChange={setChosenTab}
          />
        </>
      }
      ListEmptyComponent={renderNote(t(`empty.${tab}`))}
      ListFooterComponent={
        unlistedMoveCount > 0 ? renderNote(t('moreMoves', { count: unlistedMoveCount })) : null
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  item: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  note: { padding: SPACING.xl },
});
