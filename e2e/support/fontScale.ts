import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** Runs in the page, so it cannot refer to anything outside its own body. */
function scaleTextElements(elements: HTMLElement[], fontScale: number): void {
  // react-native-web ignores the font scaling props, so they are read from the React tree.
  function findTextProps(element: HTMLElement): TextProps {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.maxFontSizeMultiplier || props?.allowFontScaling === false) return props;
    }
    return {};
  }

  for (const element of elements) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } =
      findTextProps(element);
    if (allowFontScaling === false) continue;
    const fontSize = parseFloat(element.style.fontSize);
    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${parseFloat(element.style.lineHeight) * scale}px`;
    for (let size = fontSize * scale; adjustsFontSizeToFit && size > fontSize; size -= 0.5) {
      if (element.scrollWidth > element.clientWidth) element.style.fontSize = `${size - 0.5}px`;
    }
  }
}

/** Simulates the system's text size setting on the text that `page` currently renders. */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.locator('[style*="font-size"]').evaluateAll(scaleTextElements, fontScale);
}
