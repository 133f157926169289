const path = require('node:path');

const { COLORS, FONT_FAMILIES, RADII, TEXT_SIZES } = require('./src/theme/tokens.ts');

function mapValues(record, convertValue) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value)]),
  );
}

module.exports = {
  // Absolute, because the preview loads this file from another directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TEXT_SIZES, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
    // Android replaces a loaded font when given a weight, so each weight is a family.
    fontWeight: {},
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
};
