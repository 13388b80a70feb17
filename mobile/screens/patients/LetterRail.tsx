import clamp from 'lodash/clamp';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { adjustable } from '@/components/adjustable';
import { Text } from '@/components/Text';
import { haptics } from '@/platform/haptics';

const LETTER_HEIGHT = 18;

type LetterRailProps = { letters: string[]; onChoose: (letter: string) => void };

/** One control that a finger slides along, since a letter alone is too small to aim at. */
export function LetterRail({ letters, onChoose }: LetterRailProps) {
  const [height, setHeight] = useState(1);
  const [current, setCurrent] = useState(0);

  function choose(place: number, evenIfCurrent = true) {
    const at = clamp(place, 0, letters.length - 1);
    if (at === current && !evenIfCurrent) return;
    haptics.tap();
    setCurrent(at);
    onChoose(letters[at] ?? '');
  }
  const placeOf = ({ nativeEvent }: GestureResponderEvent) =>
    Math.floor((nativeEvent.locationY / height) * letters.length);

  return (
    <View
      {...adjustable({
        label: 'Jump to a letter',
        value: current,
        text: letters[current],
        min: 0,
        max: letters.length - 1,
        step: 1,
        onChange: choose,
      })}
      className="-ml-9 h-full w-target items-end self-center"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onResponderGrant={(event) => choose(placeOf(event))}
      onResponderMove={(event) => choose(placeOf(event), false)}
      onStartShouldSetResponder={() => true}
      pointerEvents="box-only"
      style={{ maxHeight: letters.length * LETTER_HEIGHT }}
    >
      {letters.map((letter) => (
        <Text
          allowFontScaling={false}
          className="w-6 flex-1 text-center"
          key={letter}
          selectable={false}
          strong
          style={{ fontSize: 11, lineHeight: 14 }}
          tone="action"
        >
          {letter}
        </Text>
      ))}
    </View>
  );
}
