import { createContext, type ReactNode, use } from 'react';

/** Drawn above every AppBar and BottomSheet, below the status bar. */
export const SessionBarContext = createContext<ReactNode>(null);

/** Drawn by every Screen under its AppBar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** True where a Banner spans content that is wider than the content column. */
export const FullWidthBannerContext = createContext(false);

/** The tab bar's height including the bottom inset, or 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** False in a Screen that leaves the gutter to its content. */
export const ScreenPaddingContext = createContext(true);

export function useIsScreenPadded(): boolean {
  return use(ScreenPaddingContext);
}
