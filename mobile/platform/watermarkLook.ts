import { colors, fonts } from '@/theme/tokens';

/** Above a stored photo's quality, since this is its second encoding. */
export const WATERMARK_QUALITY = 0.92;

/** A line of text in a dark pill, centred near the foot. Lengths are in the unit of those given. */
export function watermarkLook(width: number, height: number) {
  const fontSize = Math.min(width, height) * 0.04;
  return {
    fontSize,
    fontFamily: fonts.semibold,
    color: colors.white,
    backgroundColor: 'rgba(0,0,0,0.5)',
    pillHeight: fontSize * 2,
    padding: fontSize,
    margin: fontSize * 1.25,
  };
}
