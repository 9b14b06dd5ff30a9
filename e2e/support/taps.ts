import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const START_TIME = '2026-03-30T14:00:00+02:00';
/** The clock pauses this far ahead, because it keeps running until the command arrives. */
const PAUSE_DELAY_MS = 60_000;
const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"][role]';

export function installClock(page: Page): Promise<void> {
  return page.clock.install({ time: START_TIME });
}

/** From here on only the test advances the page's time, so that load cannot stretch an interval. */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}

/** Scrolls the control as low as it goes. The point is right of its center, in line with Undo. */
export async function findTapPoint(control: Locator): Promise<Point> {
  await control.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  // A trial click waits until the control has stopped moving and nothing covers it.
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + 0.75 * width, y: y + height / 2 };
}

export function tapPoint(page: Page, { x, y }: Point): Promise<void> {
  return page.mouse.click(x, y);
}

/** Taps under a paused clock, and runs only immediate timers until the screen's text has changed. */
export async function tapAndWaitForChange(page: Page, point: Point): Promise<void> {
  const readText = (): Promise<string> => page.locator('body').innerText();
  const initialText = await readText();
  await tapPoint(page, point);
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await readText()).not.toBe(initialText);
  }).toPass({ intervals: [20] });
}

export function hasControlAt(page: Page, point: Point): Promise<boolean> {
  return page.evaluate(
    ({ x, y, selector }) => Boolean(document.elementFromPoint(x, y)?.closest(selector)),
    { ...point, selector: CONTROL_SELECTOR },
  );
}
