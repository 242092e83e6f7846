import { test as baseTest, expect, type Page } from '@playwright/test';
import { apiUrl, previewUrl } from './addresses';
import { AppDriver } from './AppDriver';

/** Messages of the browser about failed requests, and of libraries' browser builds about their limits. */
const BROWSER_MESSAGE =
  /^Failed to load resource|`useNativeDriver` is not supported|^BackHandler is not supported|^could not find scrollable ref/;

async function preparePage(page: Page, warnings: string[]) {
  page.on('pageerror', (error) => warnings.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !BROWSER_MESSAGE.test(message.text())) {
      warnings.push(message.text());
    }
  });
  await page.addInitScript(
    (url) => location.protocol === 'http:' && localStorage.setItem('preview:apiUrl', url),
    apiUrl,
  );
  // An installed app starts without a network, so its files bypass the browser's offline mode.
  await page.route(`${previewUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  return new AppDriver(page);
}

/** `app` is one phone and `otherApp` a second one. A warning or an uncaught error fails the test. */
export const test = baseTest.extend<{ app: AppDriver; otherApp: AppDriver; warnings: string[] }>({
  async warnings({ browserName: _browserName }, provide) {
    const warnings: string[] = [];
    await provide(warnings);
    expect(warnings).toEqual([]);
  },
  async app({ page, warnings }, provide) {
    await provide(await preparePage(page, warnings));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  async otherApp({ browser, warnings }, provide) {
    const page = await browser.newPage();
    await provide(await preparePage(page, warnings));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  },
});

export { expect };
