// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import path from 'node:path';

import { ROOT, expoExport } from './expo';

// Hermes ships no compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expoExport(['ios', 'android'], path.join(ROOT, '.cache/phones'), ...flags);
