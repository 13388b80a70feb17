import { clsx } from 'clsx';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type ChipProps = TappableProps & {
  label: string;
  current: boolean;
  done?: boolean;
  night?: boolean;
};

/** One choice of several: blue when current, and mint with a tick when done. */
export function Chip({ label, current, done, night, ...props }: ChipProps) {
  const tone = current || (night && !done) ? 'white' : 'black';
  return (
    <Tappable
      aria-checked={current}
      aria-label={done ? `${label}, taken` : label}
      className={clsx(
        'shrink flex-row items-center justify-center gap-1 rounded-3xl px-3.5 py-1',
        current ? 'bg-action' : done ? 'bg-mint' : night ? 'bg-night-well' : 'bg-white',
      )}
      role="radio"
      {...props}
    >
      {done && <Icon color={tone} name="checkmark" size={16} />}
      <Text className="shrink" strong tone={tone} variant="subhead">
        {label}
      </Text>
    </Tappable>
  );
}
