import { DATE_ORDERS, type ImportQuestion, MAX_NAME_LENGTH, STOP_KINDS } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { AddressPicker } from '@/components/AddressPicker';
import { RadioCards } from '@/components/RadioCards';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';

import { toImportAddress } from './toImportAddress';
import type { ChoicesProps } from './useImportPreview';

export function QuestionsSection({
  questions,
  choices,
  updateChoices,
}: ChoicesProps & { questions: ImportQuestion[] }) {
  const { t } = useTranslation('imports');
  if (questions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('questions.title')} />
      {questions.includes('customerName') && (
        <TextField
          label={t('questions.customerName')}
          hint={t('questions.hint')}
          value={choices.customerName ?? ''}
          onChangeText={(text) => updateChoices({ customerName: text.trim() === '' ? null : text })}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
      )}
      {STOP_KINDS.filter((kind) => questions.includes(kind)).map((kind) => (
        <AddressPicker
          key={kind}
          label={t(`fields.${kind}Address`)}
          value={choices[kind]}
          onChange={(picked) => updateChoices({ [kind]: toImportAddress(picked) })}
        />
      ))}
      {questions.includes('dateOrder') && (
        <RadioCards
          label={t('questions.dateOrder')}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`questions.${value}`),
            description: t(`questions.${value}_example`),
          }))}
          value={choices.dateOrder ?? undefined}
          onChange={(dateOrder) => updateChoices({ dateOrder })}
        />
      )}
    </>
  );
}
