import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/IconButton';
import { useColors } from '@/theme';

const CAMERA_ROUTE = 'index';
const TABS = [
  { route: CAMERA_ROUTE, label: 'Camera', icon: 'camera' },
  { route: 'gallery', label: 'Gallery', icon: 'images' },
  { route: 'scans', label: 'Scans', icon: 'scan' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const activeRoute = state.routes[state.index].name;
  if (activeRoute === CAMERA_ROUTE) return null;

  const surface = { backgroundColor: colors.card, borderTopColor: colors.border };
  return (
    <View role="tablist" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const isActive = route === activeRoute;
        return (
          <ToolButton
            key={route}
            label={label}
            role="tab"
            aria-selected={isActive}
            icon={isActive ? icon : `${icon}-outline`}
            isHighlighted={isActive}
            onPress={() => navigation.navigate(route)}
          />
        );
      })}
    </View>
  );
}

export function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
});
