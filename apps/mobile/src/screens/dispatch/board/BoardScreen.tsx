import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FloatingActionButton } from '@/components/FloatingActionButton';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { type Palette, useIsTablet, useStyles } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMove } from '@/hooks/useMove';
import { OwnMoveBanner } from '@/screens/driver/today/OwnMoveBanner';

import { MoveReview } from '../review/MoveReview';
import { BoardHeader } from './BoardHeader';
import { BoardList } from './BoardList';
import { EmptyBoard } from './EmptyBoard';
import { useBoard } from './useBoard';

const DETAIL_PANE_WIDTH = 400;
const MIN_TABLE_WIDTH = 600;

/** Every move of the organisation. On a tablet the chosen move opens beside the list. */
export function BoardScreen() {
  const { t } = useTranslation('board');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const board = useBoard();
  const [selectedMoveId, setSelectedMoveId] = useState<string | null>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const selectedMove = useMove(isTablet ? selectedMoveId : null);
  const isFocused = useIsFocused();

  const closePane = () => setSelectedMoveId(null);
  useAndroidBack(closePane, isFocused && selectedMove !== undefined);

  const isListVisible = board.hasMoves || isSearchOpen;
  const listWidth = selectedMove ? width - DETAIL_PANE_WIDTH : width;
  const hasColumns = listWidth >= MIN_TABLE_WIDTH * fontScale;
  const createMove = () => navigation.navigate('MoveForm');
  const openMove = useCallback(
    (moveId: string) => {
      if (isTablet) setSelectedMoveId(moveId);
      else navigation.navigate('MoveReview', { moveId });
    },
    [isTablet, navigation],
  );

  return (
    <View style={styles.panes}>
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
          !hasColumns && (
            <FloatingActionButton icon="plus" label={t('createMove')} onPress={createMove} />
          )
        }
        isScrollable={!isListVisible}
        isFullWidth={isListVisible}
      >
        {isListVisible ? (
          <BoardList
            board={board}
            hasColumns={hasColumns}
            onCreateMove={createMove}
            selectedMoveId={selectedMove?.id}
            onOpenMove={openMove}
          />
        ) : (
          <EmptyBoard onCreateMove={createMove} onOpenSearch={() => setIsSearchOpen(true)} />
        )}
      </Screen>
      {selectedMove && (
        <View style={styles.detailPane}>
          <MoveReview key={selectedMove.id} move={selectedMove} onClosePane={closePane} />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    detailPane: { width: DETAIL_PANE_WIDTH, borderLeftWidth: 1, borderLeftColor: palette.border },
  });
