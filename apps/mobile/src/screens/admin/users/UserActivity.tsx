import type { UserDetail } from '@tiedown/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { formatRelativeTime, joinDetails } from '@/formatting';

interface UserActivityProps {
  user: UserDetail;
  /** Makes each move a button. */
  onMovePress?: (moveId: string) => void;
}

/** The user's last sync and open moves. */
export function UserActivity({ user: { lastSyncAt, openMoves }, onMovePress }: UserActivityProps) {
  const { t } = useTranslation(['admin', 'common']);

  return (
    <Card isPadded={false}>
      <ListRow
        icon="cloud-sync-outline"
        title={
          lastSyncAt
            ? t('user.lastSync', { time: formatRelativeTime(lastSyncAt) })
            : t('user.neverSynced')
        }
        subtitle={t('user.openMoveCount', { count: openMoves.length })}
      />
      {openMoves.map(({ id, reference, customerName, status }) => (
        <Fragment key={id}>
          <Divider />
          <ListRow
            icon="truck-flatbed"
            title={customerName}
            subtitle={joinDetails([reference, t(`common:moveStatus.${status}`)])}
            hasChevron={onMovePress !== undefined}
            onPress={onMovePress && (() => onMovePress(id))}
          />
        </Fragment>
      ))}
    </Card>
  );
}
