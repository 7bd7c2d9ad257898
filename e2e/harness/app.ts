import { createClock, TONIGHT, type SettableClock } from '@sro/server/sample/clock';
import { createSampleStore, type SampleOptions, type SampleStore } from '@sro/server/sample/index';
import type { Account } from '@sro/server/sample/members';
import { signUp, startTestServer, type TestServer } from '@sro/server/testing/index';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { launchBrowser } from './browser';
import { createDevice, type Device, type DeviceOptions } from './device';
import { openSignedIn } from './sign-in';
import { createStore, type StoreOptions, type TestStore } from './store';

export interface OpenOptions extends DeviceOptions {
  path?: string;
}

export interface App {
  server: TestServer;
  /** The server's clock: 22:00 in Seoul, and running. An open page follows a jump with its next frame. */
  clock: SettableClock;
  /** The devices that are open. */
  devices: Device[];
  createStore(options?: StoreOptions): Promise<TestStore>;
  /** A busy night, with no past days unless `days` is given. Make it before opening any device. */
  createSampleStore(options?: SampleOptions): Promise<SampleStore>;
  createAccount(displayName?: string): Promise<Account>;
  /** A new device that shows `path`, signed in as someone and connected or, with null, signed out. */
  open(person: Account | null, options?: OpenOptions): Promise<Device>;
  closeDevices(): Promise<void>;
  close(): Promise<void>;
}

/** The real server, in this process and serving dist/, and a browser. Scripts call this; tests call `useApp`. */
export async function startApp(settings: Parameters<typeof startTestServer>[0] = {}): Promise<App> {
  const clock = createClock(TONIGHT);
  const [server, browser] = await Promise.all([
    startTestServer({ now: clock.now, ...settings }),
    launchBrowser(),
  ]);
  const host = { url: server.url, setupCode: server.config.setupCode, clock };
  const devices: Device[] = [];
  let sampleStores = 0;

  async function closeDevices(): Promise<void> {
    await Promise.all(devices.splice(0).map((device) => device.close()));
  }

  return {
    server,
    clock,
    devices,
    closeDevices,
    createStore: (options) => createStore(host, options),
    createAccount: (displayName) => signUp(server, displayName),

    createSampleStore(options) {
      const usernameSuffix = sampleStores++ === 0 ? '' : `.${sampleStores}`;
      return createSampleStore(host, { days: 0, usernameSuffix, ...options });
    },

    async open(person, { path = '/', ...options } = {}) {
      if (!existsSync(join(server.config.webDir, 'index.html')))
        throw new Error('Run npm run build:web first.');
      const device = await createDevice(browser, server.url, options);
      devices.push(device);
      await (person ? openSignedIn(device, server, person, path) : device.page.goto(path));
      return device;
    },

    async close() {
      await closeDevices();
      await Promise.all([browser.close(), server.close()]);
    },
  };
}
