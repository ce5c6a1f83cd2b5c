import type { Page, Route } from '@playwright/test';

export const TRANSACTION_READ = /\/documents:batchGet/;
export const TRANSACTION_COMMIT = /\/documents:commit/;

/** Holds every matching request. The returned function sends them, and waits for the responses. */
export const holdRequests = async (page: Page, url: RegExp): Promise<() => Promise<void>> => {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await page.route(url, route => (isHolding ? void heldRoutes.push(route) : route.continue()));
  return async () => {
    isHolding = false;
    for (const route of heldRoutes) {
      await route.continue();
      await (await route.request().response())?.finished();
    }
  };
};
