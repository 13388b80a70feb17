import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = ({ name, size = 22, color = 'blue' }: IconProps) => (
  <Ionicons aria-hidden color={colors[color]} name={name} size={size} />
);
