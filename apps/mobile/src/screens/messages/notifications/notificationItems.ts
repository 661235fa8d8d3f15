import type { AttentionType, Message } from '@tiedown/domain';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { describeNotice, formatMoveReference, formatMoveTitle, joinDetails } from '@/formatting';
import { i18n } from '@/locales';
import { ATTENTION_TONES } from '@/screens/dispatch/board/attentionTones';
import type { BoardRow } from '@/screens/dispatch/board/boardRows';
import type { Notice } from '@/sync/notices';

import { CHANNEL_ICONS } from '../shared/channelIcons';

type NotificationSubject =
  | { type: 'notice'; moveId: string }
  | { type: 'attention'; moveId: string }
  | { type: 'message'; driverId: string };

export interface NotificationItem {
  /** The id of the notice, the move or the message. */
  id: string;
  subject: NotificationSubject;
  icon: IconName;
  tone: Tone;
  title: string;
  preview: string;
  timestamp: string;
  isUnread: boolean;
}

const NOTICE_APPEARANCES: Record<Notice['kind'], Pick<NotificationItem, 'icon' | 'tone'>> = {
  assigned: { icon: 'truck-flatbed', tone: 'info' },
  edited: { icon: 'pencil-outline', tone: 'warning' },
  withdrawn: { icon: 'truck-minus-outline', tone: 'danger' },
  cancelled: { icon: 'cancel', tone: 'danger' },
  expense_decided: { icon: 'receipt-text-outline', tone: 'info' },
};

const ATTENTION_ICONS: Record<AttentionType, IconName> = {
  conflict: 'sync-alert',
  driver_needed: 'account-off-outline',
  dropoff_needed: 'map-marker-plus-outline',
  open_exception: 'alert-outline',
  follow_up_needed: 'flag-outline',
  past_window: 'clock-alert-outline',
  email_failed: 'email-alert-outline',
  expense_to_review: 'receipt-text-outline',
  assignment_unacknowledged: 'account-clock-outline',
  off_site: 'map-marker-alert-outline',
};

export function buildNoticeNotification(notice: Notice): NotificationItem {
  const { title, lines } = describeNotice(notice);

  return {
    ...NOTICE_APPEARANCES[notice.kind],
    id: notice.id,
    subject: { type: 'notice', moveId: notice.moveId },
    title,
    preview: joinDetails(lines),
    timestamp: notice.createdAt,
    isUnread: !notice.isSeen,
  };
}

/** Lists one item per move that needs attention. It stays until a dispatcher has dealt with it. */
export function listAttentionNotifications(rows: BoardRow[]): NotificationItem[] {
  return rows.flatMap(({ move, driverName, attentionItems }): NotificationItem[] => {
    const [mostUrgent] = attentionItems;
    if (!mostUrgent) return [];

    const summaries = attentionItems.map(({ type, count }) =>
      i18n.t(`summary.${type}`, { ns: 'board', count }),
    );

    return [
      {
        id: move.id,
        subject: { type: 'attention', moveId: move.id },
        icon: ATTENTION_ICONS[mostUrgent.type],
        tone: ATTENTION_TONES[mostUrgent.type],
        title: formatMoveTitle(move),
        preview: [summaries, [formatMoveReference(move), driverName]].map(joinDetails).join('\n'),
        timestamp: move.updatedAt,
        isUnread: false,
      },
    ];
  });
}

export function buildMessageNotification(
  message: Message,
  driverId: string,
  senderName: string,
): NotificationItem {
  return {
    id: message.id,
    subject: { type: 'message', driverId },
    icon: CHANNEL_ICONS[message.channel],
    tone: 'neutral',
    title: senderName,
    preview: message.body,
    timestamp: message.sentAt,
    isUnread: message.readAt === null,
  };
}
