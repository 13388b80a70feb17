import { BackHandler } from 'react-native';

/** Takes over Android's Back button. The newest listener is the only one called. */
export function onBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
