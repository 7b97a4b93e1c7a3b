import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setLargeText } from './largeText';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

async function checkAccessibility(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(page, colorScheme);
    // Polled, because colours that are still in transition have a lower contrast.
    await expect.soft
      .poll(() => listAxeViolations(page), { message: `axe violations: ${name}, ${colorScheme}` })
      .toEqual([]);
  }
}

/** The app scrolls inside the page, so its full length is the largest overflow of any element. */
function measureOverflow() {
  const scrollers = [...document.querySelectorAll('body *')].filter((element) =>
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
  );
  return Math.max(
    ...[document.documentElement, ...scrollers].map((box) => box.scrollHeight - box.clientHeight),
  );
}

async function saveScreenshots(page, pathPrefix) {
  async function saveVariant(variant, viewport) {
    await page.setViewportSize(viewport);
    await waitForPaint(page);
    await page.screenshot({ path: `${pathPrefix}.${variant}.png`, animations: 'disabled' });
  }

  await setColorScheme(page, 'dark');
  await saveVariant('dark', PHONE);
  await setColorScheme(page, 'light');
  await saveVariant('light', PHONE);
  const overflow = await page.evaluate(measureOverflow);
  if (overflow > 0) await saveVariant('full', { ...PHONE, height: PHONE.height + overflow });
  await saveVariant('small', SMALL_PHONE);
  await setLargeText(page, true);
  await saveVariant('large-text', PHONE);
  await setLargeText(page, false);
}

/**
 * Checks the current screen with axe in both themes. With SCREENSHOT_DIRECTORY set, it saves
 * the screen in each theme, on a small phone and with 200% text instead.
 */
export function captureScreen(page, name) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  return outputDirectory
    ? saveScreenshots(page, `${outputDirectory}/${name}`)
    : checkAccessibility(page, name);
}

/** Captures the screen once `text` shows on it. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}
