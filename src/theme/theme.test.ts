import {
  departmentPalette,
  findNearestDepartmentColor,
  parseColorChannels,
} from './departmentColors';
import { type ColorName, darkColorTokens, lightColorTokens } from './tokens';
import { toneColorNames } from './tones';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'primary', 'success', 'warning', 'danger'];
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(toneColorNames).map(({ strong, soft }): [ColorName, ColorName] => [
    strong,
    soft,
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
];

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseColorChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColorTokens],
  ['dark', darkColorTokens],
] as const)('%s theme', (themeName, colors) => {
  it('gives all text a contrast of 4.5', () => {
    expect(
      TEXT_PAIRS.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5),
    ).toEqual([]);
  });

  it("gives an input's border a contrast of 3", () => {
    expect(getContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });

  it("gives each department's strong shade a contrast of 4.5 on its soft shade", () => {
    const shades = departmentPalette.map((entry) => entry[themeName]);
    expect(shades.filter(({ strong, soft }) => getContrast(strong, soft) < 4.5)).toEqual([]);
  });
});

it.each([
  ['#c2410c', 'orange'],
  ['#0369a1', 'blue'],
  ['#6b21a8', 'purple'],
  ['#166534', 'green'],
  ['#000000', 'slate'],
])('maps the department colour %s to %s', (color, expectedName) => {
  expect(findNearestDepartmentColor(color).name).toBe(expectedName);
});

it('maps each palette colour to itself', () => {
  expect(departmentPalette.map(({ color }) => findNearestDepartmentColor(color))).toEqual(
    departmentPalette,
  );
});
