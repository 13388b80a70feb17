import { orientationOf, type Patient } from '@clinic/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/Button';
import { Column, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { fullName } from '@/services/patients/patientDetails';

import { useStaffNavigation } from '../routes';

const ROOMY_HEIGHT = 760;

type ViewerProps = { title: string; patient: Patient; controls: ReactNode; children: ReactNode };

/** Pictures on black, with their controls below them or, on a wide screen, beside them. */
export function Viewer({ title, patient, controls, children }: ViewerProps) {
  const navigation = useStaffNavigation();
  const screen = useWindowDimensions();
  const beside = orientationOf(screen) === 'landscape' && !!controls;
  const header = (
    <View className="flex-row items-center gap-2 py-1.5 pl-3 pr-16">
      <IconButton
        icon="chevron-back"
        label="Back"
        look="night"
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text className="text-center" role="heading" tone="white" variant="headline">
          {title}
        </Text>
        <Text className="text-center" tone="pale" variant="caption">
          {fullName(patient)}
        </Text>
      </View>
    </View>
  );
  return (
    <Screen night>
      <View className={clsx('flex-1', beside && 'flex-row-reverse')}>
        {!beside && header}
        <View className="flex-1">{children}</View>
        <View className={beside ? 'w-80' : 'max-h-[42%]'}>
          {beside && header}
          <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
            <Column className={clsx('py-2.5', screen.height > ROOMY_HEIGHT ? 'gap-3.5' : 'gap-2')}>
              {controls}
            </Column>
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}
