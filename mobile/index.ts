import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { host } from './platform/host';
import { startCrashReports } from './services/crashReports';

void host.sentryDsn().then(startCrashReports);
registerRootComponent(App);
