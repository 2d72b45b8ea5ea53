const path = require('node:path');

const COLOR_TOKENS = [
  'background',
  'surface',
  'control',
  'border',
  'primary',
  'secondary',
  'accent',
  'onAccent',
  'success',
  'danger',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        COLOR_TOKENS.map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
      ),
      borderRadius: { control: '12px', card: '14px', pad: '16px', sheet: '22px' },
      // The same threshold as useIsTablet.
      screens: { tablet: { raw: '(min-width: 600px) and (min-height: 600px)' } },
    },
  },
};
