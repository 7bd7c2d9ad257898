import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { intent } from '@sro/domain';
import Review from '@/app/review';
import { createStandInServer, renderApp } from '@/lib/testing';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: () => '/review' }));

const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

/** Mina is placed in a new party in room 4 offline, while another device takes that room. */
async function loseRoom() {
  const server = createStandInServer();
  const mina = server.addStaff('Mina');
  const device = await renderApp(<Review />, server);
  const engine = device.session.engine();
  const [sessionId, id] = [engine.newId(), engine.newId()];
  await act(async () => {
    device.goOffline();
    await engine.submit([
      intent('room_sessions', 'start', { id: sessionId, roomId: server.roomId(4), headcount: 2 }),
      intent('assignments', 'assign', { id, sessionId, staffProfileId: mina }),
    ]);
    server.startRoom(4);
    device.goOnline();
  });
  await screen.findByText('Start room 4');
  return { server, sessionId, id };
}

test('a refused start is listed with its stay, and Fix sends both to another room', async () => {
  const { server, sessionId, id } = await loseRoom();
  expect(screen.getByText('Assign Mina to room 4')).toBeTruthy();
  await press('Fix');
  await press('5', 'radio');
  await press('Send again');
  await screen.findByText('Nothing to review');
  await waitFor(() => expect(server.rows().get('assignments', id)).toMatchObject({ sessionId }));
  expect(server.rows().get('rooms', server.roomId(5)).sessionId).toBe(sessionId);
});

test('Discard asks first', async () => {
  const { server } = await loseRoom();
  await press('Discard');
  expect(screen.getByText('Discard 2 changes?')).toBeTruthy();
  await press('Cancel');
  expect(screen.getByText('Start room 4')).toBeTruthy();

  await press('Discard');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)));
  await screen.findByText('Nothing to review');
  expect(server.rows().all('assignments')).toEqual([]);
});
