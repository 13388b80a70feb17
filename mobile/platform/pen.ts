import { colors } from '@/theme/tokens';

/** Both pads drop moves within 5 px by default, which would refuse a short, real signature. */
export const PEN = { penColor: colors.black, minWidth: 1, maxWidth: 3, minDistance: 1 };
