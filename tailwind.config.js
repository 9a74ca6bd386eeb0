const { COLORS } = require('./theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: COLORS,
      borderRadius: { card: '20px', field: '14px' },
    },
  },
};
