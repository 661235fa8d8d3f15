import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FloatingActionButton } from '@/components/FloatingActionButton';
import { Screen } from '@/components/Screen';
import { DETAIL_PANE_WIDTH } from '@/components/SplitView';
import { SyncBanner } from '@/components/SyncBanner';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDataState } from '@/hooks/useDataState';
import { OwnMoveBanner } from '@/screens/driver/today/OwnMoveBanner';

import { MovePaneLayout } from '../shared/MovePaneLayout';
import { useMovePane } from '../shared/useMovePane';
import { BoardHeader } from './BoardHeader';
import { BoardList } from './BoardList';
import { EmptyBoard } from './EmptyBoard';
import { useBoard } from './useBoard';

const MIN_TABLE_WIDTH = 600;

/** Every move of the organisation. */
export function BoardScreen() {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const board = useBoard();
  const pane = useMovePane();
  const hasPulled = useDataState((state) => state.account.lastSyncedAt !== null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const isListVisible = board.hasMoves || isSearchOpen;
  // Before the first pull, a skeleton has the list's layout.
  const isFullWidth = isListVisible || !hasPulled;
  const listWidth = pane.move ? width - DETAIL_PANE_WIDTH : width;
  const hasColumns = listWidth >= MIN_TABLE_WIDTH * fontScale;
  const createMove = () => navigation.navigate('MoveForm');

  return (
    <MovePaneLayout pane={pane}>
      <Screen
        header={<BoardHeader />}
        banner={
          <>
            <SyncBanner />
            {role === 'admin' && <OwnMoveBanner />}
          </>
        }
        floatingAction={
          board.rows.length > 0 &&
          // Above the keyboard it would cover the results.
          board.filters.searchText === '' &&
          !hasColumns && (
            <FloatingActionButton icon="plus" label={t('createMove')} onPress={createMove} />
          )
        }
        isScrollable={!isListVisible}
        isPadded={!isFullWidth}
        isFullWidth={isFullWidth}
      >
        {isListVisible ? (
          <BoardList
            board={board}
            hasColumns={hasColumns}
            onCreateMove={createMove}
            selectedMoveId={pane.move?.id}
            onOpenMove={pane.showDetail}
          />
        ) : (
          <EmptyBoard onCreateMove={createMove} onOpenSearch={() => setIsSearchOpen(true)} />
        )}
      </Screen>
    </MovePaneLayout>
  );
}
