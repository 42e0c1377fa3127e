import path from 'node:path';

import { ROOT_DIRECTORY } from '@dev/scripts/environment';

const SCREENS = [
  { name: 'phone', viewport: { width: 390, height: 844 }, sheetColumnCount: 5 },
  { name: 'small', viewport: { width: 320, height: 568 }, sheetColumnCount: 5 },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, sheetColumnCount: 3 },
  { name: 'landscape', viewport: { width: 1180, height: 820 }, sheetColumnCount: 2 },
  {
    name: 'large-text',
    viewport: { width: 390, height: 844 },
    sheetColumnCount: 5,
    fontScale: 1.3,
  },
];

function getScreen(name: string) {
  const screen = SCREENS.find((candidate) => candidate.name === name);
  if (screen) return screen;
  const screenNames = SCREENS.map((candidate) => candidate.name).join(', ');
  throw new Error(`SCREEN must be one of ${screenNames}, not "${name}".`);
}

export const SCREEN = getScreen(process.env.SCREEN ?? 'phone');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots', SCREEN.name);

export function getScreenshotPath(feature: string, sceneName: string, theme: string): string {
  return path.join(OUTPUT_DIRECTORY, feature, `${sceneName}-${theme}.png`);
}
