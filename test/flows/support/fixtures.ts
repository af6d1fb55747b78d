import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, use) {
    const app = new AppDriver(page);
    await use(app);
    expect(app.pageErrors).toEqual([]);
  },
});

export { expect };
