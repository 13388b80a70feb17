import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { Notice } from './Notice';
import { Column } from './Screen';

const BELOW_HEADER = 64;

export const toast = {
  done: (message: string) => Toast.show({ type: 'success', text1: message, visibilityTime: 2500 }),
  problem: (message: string) => Toast.show({ type: 'error', text1: message, visibilityTime: 6000 }),
};

const ToastCard = ({ tone, message }: { tone: 'done' | 'danger'; message: string }) => (
  <Column className="px-4">
    <View className="rounded-xl shadow-lg">
      <Notice message={message} tone={tone} />
    </View>
  </Column>
);

const CARDS = {
  success: ({ text1 }: { text1: string }) => <ToastCard message={text1} tone="done" />,
  error: ({ text1 }: { text1: string }) => <ToastCard message={text1} tone="danger" />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // In a Modal, a toast would take touches and sit above the lock.
  return (
    <ToastManager
      config={CARDS}
      showProgressBar={false}
      topOffset={top + BELOW_HEADER}
      useModal={false}
    />
  );
}
