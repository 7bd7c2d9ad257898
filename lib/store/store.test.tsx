import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DAY, intent, openStayOf, staysIn } from '@sro/domain';
import { SyncBanner } from '@/components/sync/sync-banner';
import { useSession } from '@/lib/session';
import { createStandInServer, PASSWORD, renderApp } from '@/lib/testing';
import { errorText, useDay, usePending, useRows, useStore } from '.';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: () => '/board' }));

function probe(useValue) {
  const seen = { current: undefined, draws: 0 };
  function Probe() {
    Object.assign(seen, { current: useValue(), draws: seen.draws + 1 });
    return null;
  }
  return [seen, <Probe key={String(useValue)} />];
}

test('an offline tap shows at once with its mark, and redraws only what it touches', async () => {
  const server = createStandInServer();
  const [mina, sora] = [server.addStaff('Mina'), server.addStaff('Sora')];
  const sessionId = server.startRoom(3);
  const [store, storeProbe] = probe(useStore);
  const [other, otherProbe] = probe(() => useRows((rows) => ({ stay: openStayOf(rows, sora) })));
  function Room() {
    const stays = useRows((rows) => staysIn(rows, sessionId));
    return <Text>{`${stays.length} in room${usePending('staff_profiles', mina) ? ', pending' : ''}`}</Text>;
  }
  const device = await renderApp(
    <>
      {storeProbe}
      {otherProbe}
      <Room />
      <SyncBanner />
    </>,
    server,
  );
  await act(async () => device.goOffline());
  const draws = [store.draws, other.draws];

  const assign = () =>
    intent('assignments', 'assign', { id: store.current.newId(), sessionId, staffProfileId: mina });
  await act(() => store.current.act(assign()));
  expect(screen.getByText('1 in room, pending')).toBeTruthy();
  expect(screen.getByText('Offline – 1 change pending')).toBeTruthy();

  await act(() => store.current.act(assign()));
  expect(screen.getByText('Mina is already in room 3.')).toBeTruthy();

  await act(async () => device.goOnline());
  await screen.findByText('1 in room');
  expect(screen.queryByText(/Offline/)).toBeNull();
  expect([store.draws, other.draws]).toEqual(draws);
});

test('an earlier day is fetched, and fetched again after a reconnect', async () => {
  let now = Date.now() - 5 * DAY;
  const server = createStandInServer({ now: () => now });
  const sessionId = server.startRoom(1, { minutesAgo: 61 });
  const stayId = server.assign(server.addStaff('Mina'), sessionId, { minutesAgo: 61 });
  server.run(intent('room_sessions', 'check_out', { id: sessionId }));
  const date = server.rows().get('assignments', stayId).businessDate;
  now += 5 * DAY;
  function Day() {
    const { status } = useDay(date);
    const amount = useRows((rows) => rows.get('assignments', stayId)?.overrideAmount);
    return <Text>{`${status} ${amount}`}</Text>;
  }
  const override = (amount) =>
    server.run(intent('assignments', 'override', { id: stayId, amount, reason: 'VIP' }));
  const device = await renderApp(<Day />, server);
  await screen.findByText('ready null');

  await act(async () => override(1000));
  await screen.findByText('ready 1000');
  await act(async () => device.goOffline());
  override(2000);
  await act(async () => device.goOnline());
  await screen.findByText('ready 2000');
});

test('signing in and redeeming go through the session, with the three errors of a code', async () => {
  const server = createStandInServer();
  server.addAccount('Nari');
  const [session, sessionProbe] = probe(useSession);
  await renderApp(sessionProbe, server, { as: null });
  await act(() => session.current.signIn({ username: 'nari', password: PASSWORD }));
  expect(session.current).toMatchObject({ status: 'no_store', user: { displayName: 'Nari' } });

  const redeem = (code) => session.current.api.post('/invites/redeem', { code }).catch(errorText);
  expect(await redeem('NOTACODE')).toBe('Code invalid');
  expect(await redeem(server.invite('staff', { expiresAt: 0 }))).toBe('Code expired');
  expect(await redeem(server.invite('staff'))).toMatchObject({ role: 'staff' });
  expect(await redeem(server.invite('staff'))).toBe('Already a member');
  await act(() => session.current.refresh());
  expect(session.current.storeId).toBe(server.storeId);
});
