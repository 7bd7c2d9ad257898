import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { renderApp } from '@/lib/testing/render-app';
import { createStandInServer } from '@/lib/testing/stand-in-server';
import { OverviewView } from './overview-view';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/shot.png' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    copy() {}
  },
}));

const IMAGE = expect.stringMatching(/^file:\/\/\/cache\/overview-[\d-]+\.png$/);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const allowPhotos = (granted: boolean) =>
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp(<OverviewView />, createStandInServer());
});

test('a phone saves the image to its photo library', async () => {
  allowPhotos(true);
  press('Save image');
  await screen.findByText('Image saved');
  expect(saveToLibraryAsync).toHaveBeenCalledWith(IMAGE);
});

test('a refused permission is explained, with a way to Settings', async () => {
  allowPhotos(false);
  press('Save image');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
});

test('a phone shares the image through its share sheet', async () => {
  press('Share image');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(IMAGE, expect.objectContaining({ mimeType: 'image/png' })),
  );
});
