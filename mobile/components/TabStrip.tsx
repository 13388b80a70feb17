import { clsx } from 'clsx';
import { View } from 'react-native';

import { Tappable } from './Tappable';
import { Text } from './Text';

type TabStripProps<Tab> = { tabs: readonly Tab[]; current: Tab; onChoose: (tab: Tab) => void };

export function TabStrip<Tab extends string>({ tabs, current, onChoose }: TabStripProps<Tab>) {
  return (
    <View className="flex-row flex-wrap border-b border-avatar-top bg-ground" role="tablist">
      {tabs.map((tab) => (
        <Tappable
          aria-selected={tab === current}
          className={clsx(
            'grow items-center justify-center border-b-2 px-1',
            tab === current ? 'border-blue' : 'border-transparent',
          )}
          key={tab}
          onPress={() => onChoose(tab)}
          role="tab"
        >
          <Text strong tone={tab === current ? 'action' : 'muted'} variant="subhead">
            {tab}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
