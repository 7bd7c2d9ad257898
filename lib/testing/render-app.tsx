import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootLayer } from '@/components/ui/top-layer';
import { AppProvider, useSession } from '@/lib/session';
import { toasts } from '@/lib/toast';
import type { StandInServer, TestAccount } from './stand-in-server';
import { createTestDevice, type TestDevice } from './test-device';

const devices: TestDevice[] = [];

afterEach(() =>
  act(async () => {
    await Promise.all(devices.splice(0).map((device) => device.close()));
    toasts.set([]);
  }),
);

function WhenReady({ children }: { children: ReactNode }) {
  return useSession().status === 'ready' ? children : null;
}

/**
 * Renders a screen on the real session and sync engine, against the stand-in. For a member it waits until
 * the store is open. With `as: null`, or an account in no store, it renders the screen as it is.
 */
export async function renderApp(
  screen: ReactNode,
  server: StandInServer,
  { as = server.owner }: { as?: TestAccount | null } = {},
) {
  const device = createTestDevice(server, as);
  devices.push(device);
  const session = device.launch();
  await session.start();
  const isMember = as !== null && 'member' in as;
  render(
    <GestureHandlerRootView>
      <AppProvider session={session}>
        {isMember ? <WhenReady>{screen}</WhenReady> : screen}
        <RootLayer />
      </AppProvider>
    </GestureHandlerRootView>,
  );
  await waitFor(() =>
    expect(session.state.get().status).toBe(isMember ? 'ready' : as ? 'no_store' : 'signed_out'),
  );
  return { ...device, session };
}
