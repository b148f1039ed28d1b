// Renders the app icons and the splash image from assets/images/mark.svg. Usage: npm run icons
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = 1024;
const GRADIENT = 'background: linear-gradient(135deg, #27804F, #15583A)';

/** `markWidth` keeps the adaptive forms inside Android's safe zone, a circle of 61% of the image. */
const IMAGES = [
  { fileName: 'icon.png', markWidth: '80%', style: GRADIENT },
  { fileName: 'splash.png', markWidth: '74%', style: `${GRADIENT}; border-radius: 50%` },
  { fileName: 'adaptive-foreground.png', markWidth: '54%', style: '' },
  { fileName: 'adaptive-monochrome.png', markWidth: '54%', style: '--arrow-color: #FFFFFF' },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markWidth, style } of IMAGES) {
    await page.setContent(`
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
        <div style="display: grid; width: ${markWidth}">${mark}</div>
      </div>`);
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
