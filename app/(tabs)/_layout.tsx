import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/tab-bar';
import { TABS } from '@/components/shell/tabs';
import { UnderTabBar } from '@/components/ui/screen';
import { TABS_BY_ROLE } from '@/lib/account/access';
import { useStore } from '@/lib/store';

export default function TabsLayout(): ReactNode {
  const allowed: readonly string[] = TABS_BY_ROLE[useStore().me.role];
  return (
    <UnderTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        // Only the chosen tab is mounted, so a hidden board neither ticks nor takes keys and clicks.
        screenLayout={({ route, navigation, children }) => {
          const { routes, index } = navigation.getState();
          return routes[index]?.key === route.key ? children : <></>;
        }}
        tabBar={({ state, navigation }) => (
          <TabBar
            routes={state.routeNames}
            active={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Protected key={name} guard={allowed.includes(name)}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </UnderTabBar>
  );
}
