import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Files from 'lucide-react-native/icons/files';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackgroundAccessibility } from '@/hooks/common/useOverlay';
import { t } from '@/i18n';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { Icon } from './Icon';
import { SelectionFill } from './SelectionFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'index', icon: Files },
  { name: 'search', icon: Search },
  { name: 'reminders', icon: Bell },
  { name: 'assistant', icon: Sparkles },
  { name: 'settings', icon: Settings },
] as const;

/** Five labels share the width, so they cannot follow the system's text size all the way. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundProps = useBackgroundAccessibility();
  return (
    <View
      role="tablist"
      {...backgroundProps}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.cardBackground, borderColor: colors.outlineVariant },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const label = t(`common.tabs.${name}`);
        const selectTab = () => {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.indicator}>
              <SelectionFill isSelected={isSelected} color="secondaryContainer" style={styles.pill} />
              <Icon icon={icon} color={isSelected ? 'onSecondaryContainer' : 'onSurfaceVariant'} />
            </View>
            <Text
              variant="labelMedium"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    height: sizes.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.thumbnail,
  },
  indicator: {
    width: sizes.primaryButtonHeight,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { borderRadius: radii.thumbnail },
});
