import { Tabs } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { TabBar } from '@/components/shell/tab-bar';
import { TABS } from '@/components/shell/tabs';
import { UnderTabBar } from '@/components/ui/screen';
import { TABS_BY_ROLE } from '@/lib/account/access';
import { unreadTotal } from '@/lib/chat/chat-list';
import { useRows, useStore } from '@/lib/store';

const ChosenTab = createContext<string | undefined>(undefined);

/** Only the chosen tab is mounted, so a hidden board neither ticks nor takes keys and clicks. */
function WhileChosen({ tab, children }: { tab: string; children: ReactNode }) {
  return use(ChosenTab) === tab ? children : null;
}

export default function TabsLayout(): ReactNode {
  const { me } = useStore();
  const allowed: readonly string[] = TABS_BY_ROLE[me.role];
  const unread = useRows((rows) => unreadTotal(rows, me.id));
  return (
    <UnderTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <ChosenTab value={state.routes[state.index]?.key}>{children}</ChosenTab>
        )}
        screenLayout={({ route, children }) => <WhileChosen tab={route.key}>{children}</WhileChosen>}
        tabBar={({ state, navigation }) => (
          <TabBar
            routes={state.routeNames}
            badges={{ chat: unread }}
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
