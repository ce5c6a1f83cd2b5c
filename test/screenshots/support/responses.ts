import { toIso } from '@kitna/core';
import type { Page } from '@playwright/test';

/** Replaces the body of each response from `url` with the result of `editBody`. */
export const editResponseBody = (
  page: Page,
  url: string | RegExp,
  editBody: (body: string) => string,
) =>
  page.route(url, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, body: editBody(await response.text()) });
  });

/** Replaces `serverTime` in the two responses that the app sets its clock from. */
export const setServerTime = (page: Page, time: number) =>
  editResponseBody(page, /\/(ensureUser|getQuotes)$/, body =>
    body.replace(/"serverTime":"[^"]+"/, `"serverTime":"${toIso(time)}"`),
  );
