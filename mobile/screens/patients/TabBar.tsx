import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

import { useAddPatient } from './useAddPatient';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const addPatient = useAddPatient();
  return (
    <View className="bg-ground pt-2" style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
      <Column className="flex-row items-center justify-between gap-3 px-4">
        <View
          className="shrink flex-row rounded-full border border-hairline bg-white p-1"
          role="tablist"
        >
          {state.routes.map(({ key, name }, index) => {
            const current = index === state.index;
            return (
              <Tappable
                aria-selected={current}
                className={clsx(
                  'shrink items-center rounded-full px-4 py-1',
                  current ? 'bg-action-tint' : 'bg-transparent',
                )}
                key={key}
                onPress={() => navigation.navigate(name)}
                role="tab"
                style={{ minWidth: 100 }}
              >
                <Icon
                  color={current ? 'action' : 'muted'}
                  name={name === 'Patients' ? 'people' : 'settings'}
                />
                <Text strong tone={current ? 'action' : 'muted'} variant="caption">
                  {name}
                </Text>
              </Tappable>
            );
          })}
        </View>
        <IconButton
          className="size-14"
          icon="person-add"
          label="Add patient"
          look="filled"
          onPress={addPatient}
        />
      </Column>
    </View>
  );
}
