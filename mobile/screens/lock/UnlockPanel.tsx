import { PIN_LENGTH, type Staff } from '@clinic/core';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { PinDots, PinPad } from '@/components/PinPad';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStaff } from '@/hooks/clinic';

import { usePinEntry } from './usePinEntry';

/** With many staff the grid scrolls, so that the pad stays on screen. */
const ROOM_FOR_PAD = 680;

function PinEntry({ person }: { person: Staff | undefined }) {
  const { count, problem, cooldownSeconds, onKey } = usePinEntry(person?.id);
  const alert = cooldownSeconds ? `Too many tries. Wait ${cooldownSeconds} s.` : problem;
  const prompt = person ? `Enter the PIN for ${person.displayName}` : 'Tap your name';
  return (
    <View className="w-full gap-4">
      <Text
        className="text-center"
        role={alert ? 'alert' : undefined}
        strong={!!alert}
        tone={alert ? 'danger' : 'soft'}
        variant="subhead"
      >
        {alert ?? prompt}
      </Text>
      <PinDots atLeast={PIN_LENGTH.min} count={count} />
      <PinPad disabled={!person || cooldownSeconds > 0} onKey={onKey} />
    </View>
  );
}

type UnlockPanelProps = { title: string; footer: (person: Staff | undefined) => ReactNode };

/** The staff grid and the PIN pad: the only way into the staff screens, from the lock or patient mode. */
export function UnlockPanel({ title, footer }: UnlockPanelProps) {
  const staff = useStaff().filter(({ active }) => active);
  const [chosenId, setChosenId] = useState<string>();
  const person = staff.length === 1 ? staff[0] : staff.find(({ id }) => id === chosenId);
  const { width, height } = useWindowDimensions();
  const sideBySide = width > height;
  const roomy = Math.min(width, height) >= 700;

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 12 }}>
        <View
          className={clsx(
            'items-center justify-center',
            sideBySide && 'flex-row',
            roomy ? 'gap-12' : 'gap-3',
          )}
        >
          <View className={clsx('max-w-[440px] gap-3', sideBySide ? 'flex-1' : 'w-full')}>
            <Text className="text-center" role="heading" variant={roomy ? 'large' : 'title2'}>
              {title}
            </Text>
            <ScrollView
              nestedScrollEnabled
              style={{
                maxHeight: sideBySide ? height * 0.6 : Math.max(height / 4, height - ROOM_FOR_PAD),
              }}
            >
              <View
                aria-label="Staff"
                className="flex-row flex-wrap justify-center"
                role="radiogroup"
              >
                {staff.map(({ id, displayName }) => (
                  <Tappable
                    aria-checked={id === person?.id}
                    className={clsx(
                      'w-1/3 items-center gap-1 rounded-2xl p-2',
                      id === person?.id ? 'bg-action-tint' : 'bg-transparent',
                    )}
                    key={id}
                    onPress={() => setChosenId(id)}
                    role="radio"
                  >
                    <Avatar name={displayName} size={roomy ? 72 : 48} />
                    <Text
                      className="text-center"
                      strong
                      tone={id === person?.id ? 'action' : 'soft'}
                      variant="footnote"
                    >
                      {displayName}
                    </Text>
                  </Tappable>
                ))}
              </View>
            </ScrollView>
          </View>
          <View className={clsx('max-w-84 items-center gap-1', sideBySide ? 'flex-1' : 'w-full')}>
            <PinEntry key={person?.id} person={person} />
            {footer(person)}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
