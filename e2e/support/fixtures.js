import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../backend/tests/support/testServer.js';
import { PHONE } from './chromium.js';
import { signedInState } from './signedIn.js';

// Chromium logs every refused or dropped request itself, and the tests cause those on purpose.
const EXPECTED_NOISE = /^Failed to load resource|blocked by Playwright$/;

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer({ RATE_LIMITS: 'off', WEB_DIR: process.env.WEB_DIR });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /**
   * Opens the app on a new phone, signed in if given `as`, with `textSize` in place of 16. Other options are the browser context's.
   * The test fails if any of its phones logs an error or a warning.
   */
  async openPhone({ browser, server }, use) {
    const contexts = [];
    const complaints = [];

    await use(async ({ as, path = '/', origin = server.url, textSize, ...options } = {}) => {
      const storageState = as && (await signedInState(origin, as));
      const context = await browser.newContext({
        ...PHONE,
        baseURL: origin,
        storageState,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !EXPECTED_NOISE.test(message.text())) complaints.push(message.text());
      });
      const page = await context.newPage();
      if (textSize) {
        const session = await context.newCDPSession(page);
        await session.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      }
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});
