import { chromium, type Browser, type Page } from '@playwright/test';
import { toByteArray } from 'base64-js';

import { bundleForBrowser } from '../../../scripts/bundle-for-browser';
import { getChromiumLaunchOptions } from '../../../scripts/chromium';
import type * as BrowserEntry from './browser-entry';

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await chromium.launch(getChromiumLaunchOptions());
  page = await browser.newPage();
  const content = bundleForBrowser(require.resolve('./browser-entry'), 'browserEntry');
  await page.addScriptTag({ content });
});

afterAll(() => browser.close());

/** Calls an export of browser-entry.ts in Chromium, the Web Audio engine of Android's WebView. */
export async function callInBrowser<Name extends keyof typeof BrowserEntry>(
  functionName: Name,
  ...args: Parameters<(typeof BrowserEntry)[Name]>
) {
  const callText = `browserEntry.${functionName}(...${JSON.stringify(args)})`;
  return JSON.parse(await page.evaluate(`${callText}.then(JSON.stringify)`));
}

export function decodeChannels(channelsBase64: string[]) {
  return channelsBase64.map((text) => new Float32Array(toByteArray(text).buffer));
}
