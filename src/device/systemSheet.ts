import { create } from 'zustand';

/** Identifies the share sheet or picker that the system is presenting, and is null without one. */
export const useSystemSheetId = create<symbol | null>(() => null);

/** Runs `present`, which resolves when its system sheet closes, and publishes that it is open. */
export async function trackSystemSheet<Result>(present: () => Promise<Result>): Promise<Result> {
  useSystemSheetId.setState(Symbol('systemSheet'));
  try {
    return await present();
  } finally {
    useSystemSheetId.setState(null);
  }
}
