import type { PhotoAngle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/theme';

import { EmptyPhotoFrame } from './EmptyPhotoFrame';

interface AddPhotoTileProps {
  angle: PhotoAngle | null;
  onPress: () => void;
}

export function AddPhotoTile({ angle, onPress }: AddPhotoTileProps) {
  const { t } = useTranslation(['capture', 'common']);
  const angleName = angle && t(`common:photoAngle.${angle}`);

  return (
    <EmptyPhotoFrame
      aria-label={angleName ? t('photos.addAngle', { angle: angleName }) : t('photos.add')}
      onPress={onPress}
    >
      <Icon name={angle ? 'camera-outline' : 'camera-plus-outline'} color="primary" />
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {angleName ?? t('common:actions.add')}
      </Text>
    </EmptyPhotoFrame>
  );
}
