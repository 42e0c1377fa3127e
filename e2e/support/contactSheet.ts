import type { Browser } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { getScreenshotPath, OUTPUT_DIRECTORY, SCREEN } from './screens';
import { THEMES } from './theme';

const SCENES_PER_SHEET = SCREEN.sheetColumnCount * 2;
const STYLE = `<style>
  body { margin: 0 }
  main { display: inline-grid; gap: 16px; padding: 16px; background: #94a3b8 }
  figure { margin: 0; font: 600 16px/28px sans-serif }
  img { display: block; width: ${SCREEN.viewport.width}px; border-radius: 16px }
</style>`;

function renderSheet(feature: string, sceneNames: string[], theme: string): string {
  const figures = sceneNames.map((name) => {
    const image = fs.readFileSync(getScreenshotPath(feature, name, theme), 'base64');
    return `<figure>${name}<img src="data:image/png;base64,${image}"></figure>`;
  });
  const columnCount = Math.min(sceneNames.length, SCREEN.sheetColumnCount);
  const columns = `grid-template-columns: repeat(${columnCount}, auto)`;
  return `${STYLE}<main style="${columns}">${figures.join('')}</main>`;
}

/** Tiles the existing screenshots of `sceneNames` into `<feature>-<theme>-<number>.png`. */
export async function saveContactSheets(browser: Browser, feature: string, sceneNames: string[]) {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  for (const theme of THEMES) {
    const names = sceneNames.filter((name) =>
      fs.existsSync(getScreenshotPath(feature, name, theme)),
    );
    for (let index = 0; index * SCENES_PER_SHEET < names.length; index += 1) {
      const sheetNames = names.slice(index * SCENES_PER_SHEET, (index + 1) * SCENES_PER_SHEET);
      await page.setContent(renderSheet(feature, sheetNames, theme));
      const sheetPath = path.join(OUTPUT_DIRECTORY, `${feature}-${theme}-${index + 1}.png`);
      await page.locator('main').screenshot({ path: sheetPath });
    }
  }
  await page.close();
}
