import { expect, test } from '@playwright/test';

import { getButton, getField, getRadio, getText, openApp } from './support/app';

const NOTE_ERROR = 'Use 1,000 characters or fewer. This has 1,001.';
const SCROLL_DURATION_MS = 1000;

async function submitOverlongNote(page, query) {
  await page.clock.setSystemTime('2026-03-30T14:00:00+02:00');
  await openApp(page, query);
  await getButton(page, 'Log event').click();
  await getField(page, 'Note').fill('x'.repeat(1001));
  await getField(page, 'Problem').fill('Late train');
  await getButton(page, 'Save').click();
}

test('an invalid field below the fold is scrolled into view', async ({ page }) => {
  await submitOverlongNote(page, 'scenario=sample');
  await expect(getText(page, NOTE_ERROR)).toBeInViewport();
});

test('an invalid field stays in view when content loads above it', async ({ page }) => {
  await submitOverlongNote(page, 'scenario=sample&fault=slow');
  await expect(getRadio(page, 'Platform 2')).toBeVisible();
  await expect(getText(page, NOTE_ERROR)).toBeInViewport();
});

test('typing after a failed save does not scroll back to the error', async ({ page }) => {
  await submitOverlongNote(page, 'scenario=sample');
  await expect(getText(page, NOTE_ERROR)).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(SCROLL_DURATION_MS);
  await getField(page, 'Problem').fill('printer');
  // The absence of a scroll has no event to wait for.
  await page.waitForTimeout(SCROLL_DURATION_MS);
  await expect(getField(page, 'Problem')).toBeInViewport();
  await expect(getField(page, 'Note')).not.toBeInViewport();
});
