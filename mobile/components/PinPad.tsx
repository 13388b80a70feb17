import { clsx } from 'clsx';
import range from 'lodash/range';
import { View, useWindowDimensions } from 'react-native';

import { haptics } from '@/platform/haptics';
import { HardwareKeys } from '@/platform/HardwareKeys';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const DELETE_KEY = 'Backspace';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', DELETE_KEY],
];

/** More dots appear as needed, so the row doesn't give away how long a PIN is. */
export const PinDots = ({ count, atLeast }: { count: number; atLeast: number }) => (
  <View
    accessible
    aria-label={`${count} digits entered`}
    className="flex-row justify-center gap-4"
    role="img"
  >
    {range(Math.max(count, atLeast)).map((dot) => (
      <View
        className={clsx(
          'size-3.5 rounded-full border-2',
          dot < count ? 'border-black bg-black' : 'border-grey bg-transparent',
        )}
        key={dot}
      />
    ))}
  </View>
);

/** Buttons, not a text field, so that no keyboard ever sees a PIN typed on the screen. */
export function PinPad({ disabled, onKey }: { disabled: boolean; onKey: (key: string) => void }) {
  const { height } = useWindowDimensions();
  const side = height < 700 ? 60 : 76;
  const size = { width: side, height: side };

  function press(key: string) {
    if (disabled || !(key === DELETE_KEY || /^\d$/.test(key))) return;
    haptics.tap();
    onKey(key);
  }

  const drawKey = (key: string) => {
    if (!key) return <View key="gap" style={size} />;
    const deletes = key === DELETE_KEY;
    return (
      <Tappable
        aria-label={deletes ? 'Delete digit' : key}
        className={clsx('items-center justify-center rounded-full', !deletes && 'bg-white')}
        disabled={disabled}
        key={key}
        onPress={() => press(key)}
        style={size}
      >
        {deletes ? (
          <Icon color="soft" name="backspace-outline" size={28} />
        ) : (
          <Text allowFontScaling={false} style={{ fontSize: 30, lineHeight: 36 }}>
            {key}
          </Text>
        )}
      </Tappable>
    );
  };

  return (
    <View className="items-center" style={{ gap: side / 6 }}>
      <HardwareKeys onKey={press} />
      {ROWS.map((row) => (
        <View className="flex-row gap-6" key={row.join()}>
          {row.map(drawKey)}
        </View>
      ))}
    </View>
  );
}
