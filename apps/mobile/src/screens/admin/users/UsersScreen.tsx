import { FlashList } from '@shopify/flash-list';
import type { Invitation } from '@tiedown/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { FLOATING_ACTION_CLEARANCE, FloatingActionButton } from '@/components/FloatingActionButton';
import { Header } from '@/components/Header';
import { Screen, usePullToRefresh } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SplitView, useDetailPane } from '@/components/SplitView';
import { SPACING } from '@/constants/theme';
import { useMembers } from '@/hooks/useMembers';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

import { InvitationSheet } from './InvitationSheet';
import { useInvitations } from './useInvitations';
import { UserListItem } from './UserListItem';
import { buildUserListRows } from './userListRows';
import { UserView } from './UserView';

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  const { t } = useTranslation('admin');
  const members = useMembers();
  const { hasPulled, syncNow } = useSyncStatus();
  const { data: invitations, isError, refetch } = useInvitations();
  const refreshProps = usePullToRefresh(() => Promise.all([syncNow(), refetch()]));
  const [query, setQuery] = useState('');
  const [openInvitation, setOpenInvitation] = useState<Invitation | null>(null);
  const pane = useDetailPane((userId) => navigation.navigate('UserDetail', { userId }));
  const { selectedId } = pane;

  const rows = useMemo(
    () => buildUserListRows(members, invitations ?? [], query),
    [members, invitations, query],
  );
  const isOnlyUser = members.length === 1 && invitations?.length === 0 && query === '';
  const inviteAction = {
    icon: 'account-plus-outline' as const,
    label: t('invite.header'),
    onPress: () => navigation.navigate('InviteUser'),
  };

  const header = <Header title={t('users.header')} />;

  if (!hasPulled) {
    return (
      <Screen header={header} isPadded={false}>
        <FirstPullGate />
      </Screen>
    );
  }

  return (
    <SplitView
      pane={pane}
      detail={selectedId && <UserView key={selectedId} userId={selectedId} />}
      placeholder={
        !isOnlyUser && (
          <EmptyState
            illustration="people"
            title={t('users.noSelection.title')}
            message={t('users.noSelection.message')}
          />
        )
      }
    >
      <Screen
        isScrollable={false}
        header={header}
        banner={
          isError && (
            <Banner tone="warning" message={t('users.invitationsFailed')} onPress={refetch} />
          )
        }
        floatingAction={!isOnlyUser && <FloatingActionButton {...inviteAction} />}
      >
        {!isOnlyUser && (
          <View style={styles.search}>
            <SearchField placeholder={t('users.search')} value={query} onChangeText={setQuery} />
          </View>
        )}
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) => row.type}
          renderItem={({ item }) => (
            <UserListItem row={item} pane={pane} onInvitationPress={setOpenInvitation} />
          )}
          ListEmptyComponent={
            <EmptyState
              illustration="search"
              title={t('users.noMatch.title')}
              message={t('users.noMatch.message')}
            />
          }
          ListFooterComponent={
            isOnlyUser ? (
              <EmptyState
                illustration="people"
                title={t('users.onlyUser.title')}
                message={t('users.onlyUser.message')}
                action={inviteAction}
              />
            ) : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          {...refreshProps}
        />
        {openInvitation && (
          <InvitationSheet invitation={openInvitation} onClose={() => setOpenInvitation(null)} />
        )}
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  list: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
