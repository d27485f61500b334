const { spacing } = require('tailwindcss/defaultTheme');
const { themePreset } = require('../theme/preset');

// Spacing is in points, so that larger text does not also widen every margin.
const points = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size);

module.exports = {
  content: ['./{app,components,routes}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset'), themePreset],
  darkMode: 'class',
  // A phone needs one family for each weight, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  // Otherwise a browser computes some fifty custom properties for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    fontFamily: { regular: ['NotoSansJP-Regular', 'sans-serif'], bold: ['NotoSansJP-Bold', 'sans-serif'] },
    spacing: Object.fromEntries(Object.entries(spacing).map(([step, size]) => [step, points(size)])),
  },
};
