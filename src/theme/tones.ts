import type { ColorName } from './tokens';

export type StatusTone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** A `strong` colour is readable on its `soft` colour. */
export const toneColorNames: Record<StatusTone, { soft: ColorName; strong: ColorName }> = {
  neutral: { soft: 'surfaceMuted', strong: 'textMuted' },
  primary: { soft: 'primarySoft', strong: 'primary' },
  success: { soft: 'successSoft', strong: 'success' },
  warning: { soft: 'warningSoft', strong: 'warning' },
  danger: { soft: 'dangerSoft', strong: 'danger' },
};
