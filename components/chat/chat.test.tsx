import { intent, storeChatId, storeOf } from '@sro/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { localPushGateway } from '@/lib/chat/push-gateway';
import { showNotification } from '@/lib/platform/notifications';
import { renderApp } from '@/lib/testing/render-app';
import { createStandInServer } from '@/lib/testing/stand-in-server';
import { AttachTray } from './attach-tray';
import { ChatRoomView } from './chat-room';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
}));

async function press(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(target));
}

test('a phone reads a chat and answers', async () => {
  const server = createStandInServer();
  const mina = server.addMember('staff');
  const roomId = storeChatId(storeOf(server.rows()).id);
  server.run(
    intent('messages', 'send', { id: crypto.randomUUID(), roomId, kind: 'text', body: 'Room 5 is ready' }),
  );
  await renderApp(<ChatRoomView room={server.rows().get('chat_rooms', roomId)} />, server, { as: mina });
  expect(await screen.findByText('Room 5 is ready')).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), 'On my way'));
  await press('Send');
  await waitFor(() => expect(server.rows().all('messages').at(-1).body).toBe('On my way'));
  expect(
    server
      .rows()
      .all('chat_members')
      .filter((seat) => seat.lastReadSeq === 1),
  ).toHaveLength(1);
});

test.each([
  ['Take photo', Camera.requestCameraPermissionsAsync, 'Camera access is off'],
  ['Record voice', Audio.requestPermissionsAsync, 'Microphone access is off'],
])('%s explains a refused permission and leads to Settings', async (choice, ask, title) => {
  ask.mockResolvedValueOnce({ granted: false });
  openSettings.mockClear();
  await renderApp(<AttachTray attach={jest.fn()} />, createStandInServer());
  await press(choice);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a phone notifies on the channel that it registered', async () => {
  await localPushGateway({}).register();
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(await showNotification({ title: 'Mina', body: 'Supplies', chatRoomId: 'c', messageId: 'm' })).toBe(
    true,
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'm',
    content: { title: 'Mina', body: 'Supplies', sound: true, data: { chatRoomId: 'c' } },
    trigger: { channelId },
  });
});
