import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { type ColorToken, SIZE, SPACING } from '@/constants/theme';

export interface IconButtonProps {
  icon: IconName;
  iconSize?: number;
  /** What a screen reader announces. */
  label: string;
  onPress: PressHandler;
  color?: ColorToken;
  /** The unread count on the icon's corner. */
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  iconSize,
  label,
  onPress,
  color,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('labelWithUnread', { label, unreadCount: badgeCount }) : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'border' : color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
