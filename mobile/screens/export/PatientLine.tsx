import { formatDate, type Patient } from '@clinic/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { fullName } from '@/services/patients/patientDetails';

/** Whose photos these are. The birth date tells namesakes apart. */
export const PatientLine = ({ patient, children }: { patient: Patient; children: ReactNode }) => (
  <View className="flex-row flex-wrap items-center gap-2.5">
    <Avatar name={fullName(patient)} size={36} />
    <View className="shrink grow basis-[8rem]">
      <Text className="text-left" variant="headline">
        {fullName(patient)}
      </Text>
      <Text tone="muted" variant="footnote">{`Born ${formatDate(patient.dateOfBirth)}`}</Text>
    </View>
    {children}
  </View>
);
