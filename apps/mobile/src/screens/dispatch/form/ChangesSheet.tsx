import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import type { ChangeLine } from './describeChanges';

/** Open while it has `lines`. */
export function ChangesSheet({ lines, onClose }: { lines: ChangeLine[]; onClose: () => void }) {
  const { t } = useTranslation('moveForm');

  return (
    <BottomSheet isOpen={lines.length > 0} onClose={onClose} title={t('changes.title')}>
      <Text color="textSecondary">{t('changes.message')}</Text>
      <Card>
        {lines.map(({ text, detail, warning }, index) => (
          <View key={index}>
            <Text weight="medium">{text}</Text>
            {detail ? (
              <Text variant="detail" color="textSecondary">
                {detail}
              </Text>
            ) : null}
            {warning ? (
              <Text variant="detail" color="warning">
                {warning}
              </Text>
            ) : null}
          </View>
        ))}
      </Card>
      <Button label={t('changes.review')} onPress={onClose} />
    </BottomSheet>
  );
}
