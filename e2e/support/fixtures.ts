import { test as base, expect } from '@playwright/test';
import { signUp } from '@timesheet/server/testing/api-client';
import { App } from '../pages/app';

/** `owner` is a new company's API client, for setting the scene and checking the books. `app` is the browser. */
export const test = base.extend<{ owner: Awaited<ReturnType<typeof signUp>>; app: App }>({
  owner: async ({ baseURL }, provide) => provide(await signUp(baseURL)),
  app: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(new App(page));
    expect(crashes).toEqual([]);
  },
});

export { expect };
