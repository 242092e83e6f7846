import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const MIN_TOUCH_TARGET = 48;

/** Runs in the page. Returns the controls that have no name or are too small for a thumb. */
function findInaccessibleControls(minSize: number) {
  const selector =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.offsetParent && !control.closest('[aria-hidden=true]'))
    .map((control) => ({
      name: control.ariaLabel ?? control.innerText,
      size: Math.min(control.offsetWidth, control.offsetHeight),
    }))
    .filter(({ name, size }) => !name || size < minSize);
}

/** Runs in the page. The browser has no system font scale, so this multiplies each text's size. */
function scaleText(fontScale: number) {
  const selector = 'input, textarea, [dir=auto]';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const hasFixedSize = element.closest('[role=tab], [aria-hidden=true]');
    // Screen titles stop growing at 140%.
    const scale = element.role === 'heading' ? Math.min(fontScale, 1.4) : fontScale;
    if (element.matches('input, textarea')) {
      element.style.fontSize = `${16 * scale}px`;
    } else if (!hasFixedSize) {
      element.style.zoom = String(scale);
    }
  }
}

/** Writes screenshots/<variant>/<name>.png once the screen has stopped moving, and audits its controls. */
export async function captureScreen(
  { page }: AppDriver,
  name: string,
  { isAnimated = false } = {},
) {
  const variant = test.info().project.name.replace('screenshots-', '');
  const path = `screenshots/${variant}/${name}.png`;
  if (variant === 'large-text') {
    await page.evaluate(scaleText, 2);
  }
  let previousImage = Buffer.alloc(0);
  let stableCount = 0;
  await expect(async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    stableCount = isAnimated || image.equals(previousImage) ? stableCount + 1 : 0;
    previousImage = image;
    expect(stableCount).toBe(2);
  }).toPass({ intervals: [100], timeout: 20_000 });
  expect.soft(await page.evaluate(findInaccessibleControls, MIN_TOUCH_TARGET), name).toEqual([]);
  if (variant === 'large-text') {
    await page.evaluate(scaleText, 1);
  }
}
