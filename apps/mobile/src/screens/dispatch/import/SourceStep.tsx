import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SPACING, useHasLargeText } from '@/constants/theme';

import type { NamedSource } from './importSource';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

interface SourceStepProps {
  pastedText: string;
  onChangeText: (text: string) => void;
  onSelect: (source: NamedSource) => void;
}

export function SourceStep({ pastedText, onChangeText, onSelect }: SourceStepProps) {
  const { t } = useTranslation('imports');
  const { pickFile, errorMessage } = useSpreadsheetPicker(onSelect);
  const hasLargeText = useHasLargeText();
  const hasText = pastedText.trim() !== '';

  function selectText() {
    onSelect({ name: t('source.pastedRows'), source: { type: 'text', text: pastedText } });
  }

  const message = (
    <Text color="textSecondary" align="center">
      {t('source.message')}
    </Text>
  );

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={hasText && <Button label={t('source.preview')} onPress={selectText} />}
    >
      <Card style={styles.card}>
        {!hasLargeText && <IconTile icon="file-table-outline" tone="primary" size={64} />}
        <Text variant="title" align="center">
          {t('source.title')}
        </Text>
        {!hasLargeText && message}
        <Button
          variant={hasText ? 'outline' : 'primary'}
          icon="folder-open-outline"
          label={t('source.chooseFile')}
          onPress={pickFile}
          style={styles.button}
        />
        {/* Above the button, large text would push it off a small screen. */}
        {hasLargeText && message}
      </Card>
      {errorMessage && <Banner isInline tone="danger" message={errorMessage} />}
      <SectionHeader title={t('source.pasteTitle')} />
      <TextField
        label={t('source.pastedRows')}
        hint={t('source.pasteHint')}
        value={pastedText}
        onChangeText={onChangeText}
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.xl },
  button: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
