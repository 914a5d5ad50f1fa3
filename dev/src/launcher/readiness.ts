import { setTimeout as sleep } from 'node:timers/promises';
import { type DevOptions, getLocalUrl } from './options.js';

const POLL_INTERVAL_MS = 250;

/** Retries until the server at `url` responds, with any status. Resolves to the response body. */
async function waitForResponse(url: string): Promise<string> {
  for (;;) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Also requests the web bundle, so that the first visit does not wait on a blank page for it. */
export async function waitUntilReady(options: DevOptions): Promise<void> {
  const appUrl = getLocalUrl(options, 'app');
  const bundlePath = (await waitForResponse(appUrl)).match(/<script src="([^"]+)"/)?.[1];
  if (bundlePath) await waitForResponse(appUrl + bundlePath);
  await waitForResponse(`${getLocalUrl(options, 'api')}/health`);
}
