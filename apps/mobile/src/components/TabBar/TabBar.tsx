import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { type Palette, SIZE, SPACING, useStyles } from '@/constants/theme';

import { TabButton } from './TabButton';

/** Builds a screen's `tabBarIcon` option. */
export function createTabIcon(name: IconName) {
  return ({ focused }: { focused: boolean }) => (
    <Icon name={name} color={focused ? 'primary' : 'textSecondary'} />
  );
}

/** The bar of a bottom-tabs navigator. It reads `title`, `tabBarIcon` and a numeric `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const reportLayout = useContext(TabBarLayoutCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean) {
    void selectionAsync();

    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;

          return (
            <TabButton
              key={route.key}
              label={options?.title ?? route.name}
              icon={options?.tabBarIcon?.({ focused: isSelected, color: '', size: 24 })}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              isSelected={isSelected}
              onPress={() => selectTab(route, isSelected)}
            />
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      padding: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.background,
    },
    tabs: { width: '100%', maxWidth: SIZE.readableWidth, flexDirection: 'row' },
  });
