import { chromium, type Browser } from 'playwright-core';
import { ensureBrowser } from '../../scripts/lib/browser.mjs';

/** A name for loopback that browsers do not trust, as they do not trust a store's own network. */
export const UNTRUSTED_HOST = 'store.test';

/** How long to wait for something that should happen. It only matters when it does not. */
export const PATIENCE_MS = Number(process.env.E2E_TIMEOUT_MS ?? 30_000);

/** Headless Chromium that can reach loopback only, with a pretend camera and microphone. */
export async function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: await ensureBrowser(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      `--host-resolver-rules=MAP ${UNTRUSTED_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    ],
  });
}
