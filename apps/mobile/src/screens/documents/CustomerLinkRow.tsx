import type { CustomerLink, Stop } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { formatDate, formatDayTime, formatStopTitle } from '@/formatting';

interface CustomerLinkRowProps {
  link: CustomerLink;
  stop: Stop;
  /** Undefined for a link that was created earlier. */
  url: string | undefined;
  onShare: (url: string) => Promise<void>;
  onRevoke: () => void;
}

export function CustomerLinkRow({ link, stop, url, onShare, onRevoke }: CustomerLinkRowProps) {
  const { t } = useTranslation('documents');
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatStopTitle(stop);

  const buttons = (
    <View style={styles.buttons}>
      {url && (
        <IconButton
          icon="share-variant-outline"
          label={t('links.share', { name })}
          onPress={() => onShare(url)}
        />
      )}
      <Button
        isCompact
        variant="outline"
        label={t('links.revokeShort')}
        accessibilityLabel={t('links.revokeLabel', { name })}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );

  return (
    <>
      <ListRow
        isPadded={false}
        title={name}
        subtitle={t('links.dates', {
          created: formatDayTime(link.createdAt),
          expires: formatDate(link.expiresAt),
        })}
        trailingLabel={buttons}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('links.revokeQuestion')}
        message={t('links.revokeMessage', { name })}
        confirmLabel={t('links.revoke')}
        onConfirm={onRevoke}
      />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
