const {
  getColorVariableName,
  lightColorTokens,
  radii,
  toKebabCase,
} = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightColorTokens).map((name) => [
          toKebabCase(name),
          `var(${getColorVariableName(name)})`,
        ]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
