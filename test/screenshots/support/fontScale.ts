import { expect, type Page } from '@playwright/test';
import type { TextProps } from 'react-native';

const BUNDLE_URL_PATTERN = '**/static/js/web/index-*.js';

/** How react-native-web's constant `Dimensions` value appears in the minified bundle. */
const DEFAULT_FONT_SCALE_SOURCE = 'fontScale:1,';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  alternate: Fiber | null;
}

/** Runs in the page. Scales each text element as it renders, within the limits in its props. */
const scaleRenderedText = (fontScale: number): void => {
  const textSelector = '[dir="auto"], [dir="auto"] [style*="font-size"]';

  // React alternates between two fibers, and the element always refers to the first.
  const getCurrentFiber = (element: Element): Fiber | null => {
    const getReactField = (prefix: string) =>
      Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
    const fiber: Fiber | undefined = getReactField('__reactFiber');
    if (!fiber) return null;
    return fiber.memoizedProps === getReactField('__reactProps') ? fiber : fiber.alternate;
  };

  // react-native-web does not forward the two limiting props to the DOM, so they come from React.
  const getMultiplier = (element: Element): number => {
    for (let fiber = getCurrentFiber(element); fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  };

  // A scaled value is a `calc()` expression, and a value that React has set is a plain length.
  const scaleProperty = (element: HTMLElement, property: string): void => {
    if (element.style.getPropertyValue(property).startsWith('calc(')) return;
    const value = getComputedStyle(element).getPropertyValue(property);
    element.style.setProperty(property, `calc(${value} * ${getMultiplier(element)})`);
  };

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(textSelector)) {
      scaleProperty(element, 'font-size');
      if (element.style.lineHeight) scaleProperty(element, 'line-height');
    }
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['style'] });
};

/** Emulates a phone's text size setting, which react-native-web does not implement. */
export const emulateFontScale = async (page: Page, fontScale: number): Promise<void> => {
  await page.route(BUNDLE_URL_PATTERN, async route => {
    const response = await route.fetch();
    const source = await response.text();
    expect(source.includes(DEFAULT_FONT_SCALE_SOURCE), 'the bundle sets fontScale').toBe(true);
    const body = source.replaceAll(DEFAULT_FONT_SCALE_SOURCE, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(scaleRenderedText, fontScale);
};
