import path from 'node:path';

import { Linter } from 'eslint';

import projectConfig from '../../../eslint.config';

const linter = new Linter({ cwd: path.join(__dirname, '../../..') });
// These rules need no types, which take most of a minute to load.
const config = [
  ...projectConfig,
  { languageOptions: { parserOptions: { projectService: false } } },
];
const ruleFilter = ({ ruleId }) => ruleId.startsWith('no-restricted-');

const SEAM = "import { openShareSheet } from '@/platform/shareSheet';";
const LIBRARY = "import { shareAsync } from 'expo-sharing';";
const WAYS_OUT = [
  SEAM,
  LIBRARY,
  "export * from '../../platform/shareSheet';",
  "import '@/platform/shareSheet.web.ts';",
  "import 'expo-sharing/build/Sharing';",
  "import 'expo-print';",
  "import { Share } from 'react-native';",
  "void import('@/platform/shareSheet');",
  "require('expo-sharing');",
];

/** Those of the lines that the project's linter refuses as a second gate, were they in this file. */
function refusedIn(filename, lines) {
  const messages = linter.verify(lines.join('\n'), config, { filename, ruleFilter });
  return lines.filter((_, at) =>
    messages.some(({ line, message }) => line === at + 1 && /leaves only through/.test(message)),
  );
}

test('the linter refuses a screen every way to the share sheet', () => {
  expect(refusedIn('mobile/screens/export/ExportScreen.tsx', WAYS_OUT)).toEqual(WAYS_OUT);
});

test('the export service may use the seam, and only the seam', () => {
  expect(refusedIn('mobile/services/export/exportPhotos.ts', [SEAM, LIBRARY])).toEqual([LIBRARY]);
});
