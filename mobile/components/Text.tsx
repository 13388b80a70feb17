import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  large: 'text-large',
  title1: 'text-title1',
  title2: 'text-title2',
  title3: 'text-title3',
  headline: 'text-body',
  body: 'text-body',
  callout: 'text-callout',
  subhead: 'text-subhead',
  footnote: 'text-footnote',
  caption: 'text-caption',
};

const TONES = {
  black: 'text-black',
  soft: 'text-soft',
  muted: 'text-muted',
  action: 'text-action',
  done: 'text-done',
  danger: 'text-danger',
  caution: 'text-caution',
  // For the camera's black.
  white: 'text-white',
  pale: 'text-pale',
  mint: 'text-mint',
  yellow: 'text-yellow',
};

export type Tone = keyof typeof TONES;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  strong?: boolean;
};

export function Text({ variant = 'body', tone = 'black', strong, className, ...props }: TextProps) {
  const semibold = strong ?? (variant === 'headline' || variant.startsWith('title'));
  const font =
    variant === 'large' ? 'font-inter-bold' : semibold ? 'font-inter-semibold' : 'font-inter';
  return (
    <NativeText className={clsx(VARIANTS[variant], TONES[tone], font, className)} {...props} />
  );
}
