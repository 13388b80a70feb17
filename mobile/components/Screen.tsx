import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/theme/tokens';

import { IconButton } from './Button';
import { Text } from './Text';

/** Fills the window, clear of the system bars. `night` is the black of the camera and Compare. */
export function Screen({ night, children }: { night?: boolean; children: ReactNode }) {
  return (
    // The keyboard must never resize the camera's frame.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!night}
      style={{ flex: 1, backgroundColor: night ? colors.black : colors.ground }}
    >
      {night && <StatusBar style="light" />}
      <SafeAreaView style={{ flex: 1 }}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** The whole width of a phone, and a centred column on a tablet. */
export const Column = ({ className, ...props }: ViewProps) => (
  <View className={clsx('w-full max-w-column self-center', className)} {...props} />
);

export function ScrollColumn({ centred, children }: { centred?: boolean; children: ReactNode }) {
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, justifyContent: centred ? 'center' : 'flex-start' }}
      keyboardShouldPersistTaps="handled"
    >
      <Column className="gap-5 px-4 pb-8 pt-3">{children}</Column>
    </ScrollView>
  );
}

type HeaderProps = {
  title?: string;
  onBack?: () => void;
  left?: ReactNode;
  right?: ReactNode;
  night?: boolean;
};

/** With large text, the buttons can leave less than this. The title then gets a line of its own. */
const MIN_TITLE_WIDTH = 110;

export function Header({ title, onBack, left, right, night }: HeaderProps) {
  const [squeezed, setSqueezed] = useState(false);
  const Bar = night ? View : Column;
  const heading = title ? (
    <Text
      className="text-center"
      numberOfLines={3}
      role="heading"
      tone={night ? 'white' : 'black'}
      variant="headline"
    >
      {title}
    </Text>
  ) : null;
  return (
    <Bar className="gap-1 px-4 py-2">
      <View className="min-h-target flex-row items-center gap-2">
        <View className="min-w-20 flex-row">
          {onBack && (
            <IconButton
              icon="chevron-back"
              label="Back"
              look={night ? 'night' : 'white'}
              onPress={onBack}
            />
          )}
          {left}
        </View>
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) => setSqueezed(nativeEvent.layout.width < MIN_TITLE_WIDTH)}
        >
          {!squeezed && heading}
        </View>
        <View className="min-w-20 flex-row justify-end gap-2">{right}</View>
      </View>
      {squeezed && heading}
    </Bar>
  );
}

type PageProps = Omit<HeaderProps, 'night'> & {
  children: ReactNode;
  footer?: ReactNode;
  centred?: boolean;
};

/** A header over a scrolling column, with an optional fixed foot for the main action. */
export function Page({ children, footer, centred, ...header }: PageProps) {
  return (
    <Screen>
      <Header {...header} />
      <ScrollColumn centred={centred}>{children}</ScrollColumn>
      {footer ? <Column className="gap-2 px-4 py-3">{footer}</Column> : null}
    </Screen>
  );
}
