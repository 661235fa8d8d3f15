import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { joinDetails } from '@/formatting';

import { useCaptureDrafts } from './useCaptureDrafts';

const EXCERPT_OPTIONS = { length: 40, separator: ' ', omission: '…' };

interface ExceptionDraftBannersProps {
  moveId: string;
  /** The draft that is already on screen. */
  excludedKey?: string;
}

/** Offers each unsaved exception of a move, whichever prefill its form was opened with. */
export function ExceptionDraftBanners({ moveId, excludedKey }: ExceptionDraftBannersProps) {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useNavigation();
  const drafts = useCaptureDrafts().filter(
    (draft) => draft.moveId === moveId && draft.key !== excludedKey,
  );

  return drafts.map(
    ({ key, route, photos, lines }) =>
      route.name === 'Exception' && (
        <Banner
          key={key}
          isInline
          icon="history"
          message={joinDetails([
            t('draft.unsavedException'),
            photos.length > 0 && t('common:photoCount', { count: photos.length }),
            truncate(lines[0], EXCERPT_OPTIONS),
          ])}
          onPress={() => navigation.navigate('Exception', route.params)}
        />
      ),
  );
}
