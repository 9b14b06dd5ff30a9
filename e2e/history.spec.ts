import { expect, test, type Locator, type Page } from '@playwright/test';

import { getButton, getField, getRadio, getText, openApp, saveForm } from './support/app';

function getDayHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name });
}

function getOccurrenceRows(page: Page): Locator {
  return getButton(page, /^Edit event/);
}

async function openLogForm(page: Page, problemTitle: string): Promise<void> {
  await getButton(page, 'Log event').click();
  await getButton(page, new RegExp(`^${problemTitle}`)).click();
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-03-18T07:00:00+01:00'));

test("seven events of last night's shift are entered without the picker", async ({ page }) => {
  await openApp(page, 'scenario=single');
  await openLogForm(page, 'Printer jam');
  await getRadio(page, '1 h ago').click();
  await getButton(page, 'One hour earlier').click({ clickCount: 8 });
  await saveForm(page);

  // Five taps each: + Log, the problem, the last event's time, +1 h and Save.
  for (let occurrenceIndex = 1; occurrenceIndex < 7; occurrenceIndex += 1) {
    await openLogForm(page, 'Printer jam');
    await getRadio(page, /^Same as the last event/).click();
    await getButton(page, 'One hour later').click();
    await saveForm(page);
  }

  await getButton(page, 'History').click();
  // The scenario's own event is the one at 7:00.
  await expect(getDayHeading(page, 'Today: 6 events, 1 h 12 min')).toBeVisible();
  await expect(getDayHeading(page, 'Yesterday: 2 events, 24 min')).toBeVisible();
  await expect(getOccurrenceRows(page)).toHaveText(
    [7, 4, 3, 2, 1, 0, 23, 22].map((hour) => new RegExp(`^Printer jam${hour}:0\\d`)),
  );
});

test('a jump to a day leads back to the latest events', async ({ page }) => {
  await openApp(page, 'scenario=small');
  await getButton(page, 'History').click();
  await getButton(page, 'Jump to a day').click();
  await page.getByLabel('Date', { exact: true }).fill('2025-11-04');
  await expect(getDayHeading(page, /^Tuesday, 4 November 2025: \d/)).toBeInViewport();
  await getButton(page, 'Back to latest').click();
  await expect(getDayHeading(page, /^Yesterday/)).toBeInViewport();
});

test.describe('beyond the first page', () => {
  const OLD_ROW_NAME = /^Edit event.*Tue 17 Feb/;

  /** Scrolls in steps that stop 100 px short of the end, until the old row is rendered. */
  async function scrollToOldRow(page: Page): Promise<Locator> {
    await openApp(page, 'scenario=small');
    await getButton(page, 'History').click();
    const list = await getOccurrenceRows(page)
      .first()
      .evaluateHandle((row) => {
        let element: Element = row;
        while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement!;
        return element;
      });
    const oldRow = getButton(page, OLD_ROW_NAME).first();
    await expect(async () => {
      await list.evaluate((element) => {
        const endDistance = element.scrollHeight - element.clientHeight - element.scrollTop;
        element.scrollTop += Math.min(element.clientHeight, endDistance - 100);
      });
      expect(await oldRow.count()).toBe(1);
    }).toPass({ intervals: [100] });
    await oldRow.scrollIntoViewIfNeeded();
    return oldRow;
  }

  test('older events load before the scroll reaches the end', async ({ page }) => {
    await expect(await scrollToOldRow(page)).toBeInViewport();
  });

  test('an edit keeps the scroll position', async ({ page }) => {
    const oldRow = await scrollToOldRow(page);
    await oldRow.click();
    await getField(page, 'Minutes lost').fill('77');
    await saveForm(page);
    await expect(getText(page, '1 h 17 min')).toBeInViewport();
  });
});
