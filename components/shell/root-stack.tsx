import { Redirect, Stack, useFocusEffect } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InFront } from '@/components/ui/screen';
import { admission, AUDIENCES } from '@/lib/account/access';
import { useStanding } from '@/lib/account/use-standing';
import { dialogs } from '@/lib/dialog';
import { colors } from '@/lib/theme';
import { toasts } from '@/lib/toast';
import { StoreGate } from './store-gate';

function Admit({ route, children }: { route: string; children: ReactNode }) {
  const verdict = admission(route, useStanding());
  const [inFront, setInFront] = useState(true);
  useFocusEffect(
    useCallback(() => {
      setInFront(true);
      return () => setInFront(false);
    }, []),
  );

  if (verdict === 'open') return <InFront value={inFront}>{children}</InFront>;
  if (verdict === 'wait') return <StoreGate />;
  // The stack itself drops a listed screen that has closed.
  return route in AUDIENCES ? null : <Redirect href="/" />;
}

function clearPrompts() {
  toasts.set([]);
  dialogs.get().forEach((dialog) => dialog.answer(false));
}

export function RootStack(): ReactNode {
  const standing = useStanding();
  const starting = standing.status === 'loading';

  useEffect(() => {
    if (!starting) SplashScreen.hide();
  }, [starting]);

  // What was asked or offered in one store must not be answered by whoever comes next.
  const inStore = standing.status === 'ready';
  useEffect(() => (inStore ? clearPrompts : undefined), [inStore]);

  if (starting) return null;
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle: styles.page }}
      screenLayout={({ route, children }) => <Admit route={route.name}>{children}</Admit>}
    >
      {Object.keys(AUDIENCES).map((name) => (
        <Stack.Protected key={name} guard={admission(name, standing) !== 'closed'}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
});
