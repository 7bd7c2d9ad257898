import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/tab-bar';
import { UnderTabBar } from '@/components/ui/screen';

export default function TabsLayout(): ReactNode {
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
      />
    </UnderTabBar>
  );
}
