import '@/theme/global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { reportActivity } from '@/platform/activity';
import { colors } from '@/theme/tokens';

import { PrivacyCover } from './PrivacyCover';
import { RootNavigator } from './RootNavigator';
import { StartUp } from './StartUp';

void preventAutoHideAsync();

export function App() {
  const [loaded, failed] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const fontsSettled = loaded || failed !== null;
  useEffect(() => {
    if (fontsSettled) void hideAsync();
  }, [fontsSettled]);

  return (
    <GestureHandlerRootView
      onTouchEnd={reportActivity}
      onTouchStart={reportActivity}
      style={{ flex: 1, backgroundColor: colors.ground }}
    >
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <StartUp>{fontsSettled && <RootNavigator />}</StartUp>
        <PrivacyCover />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
