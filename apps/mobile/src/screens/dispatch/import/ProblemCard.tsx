import { useRecyclingState } from '@shopify/flash-list';
import { type ImportProblem, isImportError } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddressPicker, type PickedAddress } from '@/components/AddressPicker';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import { CellEditor } from './CellEditor';
import { describeProblem } from './describeProblem';
import { toImportAddress } from './toImportAddress';
import type { ChoicesProps } from './useImportPreview';

export function ProblemCard({
  problem,
  choices,
  updateChoices,
}: ChoicesProps & { problem: ImportProblem }) {
  const { t } = useTranslation('imports');
  const { line, code, field, value, detail } = problem;
  const [isEditing, setIsEditing] = useRecyclingState(false, [line, field]);

  const isError = isImportError(problem);
  const needsAddress = code === 'address_not_found' || code === 'address_ambiguous';

  function correctAddress(picked: PickedAddress) {
    const correction = { text: value, address: toImportAddress(picked) };
    updateChoices({ addressCorrections: [...choices.addressCorrections, correction] });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{t('line', { line })}</Text>
        <Chip
          label={t(isError ? 'needsFix' : 'willImport')}
          tone={isError ? 'danger' : 'warning'}
        />
      </View>
      {value !== '' && (
        <View>
          {field && (
            <Text variant="caption" color="textSecondary">
              {t(`fields.${field}`)}
            </Text>
          )}
          <Text weight="medium" numberOfLines={4}>
            {value}
          </Text>
        </View>
      )}
      <Text variant="detail" color={isError ? 'danger' : 'warning'}>
        {describeProblem(problem)}
      </Text>
      {code === 'address_ambiguous' && (
        <Text variant="detail" color="textSecondary">
          {t('closestMatches', { detail })}
        </Text>
      )}
      {field && needsAddress && (
        <AddressPicker
          label={t(`fields.${field}`)}
          value={null}
          suggestedText={value}
          onChange={correctAddress}
        />
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="text"
          label={t('actions.skip')}
          onPress={() => updateChoices({ skippedLines: [...choices.skippedLines, line] })}
        />
        {field && !needsAddress && (
          <Button
            isCompact
            variant="outline"
            icon="pencil-outline"
            label={t('actions.fix')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </ButtonRow>
      {field && (
        <CellEditor
          // The list recycles this card for other problems.
          key={`${problem.line} ${field} ${problem.value}`}
          isOpen={isEditing}
          problem={problem}
          field={field}
          onApply={(corrections) =>
            updateChoices({ corrections: [...choices.corrections, ...corrections] })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
