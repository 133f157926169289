import { expect, test as baseTest } from '@playwright/test';

/** Messages from Chromium's software WebGL renderer, and React's log of an injected error. */
const IGNORED_MESSAGE_PATTERN = /GL Driver Message|GPU stall|Simulated render failure/;

/** Playwright's `test`, which also fails on an uncaught exception, console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !IGNORED_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
