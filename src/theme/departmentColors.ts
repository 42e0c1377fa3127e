import { useThemeName } from './useColorTokens';

export interface Shades {
  soft: string;
  strong: string;
}

/** `color` is the value stored on a department, and its dot; the shades carry text. */
export const departmentPalette = [
  {
    name: 'orange',
    color: '#f97316',
    light: { soft: '#ffedd5', strong: '#9a3412' },
    dark: { soft: '#4a2410', strong: '#fdba74' },
  },
  {
    name: 'blue',
    color: '#0ea5e9',
    light: { soft: '#e0f2fe', strong: '#075985' },
    dark: { soft: '#0c3a56', strong: '#7dd3fc' },
  },
  {
    name: 'purple',
    color: '#a855f7',
    light: { soft: '#f3e8ff', strong: '#6b21a8' },
    dark: { soft: '#3f2166', strong: '#d8b4fe' },
  },
  {
    name: 'green',
    color: '#22c55e',
    light: { soft: '#dcfce7', strong: '#166534' },
    dark: { soft: '#14422a', strong: '#86efac' },
  },
  {
    name: 'pink',
    color: '#ec4899',
    light: { soft: '#fce7f3', strong: '#9d174d' },
    dark: { soft: '#561a38', strong: '#f9a8d4' },
  },
  {
    name: 'teal',
    color: '#14b8a6',
    light: { soft: '#ccfbf1', strong: '#115e59' },
    dark: { soft: '#11423f', strong: '#5eead4' },
  },
  {
    name: 'yellow',
    color: '#eab308',
    light: { soft: '#fef9c3', strong: '#854d0e' },
    dark: { soft: '#453a0c', strong: '#fde047' },
  },
  {
    name: 'slate',
    color: '#64748b',
    light: { soft: '#e2e8f0', strong: '#334155' },
    dark: { soft: '#364359', strong: '#cbd5e1' },
  },
] as const;

type DepartmentColor = (typeof departmentPalette)[number];

export function parseColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns the colour's point on the hue and saturation disc, so that its brightness is ignored. */
function getChromaticity(color: string): { x: number; y: number } {
  const [red = 0, green = 0, blue = 0] = parseColorChannels(color);
  const brightness = Math.max(red, green, blue, 1);
  return {
    x: (red - (green + blue) / 2) / brightness,
    y: ((green - blue) * Math.sqrt(3)) / 2 / brightness,
  };
}

function getColorDistance(first: string, second: string): number {
  const [from, to] = [getChromaticity(first), getChromaticity(second)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** An absent `color` gives slate. */
export function findNearestDepartmentColor(color: string | null | undefined): DepartmentColor {
  if (!color) return departmentPalette[7];
  return departmentPalette.reduce<DepartmentColor>(
    (nearest, entry) =>
      getColorDistance(color, entry.color) < getColorDistance(color, nearest.color)
        ? entry
        : nearest,
    departmentPalette[0],
  );
}

/** Maps `text` to a stable palette colour, for a person who has no department colour. */
export function getColorForText(text: string): string {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (departmentPalette[checksum % departmentPalette.length] ?? departmentPalette[0]).color;
}

/** Returns the current theme's shades for any `#rrggbb`. */
export function useDepartmentShades(color: string | null | undefined): Shades {
  return findNearestDepartmentColor(color)[useThemeName()];
}
