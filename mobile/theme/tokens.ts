export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  ground: '#F2F2F7',
  hairline: '#E5E7EB',
  /** Grey buttons, search fields and skeletons. */
  well: '#E6E6EB',
  /** The same on the camera's black. */
  'night-well': '#2C2C2E',
  'avatar-top': '#C7C7CC',
  grey: '#8E8E93',

  // Accents, for icons and fills that carry no text.
  blue: '#007AFF',
  mint: '#00C7BE',
  red: '#FF3B30',
  orange: '#FF9500',
  green: '#34C759',
  yellow: '#FFD60A',

  // Darker steps that keep text at 4.5:1 on white, on the ground and on their own tints.
  soft: '#3C3C43',
  muted: '#636366',
  action: '#0062CC',
  'action-tint': '#D9EBFF',
  done: '#00635E',
  'done-tint': '#D9F7F5',
  danger: '#C4190F',
  'danger-tint': '#FFE7E5',
  caution: '#8A4B00',
  'caution-tint': '#FFEFD9',
  /** Secondary text on black. */
  pale: '#C7C7CC',
} as const;

export type ColorName = keyof typeof colors;

/** Size and line height, in points. */
export const typeScale = {
  large: [34, 41],
  title1: [28, 34],
  title2: [22, 28],
  title3: [20, 25],
  body: [17, 22],
  callout: [16, 21],
  subhead: [15, 20],
  footnote: [13, 18],
  caption: [12, 16],
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const sizes = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  control: 50,
  column: 600,
} as const;
