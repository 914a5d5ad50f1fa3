const path = require('node:path');
const { colors, fontFamilies, sizes } = require('./src/theme/tokens.ts');

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // The app has a light look only, so the device's colour scheme selects nothing.
  darkMode: 'class',
  // `font-bold` and its siblings select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    fontFamily: mapValues(fontFamilies, family => [family, 'system-ui', 'sans-serif']),
    extend: { spacing: mapValues(sizes, size => `${size}px`) },
  },
};
