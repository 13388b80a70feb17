import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { colors, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Tone } from './Text';

const LOOKS = {
  filled: ['bg-action', 'white'],
  tinted: ['bg-action-tint', 'action'],
  grey: ['bg-well', 'black'],
  white: ['bg-white', 'action'],
  plain: ['bg-transparent', 'action'],
  danger: ['bg-danger', 'white'],
  dangerTinted: ['bg-danger-tint', 'danger'],
  done: ['bg-mint', 'black'],
  night: ['bg-night-well', 'white'],
} satisfies Record<string, [string, Tone]>;

export type ButtonProps = TappableProps & {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** A 44-point pill, in place of the 50-point main action. */
  small?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  look = 'filled',
  icon,
  small,
  busy,
  className,
  ...props
}: ButtonProps) {
  const [background, tone] = LOOKS[look];
  return (
    <Tappable
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2',
        small ? 'rounded-3xl px-3.5' : 'rounded-2xl px-5',
        background,
        className,
      )}
      style={small ? undefined : { minHeight: sizes.control }}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon color={tone} name={icon} size={small ? 18 : 20} />
      )}
      <Text className="shrink text-center" strong tone={tone} variant={small ? 'subhead' : 'body'}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'small' | 'busy'> & { icon: IconName };

export function IconButton({ label, icon, look = 'white', className, ...props }: IconButtonProps) {
  const [background, tone] = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      className={clsx('items-center justify-center rounded-full', background, className)}
      {...props}
    >
      <Icon color={tone} name={icon} size={24} />
    </Tappable>
  );
}
