import type { Locator, Page } from '@playwright/test';

/** Holds `source` and drags it over `target`. `page.mouse.up()` then drops it. */
export async function holdAndDrag(page: Page, source: Locator, target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  await source.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`The drag target ${target} is not visible.`);
  await page.mouse.down();
  await page.getByTestId('drag-layer').waitFor();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 8 });
}
