import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { startCrashReports } from './services/crashReports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
