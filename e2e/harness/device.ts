import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { PATIENCE_MS, UNTRUSTED_HOST } from './browser';
import { openLink } from './link';

const touch = { hasTouch: true, isMobile: true };

const SIZES = {
  smallPhone: { viewport: { width: 360, height: 640 }, ...touch },
  phone: { viewport: { width: 390, height: 844 }, ...touch },
  counter: { viewport: { width: 1440, height: 900 } },
  wideCounter: { viewport: { width: 1920, height: 1080 } },
};

export interface DeviceOptions {
  size?: keyof typeof SIZES;
  language?: 'en' | 'ko';
  /** Reaches the server as plain HTTP off localhost does: no service worker, Web Locks or microphone. */
  insecure?: boolean;
  /** Playwright's own options, such as `permissions` or `deviceScaleFactor`. */
  context?: BrowserContextOptions;
}

export interface Device {
  page: Page;
  context: BrowserContext;
  /** The server's address as this device knows it. */
  url: string;
  /** Uncaught errors and requests to other hosts. A test fails if any is left here. */
  problems: string[];
  /** Airplane mode: the browser knows, and open sockets end. */
  goOffline(): Promise<void>;
  /** Bad Wi-Fi: nothing arrives, nothing closes, and the browser believes that it is online. */
  dropPackets(): void;
  /** The server receives what this device sends, but its answers and frames are lost. */
  dropAnswers(): void;
  goOnline(): Promise<void>;
  /** Waits until the app is stored on the device, so that it can be reloaded with no network. */
  appIsStored(): Promise<void>;
  close(): Promise<void>;
}

function watchForProblems(context: BrowserContext, url: string): string[] {
  const problems: string[] = [];
  function checkHost(address: string): void {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)/.test(protocol) && host !== new URL(url).host) problems.push(`Request to ${address}`);
  }
  context.on('weberror', (event) => problems.push(event.error().stack || String(event.error())));
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  // What the server's content policy stops never becomes a request.
  context.on('console', (message) => {
    if (message.type() === 'error' && /Content Security Policy/.test(message.text()))
      problems.push(message.text());
  });
  return problems;
}

/** A blank browser with its own storage and network. Its clock and zone are not the store's, on purpose. */
export async function createDevice(
  browser: Browser,
  serverUrl: string,
  { size = 'counter', language = 'en', insecure = false, context: extra }: DeviceOptions = {},
): Promise<Device> {
  const link = await openLink(Number(new URL(serverUrl).port));
  const url = `http://${insecure ? UNTRUSTED_HOST : '127.0.0.1'}:${link.port}`;
  const context = await browser.newContext({
    ...SIZES[size],
    baseURL: url,
    locale: language === 'ko' ? 'ko-KR' : 'en-US',
    timezoneId: 'America/New_York',
    ...extra,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const problems = watchForProblems(context, url);
  const page = await context.newPage();

  return {
    page,
    context,
    url,
    problems,
    async goOffline() {
      link.set('down');
      await context.setOffline(true);
    },
    dropPackets: () => link.set('silent'),
    dropAnswers: () => link.set('deaf'),
    async goOnline() {
      link.set('up');
      await context.setOffline(false);
    },
    async appIsStored() {
      await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    },
    close: () => context.close().finally(link.close),
  };
}
