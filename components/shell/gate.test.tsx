import { intent } from '@sro/domain';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import TabsLayout from '@/app/(tabs)/_layout';
import MoreScreen from '@/app/(tabs)/more';
import CreateStoreScreen from '@/app/create-store';
import StartScreen from '@/app/index';
import JoinStoreScreen from '@/app/join-store';
import RoomsScreen from '@/app/settings/rooms';
import SignInScreen from '@/app/sign-in';
import { Text } from '@/components/ui';
import { AUDIENCES } from '@/lib/account/access';
import { AppProvider } from '@/lib/session';
import { createStandInServer, PASSWORD } from '@/lib/testing/stand-in-server';
import { createTestDevice } from '@/lib/testing/test-device';
import { RootStack } from './root-stack';
import { TABS } from './tabs';

const marker = (name) => [name, () => <Text>{`at ${name}`}</Text>];
let server;
let device;

beforeEach(() => void (server = createStandInServer()));
afterEach(() => act(() => device.close()));

/** The real gate and account screens; every other screen only says where it is. */
function launch(account, initialUrl = '/', network = 'up') {
  device = createTestDevice(server, account);
  device.link.network = network;
  const session = device.launch();
  const others = [
    ...Object.keys(AUDIENCES).filter((name) => name !== '(tabs)'),
    ...TABS.map(({ name }) => `(tabs)/${name}`),
  ];
  const routes = {
    ...Object.fromEntries(others.map(marker)),
    _layout: () => (
      <AppProvider session={session}>
        <RootStack />
      </AppProvider>
    ),
    '(tabs)/_layout': TabsLayout,
    '(tabs)/more': MoreScreen,
    index: StartScreen,
    'create-store': CreateStoreScreen,
    'join-store': JoinStoreScreen,
    'settings/rooms': RoomsScreen,
    'sign-in': SignInScreen,
  };
  renderRouter(routes, { initialUrl });
}

async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

test('a phone signs in, joins a store and is sent back when removed', async () => {
  server.addAccount('Mina');
  launch(null, '/create-store');
  expect(await screen.findByText('http://stand-in')).toBeOnTheScreen();
  await type('Username', ' Mina ');
  await type('Password', PASSWORD);
  await press('Sign in');

  await type('Invite code', 'WRONG234');
  expect(screen.queryByText('Create a store')).toBeNull();
  await press('Join');
  expect(await screen.findByText('Code invalid')).toBeOnTheScreen();
  await type('Invite code', server.invite('staff'));
  await press('Join');
  expect(await screen.findByText('at (tabs)/my-shift')).toBeOnTheScreen();

  const [{ id }] = server.rows().by('memberships', 'role', 'staff');
  await act(async () => server.run(intent('memberships', 'deactivate', { id })));
  expect(await screen.findByText('Join Store')).toBeOnTheScreen();
});

test.each([
  ['manager', ['Board', 'Queue', 'Settlement', 'Chat', 'More']],
  ['team_lead', ['Board', 'Settlement', 'Chat', 'More']],
  ['sales', ['Board', 'Queue', 'Settlement', 'Chat', 'More']],
  ['staff', ['My Shift', 'My Settlement', 'Chat', 'More']],
])('%s has the tabs %j', async (role, tabs) => {
  launch(server.addMember(role));
  expect((await screen.findAllByRole('tab')).map((tab) => tab.props.accessibilityLabel)).toEqual(tabs);
});

test('a tab that is not showing is not mounted', async () => {
  launch(server.owner);
  await screen.findByText('at (tabs)/board');
  await press('More', 'tab');
  expect(screen.getByText('Store Settings')).toBeOnTheScreen();
  expect(screen.queryByText('at (tabs)/board', { includeHiddenElements: true })).toBeNull();
});

test('a link waits out a failed first load, then opens where it pointed', async () => {
  launch(server.owner, '/settings/rooms', 'down');
  await screen.findByText('The store could not be opened');
  device.link.network = 'up';
  await press('Try again');
  expect(await screen.findByText('6 rooms')).toBeOnTheScreen();
});
