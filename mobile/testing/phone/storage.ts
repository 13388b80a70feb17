import { memoryDevice } from '../memoryDevice';

/** What AsyncStorage and SecureStore hold in a phone test. */
export const phoneStorage = memoryDevice();
