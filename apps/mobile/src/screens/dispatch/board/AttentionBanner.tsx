import { ATTENTION_TYPES } from '@tiedown/domain';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { joinDetails } from '@/formatting';

import { ATTENTION_TONES } from './attentionTones';
import type { BoardRow } from './boardRows';

/** About the width of one total, such as "2 expenses to review". */
const TOTAL_WIDTH = 240;
const MAX_NAMED_COUNT = 3;

interface AttentionBannerProps {
  rows: BoardRow[];
  onPress: () => void;
}

/** Totals what needs attention in `rows`, and names the most urgent kinds. */
export function AttentionBanner({ rows, onPress }: AttentionBannerProps) {
  const { t } = useTranslation('board');
  const { width, fontScale } = useWindowDimensions();
  const namedCount = clamp(Math.round(width / fontScale / TOTAL_WIDTH), 1, MAX_NAMED_COUNT);

  const items = rows.flatMap((row) => row.attentionItems);
  const totals = ATTENTION_TYPES.map((type) => ({
    type,
    count: sumBy(items, (item) => (item.type === type ? item.count : 0)),
  })).filter(({ count }) => count > 0);
  const [mostUrgent] = totals;
  if (!mostUrgent) return null;

  const itemCount = sumBy(totals.slice(namedCount), 'count');
  const message = joinDetails([
    ...totals.slice(0, namedCount).map(({ type, count }) => t(`summary.${type}`, { count })),
    itemCount > 0 && t('moreItems', { itemCount }),
  ]);

  return <Banner tone={ATTENTION_TONES[mostUrgent.type]} message={message} onPress={onPress} />;
}
