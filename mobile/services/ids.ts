import uuid from 'react-native-uuid';

import type { Device } from '@/platform/ports';

// Left alone, the library draws on Math.random.
export const newId = (device: Device): string => uuid.v4({ random: [...device.randomBytes(16)] });
