import { create } from 'zustand';

/** A system sheet can take this long to appear, and touches still reach the app meanwhile. */
const PRESENTATION_DELAY_MS = 2000;

/** Identifies the share sheet or picker that the system is presenting, and is null without one. */
export const useSystemSheetId = create<symbol | null>(() => null);

let requestedAtMs = 0;

/** Runs `present`, which resolves when its system sheet closes, and publishes that it is open. */
export async function trackSystemSheet<Result>(present: () => Promise<Result>): Promise<Result> {
  const sheetId = Symbol('systemSheet');
  requestedAtMs = Date.now();
  useSystemSheetId.setState(sheetId);
  try {
    return await present();
  } finally {
    // A later call may have replaced `sheetId`.
    if (useSystemSheetId.getState() === sheetId) useSystemSheetId.setState(null);
  }
}

/** Resolves when the system sheet that is published now is cleared or replaced. */
export function waitForSystemSheetClose(): Promise<undefined> {
  return new Promise((resolve) => {
    const unsubscribe = useSystemSheetId.subscribe(() => {
      unsubscribe();
      resolve(undefined);
    });
  });
}

/**
 * Call this when a touch reaches the app, which means that no system sheet is in front of it.
 * On iOS `Share.share` never settles if its sheet closes with a cancelled activity, such as Print.
 */
export function clearStaleSystemSheet(): void {
  if (Date.now() - requestedAtMs >= PRESENTATION_DELAY_MS) useSystemSheetId.setState(null);
}
