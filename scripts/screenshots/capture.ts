import { test, type Page } from '@playwright/test';

import { ANALYTICS_STATES } from './states/analytics';
import { BACKUP_STATES } from './states/backup';
import { DETAIL_STATES } from './states/detail';
import { FORMS_STATES } from './states/forms';
import { HISTORY_STATES } from './states/history';
import { HOME_STATES } from './states/home';
import { MERGE_STATES } from './states/merge';
import { SETTINGS_STATES } from './states/settings';

const STATES = [
  ...HOME_STATES,
  ...FORMS_STATES,
  ...ANALYTICS_STATES,
  ...DETAIL_STATES,
  ...HISTORY_STATES,
  ...MERGE_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
];

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const TEXT_PERCENTAGES = [100, 130, 200];
const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  TEXT_PERCENTAGES.map((percentage) => ({
    name: `${viewport.width}pt-${percentage}`,
    viewport,
    fontScale: percentage / 100,
  })),
);

const CAPTURE_TIME = '2027-01-12T09:41:00+01:00';
const SETTLE_TIMEOUT_MS = 450;
const MAX_EXTRA_HEIGHT = 2000;

function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollers = Array.from(document.querySelectorAll('div')).filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
}

for (const { name: variant, viewport, fontScale } of VARIANTS) {
  test.describe(variant, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [name, query, ...steps] of STATES) {
      test(name, async ({ page }) => {
        async function captureImage(suffix: string): Promise<void> {
          await page.waitForTimeout(SETTLE_TIMEOUT_MS);
          await page.screenshot({ path: `screenshots/${variant}/${name}.${suffix}.png` });
        }

        await page.clock.setSystemTime(CAPTURE_TIME);
        await page.goto(`/?${query}&fontScale=${fontScale}`);
        await page.getByRole('heading').first().waitFor();
        for (const step of steps) await step(page);

        await captureImage('light');
        await page.emulateMedia({ colorScheme: 'dark' });
        await captureImage('dark');

        // A third image shows whatever has to be scrolled to.
        const extraHeight = Math.min(await measureOverflow(page), MAX_EXTRA_HEIGHT);
        if (extraHeight === 0) return;
        await page.emulateMedia({ colorScheme: 'light' });
        await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
        await captureImage('full');
      });
    }
  });
}
