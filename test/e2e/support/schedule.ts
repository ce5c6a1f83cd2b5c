import { expect, type Locator, type Page } from '@playwright/test';

const getWheel = (page: Page, name: string): Locator => page.getByRole('slider', { name });

export const getWheelOption = (page: Page, wheelName: string, option: string): Locator =>
  getWheel(page, wheelName).getByText(option, { exact: true });

export const expectWheelValue = (page: Page, wheelName: string, value: string): Promise<void> =>
  expect(getWheel(page, wheelName)).toHaveAttribute('aria-valuetext', value);

/** `day` is a label of the day wheel, such as "Tomorrow", and `time` is "HH:mm". */
export const selectDayAndTime = async (page: Page, day: string, time: string): Promise<void> => {
  const [hour = '', minute = ''] = time.split(':');
  for (const [wheelName, option] of Object.entries({ Day: day, Hour: hour, Minute: minute })) {
    // `click` would scroll the option into view first, and scrolling also selects.
    await getWheelOption(page, wheelName, option).dispatchEvent('click');
    await expectWheelValue(page, wheelName, option);
  }
};

/** On Home, Compare or a rental's packages, replaces "Now" with a time. */
export const scheduleRide = async (page: Page, day: string, time: string): Promise<void> => {
  await page.getByRole('button', { name: /^Pickup time: Now/ }).click();
  await selectDayAndTime(page, day, time);
  await page.getByRole('button', { name: /^Set for/ }).click();
};
