import { Image } from 'react-native';

import mark from '@/assets/splash.png';

export const AppMark = ({ size }: { size: number }) => (
  <Image aria-hidden fadeDuration={0} source={mark} style={{ width: size, height: size }} />
);
