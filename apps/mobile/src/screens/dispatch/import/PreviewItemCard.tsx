import without from 'lodash/without';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/formatting';

import type { PreviewItem } from './previewItems';
import { PreviewMoveCard } from './PreviewMoveCard';
import { ProblemCard } from './ProblemCard';
import type { ChoicesProps } from './useImportPreview';

export function PreviewItemCard({
  item,
  choices,
  updateChoices,
}: ChoicesProps & { item: PreviewItem }) {
  const { t } = useTranslation('imports');

  switch (item.type) {
    case 'move':
      return <PreviewMoveCard move={item.move} />;
    case 'problem':
      return <ProblemCard problem={item.problem} choices={choices} updateChoices={updateChoices} />;
    case 'duplicate':
      return (
        <Card isPadded={false}>
          <ListRow
            icon="check-all"
            title={t('duplicate', { reference: item.reference })}
            subtitle={joinDetails([t('line', { line: item.line }), item.identifier])}
          />
        </Card>
      );
    case 'skipped':
      return (
        <Card isPadded={false}>
          <ListRow
            icon="debug-step-over"
            title={t('line', { line: item.line })}
            subtitle={t('skipped')}
            trailingLabel={
              <Button
                isCompact
                variant="text"
                label={t('actions.restore')}
                onPress={() =>
                  updateChoices({ skippedLines: without(choices.skippedLines, item.line) })
                }
              />
            }
          />
        </Card>
      );
  }
}
