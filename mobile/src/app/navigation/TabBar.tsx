import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { TabName } from '../../shared/navigation';
import { radius, spacing, useColors } from '../../shared/theme';
import { BottomBar, Icon, type IconName, Text, Touchable } from '../../shared/ui';

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  TodayTab: { selected: 'watering-can', unselected: 'watering-can-outline' },
  ShelfTab: { selected: 'sprout', unselected: 'sprout-outline' },
  SchedulesTab: { selected: 'calendar-month', unselected: 'calendar-month-outline' },
  SettingsTab: { selected: 'cog', unselected: 'cog-outline' },
};

/** iOS has no trait for `tab`, so VoiceOver would not announce it as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function selectTab({ key, name }: { key: string; name: string }) {
    // The selected tab's stack pops to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <BottomBar role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'action' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            label={t(`tabs.${name}`)}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isSelected && { backgroundColor: colors.control }]}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
              size={25}
              color={color}
            />
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  tab: { alignItems: 'center', borderRadius: radius.card, flex: 1, paddingVertical: 6 },
});
