import { wordingSections, type OpenForm } from '@clinic/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';

export const SIGNATURE_HEIGHT = 120;

export const SignatureImage = ({ uri }: { uri: string }) => (
  <Picture
    contentFit="contain"
    label="Signature"
    style={{ width: '100%', height: SIGNATURE_HEIGHT }}
    uri={uri}
  />
);

type FormDocumentProps = Pick<OpenForm, 'clinicName' | 'title' | 'wording'> & {
  children?: ReactNode;
};

/** A form as a sheet of paper: the same for the patient who signs it and in the record. */
export function FormDocument({ clinicName, title, wording, children }: FormDocumentProps) {
  return (
    <View className="gap-5 rounded-xl bg-white p-5">
      <View className="gap-1 border-b border-hairline pb-4">
        <Text strong tone="muted" variant="subhead">
          {clinicName}
        </Text>
        <Text role="heading" variant="title2">
          {title}
        </Text>
      </View>
      {wordingSections(wording).map(({ heading, lines }, at) => (
        <View className="gap-1.5" key={at}>
          {heading ? (
            <Text role="heading" variant="headline">
              {heading}
            </Text>
          ) : null}
          {lines.map((line, place) => (
            <Text key={place} tone="soft">
              {line}
            </Text>
          ))}
        </View>
      ))}
      {children}
    </View>
  );
}
