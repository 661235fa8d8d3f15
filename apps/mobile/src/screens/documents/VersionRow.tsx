import type { DocumentVersion } from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { SPACING, useFontScale, useHasLargeText } from '@/constants/theme';
import { formatDayTime, joinDetails } from '@/formatting';

import { EmailStatus } from './EmailStatus';
import { useDocumentSharing } from './useDocumentSharing';

/** With less room for the texts, the button moves under them. */
const MIN_TEXT_WIDTH = 120;

interface VersionRowProps {
  version: DocumentVersion;
  timeZone: string | null;
  children: ReactNode;
}

export function VersionRow({ version, timeZone, children }: VersionRowProps) {
  const { t } = useTranslation(['documents', 'common']);
  const sharing = useDocumentSharing();
  const hasLargeText = useHasLargeText();
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const { issuedAt, omittedFileCount } = version;

  return (
    <>
      <Divider />
      <View style={styles.row}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text weight="medium">{t('documents.version', { version: version.version })}</Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails([
              formatDayTime(issuedAt, timeZone),
              omittedFileCount > 0 && t('documents.omitted', { count: omittedFileCount }),
            ])}
          </Text>
        </View>
        <Button
          isCompact
          variant="outline"
          icon="share-variant-outline"
          label={t('common:actions.share')}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(version)}
          style={hasLargeText && styles.wideButton}
        />
      </View>
      <EmailStatus version={version} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1 },
  wideButton: { flexGrow: 1 },
});
