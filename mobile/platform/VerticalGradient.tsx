import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

export type VerticalGradientProps = ViewProps & { colors: readonly [top: string, bottom: string] };

export const VerticalGradient = (props: VerticalGradientProps) => <LinearGradient {...props} />;
