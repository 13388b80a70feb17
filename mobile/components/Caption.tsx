import { View, type ViewProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type CaptionProps = Pick<ViewProps, 'role'> & {
  text: string;
  icon?: IconName;
  tone?: 'white' | 'mint' | 'yellow';
};

/** A few words that stay readable over any picture. */
export const Caption = ({ text, icon, tone = 'white', role }: CaptionProps) => (
  <View
    className="max-w-full shrink flex-row items-center gap-1.5 rounded-2xl bg-black/75 px-3 py-1.5"
    pointerEvents="none"
    role={role}
  >
    {icon && <Icon color={tone} name={icon} size={16} />}
    <Text className="shrink" strong tone={tone} variant="footnote">
      {text}
    </Text>
  </View>
);
