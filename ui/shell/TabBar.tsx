import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { PAGE_MARGIN, RADIUS, usePalette } from '../../theme';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SIDE_TAB_BAR_WIDTH, TAB_BAR_HEIGHT, useLayout } from '../components/useLayout';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.forecast', TabIcon: CloudSunIcon },
  { routeName: 'radar', labelKey: 'common.tabs.radar', TabIcon: BroadcastIcon },
  { routeName: 'places', labelKey: 'common.tabs.places', TabIcon: MapPinIcon },
  { routeName: 'settings', labelKey: 'common.tabs.settings', TabIcon: GearSixIcon },
] as const;

// iOS has no trait for the roles "tablist" and "tab", and Android none for "tabbar".
const TAB_BAR_ROLE = Platform.select<AccessibilityProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const { isLandscape, tabBarOffset } = useLayout();

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  function renderTab({ routeName, labelKey, TabIcon }: (typeof TABS)[number]): ReactNode {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        onPress={() => openTab(routeName)}
        style={[
          styles.tab,
          { backgroundColor: isSelected ? palette.primarySoft : palette.surfaceFloating },
        ]}
      >
        <TabIcon size={23} weight={isSelected ? 'fill' : 'regular'} color={palette[color]} />
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.anchor,
        isLandscape
          ? [styles.sideAnchor, { left: tabBarOffset }]
          : [styles.bottomAnchor, { bottom: tabBarOffset }],
      ]}
    >
      <View
        {...TAB_BAR_ROLE}
        style={[
          styles.bar,
          isLandscape ? styles.sideBar : styles.bottomBar,
          { backgroundColor: palette.surfaceFloating, boxShadow: palette.floatingShadow },
        ]}
      >
        {TABS.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottomAnchor: { left: PAGE_MARGIN, right: PAGE_MARGIN },
  sideAnchor: { top: 0, bottom: 0 },
  bar: { padding: 5, borderRadius: RADIUS.pill },
  bottomBar: { width: '100%', maxWidth: 400, height: TAB_BAR_HEIGHT, flexDirection: 'row' },
  sideBar: { width: SIDE_TAB_BAR_WIDTH, height: 282 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
