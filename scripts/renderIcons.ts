import { chromium } from '@playwright/test';

import { THEMES } from '@/theme/colors';
import { MARK } from '@/theme/mark';

import { getLaunchOptions } from '../e2e/support/chromium';

interface IconSpec {
  fileName: string;
  stroke: string;
  /** Transparent when omitted. */
  background?: string;
  /** The mark's width as a fraction of the image's. */
  widthRatio: number;
}

const IMAGE_SIZE = 1024;
const STROKE_WIDTH = 8;
const { light, dark } = THEMES;

// Android shows the central 61% of an adaptive icon, as a circle at worst.
const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    stroke: light.colors.onPrimary,
    background: light.colors.primary,
    widthRatio: 0.78,
  },
  { fileName: 'adaptive-icon.png', stroke: light.colors.onPrimary, widthRatio: 0.53 },
  { fileName: 'splash-light.png', stroke: light.colors.primary, widthRatio: 0.9 },
  { fileName: 'splash-dark.png', stroke: dark.colors.primary, widthRatio: 0.9 },
];

function createMarkup({ stroke, background = 'transparent', widthRatio }: IconSpec): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="0 0 ${MARK.width} ${MARK.height}" width="${IMAGE_SIZE * widthRatio}">
      <path d="${MARK.path}" fill="none" stroke="${stroke}" stroke-width="${STROKE_WIDTH}" stroke-linecap="round" />
    </svg></body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(createMarkup(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
