import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
// @ts-expect-error The preset ships with an empty type file.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors, fonts, sizes, typeScale } from './theme/tokens';

const rem = (points: number) => `${points / 16}rem`;
const px = (points: number) => `${points}px`;

export default {
  content: ['./{app,components,screens}/**/*.tsx'],
  presets: [nativewind as Config],
  // The app is always light. With the default, NativeWind's web runtime refuses that.
  darkMode: 'class',
  theme: {
    // Tailwind's reset colours placeholders with `gray.400`.
    colors: { ...colors, gray: { 400: colors.muted } },
    // Only text follows the reader's size setting, in a browser as on a phone.
    fontSize: mapValues(typeScale, ([size, line]): [string, string] => [rem(size), rem(line)]),
    spacing: {
      ...Object.fromEntries(range(0, 96.5, 0.5).map((step) => [step, px(step * 4)])),
      ...mapValues(sizes, px),
      px: px(1),
    },
    fontFamily: {
      inter: fonts.regular,
      'inter-semibold': fonts.semibold,
      'inter-bold': fonts.bold,
    },
    borderRadius: {
      none: '0',
      sm: px(4),
      lg: px(8),
      xl: px(12),
      '2xl': px(16),
      '3xl': px(24),
      full: px(9999),
    },
  },
} satisfies Config;
