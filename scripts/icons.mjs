// Draws assets/icon.svg in Chromium at each size that Android, iOS and the web ask for.
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../test/support/chromium.ts';
import { fromRoot } from './lib/root.mjs';

const GRID = 108;
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS = 'ios/CableManager/Images.xcassets';

// `shown` is how much of the grid a picture holds, and `bare` leaves the ground out.
const pictures = [
  { file: 'web/public/icon-192.png', size: 192 },
  { file: 'web/public/icon-512.png', size: 512 },
  { file: 'web/public/icon-maskable.png', size: 512, shown: 84 },
  { file: 'web/public/apple-touch-icon.png', size: 180 },
  { file: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024 },
  { file: `${IOS}/LaunchMark.imageset/mark.png`, size: 384, bare: true },
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const prefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    return [
      { file: `${prefix}.png`, size: 48 * scale },
      { file: `${prefix}_foreground.png`, size: GRID * scale, shown: GRID, bare: true },
    ];
  }),
];

const svg = fs.readFileSync(fromRoot('assets/icon.svg'), 'utf8');
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const { file, size, shown = 72, bare = false } of pictures) {
  const edge = (GRID - shown) / 2;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>svg { position: fixed; inset: 0 } #ground { opacity: ${bare ? 0 : 1} }</style>
    ${svg.replace(/viewBox="[^"]*"/, `viewBox="${edge} ${edge} ${shown} ${shown}"`)}`);
  await page.screenshot({ path: fromRoot(file), omitBackground: bare });
}
await browser.close();
