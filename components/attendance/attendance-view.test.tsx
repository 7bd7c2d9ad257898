import { intent, MINUTE } from '@sro/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandInServer, renderApp } from '@/lib/testing';
import { AttendanceView } from './attendance-view';

const mockDrawn: string[] = [];

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: () => '/board' }));
jest.mock('./tag-drawing', () => {
  const real = jest.requireActual('./tag-drawing');
  return {
    ...real,
    TagDrawing(props) {
      mockDrawn.push(props.facts.name);
      return <real.TagDrawing {...props} />;
    },
  };
});

const measure = (testID: string) =>
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
const drawnSince = () => [...new Set(mockDrawn.splice(0))].sort();

/** Mina is 61½ minutes into room 3, and the others have waited a whole number of minutes. */
async function showBoard() {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T22:00:00+09:00') });
  const server = createStandInServer();
  const [mina, sora, yuna] = ['Mina', 'Sora', 'Yuna'].map((name) => server.addStaff(name));
  server.addStaff('Bomi', { onDuty: false });
  const room = server.startRoom(3, { minutesAgo: 70 });
  server.assign(mina, room, { minutesAgo: 61.5 });
  await renderApp(<AttendanceView />, server);
  measure('rails');
  return { server, room, sora, yuna };
}

afterEach(() => jest.useRealTimers());

test('draws the tags, the ring and the lanes, and opens a sheet from a tag', async () => {
  await showBoard();
  expect(screen.getByLabelText('No team, 3 of 4 on duty, 1 in room, 2 waiting, 1 off')).toBeTruthy();
  expect(screen.getAllByTestId('tag').map((tag) => tag.props.accessibilityLabel)).toEqual([
    'Mina, in room 3, 61 min, name only',
    'Sora, waiting 1st, 180 min, name only',
    'Yuna, waiting 2nd, 180 min, name only',
    'Bomi, off, name only',
  ]);

  fireEvent.press(screen.getByLabelText(/^Mina, in room/));
  expect(screen.getByLabelText('Amount ₩150,000')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Close'));

  fireEvent.press(screen.getByLabelText('Tonight'));
  measure('lanes');
  expect(await screen.findAllByTestId('lane')).toHaveLength(3);
  expect(screen.getByLabelText('Mina, room 3, 20:58 to now')).toBeTruthy();
});

test('a tick redraws only the tags whose minute has turned', async () => {
  await showBoard();
  drawnSince();
  await act(() => jest.advanceTimersByTimeAsync(MINUTE / 6));
  expect(drawnSince()).toEqual([]);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE / 2));
  expect(drawnSince()).toEqual(['Mina']);
  expect(screen.getByLabelText(/^Mina, in room 3, 62 min/)).toBeTruthy();
});

test('a change redraws only the tags that read differently, not those that merely move', async () => {
  const { server, room, sora, yuna } = await showBoard();
  drawnSince();
  await act(async () => void server.assign(yuna, room));
  await screen.findByLabelText(/^Yuna, in room 3/);
  expect(drawnSince()).toEqual(['Yuna']);

  await act(async () => server.run(intent('staff_profiles', 'clock_out', { id: sora })));
  await screen.findByLabelText(/^Sora, off/);
  expect(drawnSince()).toEqual(['Sora']);
});
