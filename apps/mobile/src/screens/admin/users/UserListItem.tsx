import type { Invitation, Member } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { type DetailPane, getSelectedRowStyle } from '@/components/SplitView';
import { type Palette, SPACING, useHasLargeText, useStyles } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { formatEmailAddress, formatNumber } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { UserListRow } from './userListRows';

function MemberRow({ member, pane }: { member: Member; pane: DetailPane }) {
  const { t } = useTranslation('admin');
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const isCurrentUser = useCurrentUser().id === member.id;
  const isSelected = pane.selectedId === member.id;

  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        title={member.displayName}
        subtitle={member.email && formatEmailAddress(member.email)}
        leading={
          !hasLargeText && (
            <Avatar name={member.displayName} tone={member.active ? 'primary' : 'neutral'} />
          )
        }
        trailingLabel={isCurrentUser && <Chip label={t('users.you')} tone="primary" />}
        hasChevron
        isSelected={isSelected}
        onPress={() => pane.showDetail(member.id)}
      />
    </View>
  );
}

function InvitationRow({ invitation, onPress }: { invitation: Invitation; onPress: () => void }) {
  const { t } = useTranslation('admin');
  const { clock } = useServices();
  const hasLargeText = useHasLargeText();
  const isExpired = invitation.expiresAt <= clock.now().toISOString();

  return (
    <ListRow
      title={invitation.displayName}
      subtitle={formatEmailAddress(invitation.email)}
      leading={
        !hasLargeText && <IconTile icon="email-outline" tone={isExpired ? 'warning' : 'primary'} />
      }
      trailingLabel={isExpired && <Chip label={t('invitation.expired')} tone="warning" />}
      trailing={<Icon name="dots-horizontal" color="textSecondary" />}
      onPress={onPress}
    />
  );
}

interface UserListItemProps {
  row: UserListRow;
  pane: DetailPane;
  onInvitationPress: (invitation: Invitation) => void;
}

export function UserListItem({ row, pane, onInvitationPress }: UserListItemProps) {
  const { t } = useTranslation('admin');
  const styles = useStyles(createStyles);

  switch (row.type) {
    case 'header':
      return (
        <View style={styles.header}>
          <SectionHeader
            title={t(`users.sections.${row.id}`)}
            detail={formatNumber(row.rowCount)}
          />
        </View>
      );
    case 'member':
      return <MemberRow member={row.member} pane={pane} />;
    case 'invitation':
      return (
        <InvitationRow
          invitation={row.invitation}
          onPress={() => onInvitationPress(row.invitation)}
        />
      );
  }
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    selected: getSelectedRowStyle(palette),
    header: {
      marginHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.sm,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
    },
  });
