import { test as base, expect } from '@playwright/test';
import { startStaticServer } from '../../tools/staticServer';
import { createBrowserApp } from './browserApp';

/** Each test gets `app`, and fails on any console error and on any request that leaves the app's origin. */
export const test = base.extend({
  realTime: [false, { option: true }],

  urls: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern to see what a fixture needs.
    async ({}, provide) => {
      const [usual, region] = await Promise.all(['dist/web', 'dist/web-region'].map(startStaticServer));
      await provide({ usual: usual.url, region: region.url });
      usual.close();
      region.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, context, urls, colorScheme, realTime }, provide) {
    const faults = [];
    const isOwn = (url) => url.protocol === 'data:' || Object.values(urls).includes(url.origin);
    await context.route(
      (url) => !isOwn(url),
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`socket to ${socket.url()}`));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(error.error().stack));

    await provide(createBrowserApp({ page, urls, realTime, look: colorScheme === 'dark' ? 'night' : 'day' }));
    expect(faults).toEqual([]);
  },
});

export { expect };
