import { fireEvent, screen, within } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createStandInServer, renderApp } from '@/lib/testing';
import * as drag from './drag';
import { RoomsView } from './rooms-view';

test('two taps place a person, and only that room redraws', async () => {
  const server = createStandInServer();
  server.addStaff('Mina');
  server.startRoom(2);
  server.startRoom(3);
  await renderApp(<RoomsView />, server);
  const name = await screen.findByRole('checkbox', { name: /Mina/ });
  // Every card calls this once each time that it draws.
  const drawn = jest.spyOn(drag, 'useDropTarget');

  fireEvent.press(name);
  fireEvent.press(screen.getByLabelText('Room 3, Occupied'));

  expect(await within(screen.getByTestId('room-3')).findByLabelText(/^Mina, 0 min, ₩0/)).toBeTruthy();
  await screen.findByText('Mina placed in room 3');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
  expect(new Set(drawn.mock.calls.flat())).toEqual(new Set([server.roomId(3)]));
});
