import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useImageFiles } from '@/hooks/useImageFiles';

interface EvidenceSharingProps {
  fileIds: string[];
  /** The record as text. */
  lines: string[];
}

/** Offers each image, one at a time as the share sheet requires, and the record's full content. */
export function EvidenceSharing({ fileIds, lines }: EvidenceSharingProps) {
  const { t } = useTranslation('sync');
  const { sharing } = useServices();
  const { findImage } = useImageFiles();
  const images = fileIds.flatMap((fileId) => findImage(fileId) ?? []);

  const showShareError = () => showToast(t('discard.shareFailed'), 'error');
  const shareDetails = () => sharing.shareText(lines.join('\n')).catch(showShareError);

  return (
    <>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((image, index) => (
            <Touchable
              key={image.uri}
              aria-label={t('discard.shareImage', { position: index + 1 })}
              onPress={() => sharing.shareFile(image).catch(showShareError)}
              style={styles.thumbnail}
            >
              <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />
              <IconTile icon="share-variant" tone="primary" size={28} />
            </Touchable>
          ))}
        </View>
      )}
      <Button icon="share-variant" label={t('discard.shareDetails')} onPress={shareDetails} />
    </>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: {
    width: 80,
    height: 80,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
  },
});
