import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

export type DialogProps = {
  title: string;
  message?: string;
  error?: string | null;
  action?: ButtonProps;
  closeLabel?: string;
  onClose: () => void;
  /** A text field in here should hold its own value, as `FormField` does: props arrive a frame late. */
  children?: ReactNode;
};

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  error,
  action,
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps) {
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: 'rgba(0,0,0,0.45)' }}
      >
        <SafeAreaView
          style={{ flex: 1, justifyContent: 'center', alignItems: 'center', padding: 16 }}
        >
          <View
            accessibilityViewIsModal
            aria-label={title}
            aria-modal
            className="w-full max-w-96 shrink overflow-hidden rounded-3xl bg-ground"
            role="dialog"
          >
            <ScrollView
              contentContainerStyle={{ padding: 20, gap: 16 }}
              keyboardShouldPersistTaps="handled"
            >
              <View className="gap-1.5">
                <Text className="text-center" role="heading" variant="title3">
                  {title}
                </Text>
                {message ? (
                  <Text className="text-center" tone="soft" variant="subhead">
                    {message}
                  </Text>
                ) : null}
              </View>
              {children}
              <Notice message={error} />
              <View className="gap-2">
                {action && <Button {...action} />}
                <Button label={closeLabel} look="grey" onPress={onClose} />
              </View>
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
