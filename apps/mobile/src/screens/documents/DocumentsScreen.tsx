import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatMoveReference } from '@/formatting';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { DocumentList } from './DocumentList';
import { listDepartedStops } from './listDepartedStops';

export function DocumentsScreen({ navigation, route }: ScreenProps<'Documents'>) {
  const { t } = useTranslation('documents');
  const move = useMove(route.params.moveId);
  if (!move) return <MissingMoveScreen />;

  return (
    <Screen
      header={<Header title={t('documents.title')} subtitle={formatMoveReference(move)} />}
      banner={<SyncBanner />}
    >
      {listDepartedStops(move).length > 0 ? (
        <DocumentList isFullScreen move={move} />
      ) : (
        <EmptyState
          illustration="truck"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
          action={{ label: t('documents.emptyAction'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
