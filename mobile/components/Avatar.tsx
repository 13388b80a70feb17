import { VerticalGradient } from '@/platform/VerticalGradient';
import { colors } from '@/theme/tokens';

import { Text } from './Text';

const GRADIENT = [colors['avatar-top'], colors.grey] as const;

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  return [first, rest.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({ name, size }: { name: string; size: number }) {
  return (
    <VerticalGradient
      aria-hidden
      colors={GRADIENT}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        allowFontScaling={false}
        strong
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        tone="white"
      >
        {initialsOf(name)}
      </Text>
    </VerticalGradient>
  );
}
