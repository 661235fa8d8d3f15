import { type AttentionItem, listOpenExceptions } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

import { ATTENTION_TONES } from './attentionTones';
import type { BoardRow } from './boardRows';

/** The chips of a row, for a parent that lays them out. A single exception is named by its type. */
export function AttentionChips({ row }: { row: BoardRow }) {
  const { t } = useTranslation(['board', 'common']);

  function formatLabel({ type, count }: AttentionItem): string {
    const [exception] =
      type === 'open_exception' && count === 1 ? listOpenExceptions(row.move) : [];
    if (!exception) return t(`marks.${type}`, { count });

    return exception.reasonCode
      ? t(`common:reasonCode.${exception.reasonCode}`)
      : t(`common:exceptionType.${exception.type}`);
  }

  return row.attentionItems.map((item) => (
    <Chip key={item.type} label={formatLabel(item)} tone={ATTENTION_TONES[item.type]} />
  ));
}
