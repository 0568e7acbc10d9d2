import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import type { ReactElement } from 'react';
import { TabBar } from '@/design/TabBar';
import { useMessages } from '@/i18n';

const TABS = [
  { routeName: 'index', messageKey: 'extract', icon: ScanIcon },
  { routeName: 'history', messageKey: 'history', icon: ClockCounterClockwiseIcon },
  { routeName: 'settings', messageKey: 'settings', icon: GearIcon },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const messages = useMessages();
  const items = TABS.map(({ routeName, messageKey, icon }) => ({
    label: messages.tabs[messageKey],
    icon,
    isSelected: state.routes[state.index]?.name === routeName,
    onPress: () => navigation.navigate(routeName),
  }));
  return <TabBar items={items} />;
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
