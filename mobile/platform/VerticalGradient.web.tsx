import { View } from 'react-native';

import type { VerticalGradientProps } from './VerticalGradient';

// In a browser, expo-linear-gradient measures itself and renders twice, which slows a list of avatars.
export const VerticalGradient = ({ colors, style, ...props }: VerticalGradientProps) => (
  <View style={[style, { backgroundImage: `linear-gradient(${colors.join()})` }]} {...props} />
);
