import { newestExportsFirst, type ExportLog, type OpenTakedown } from '@clinic/core';

export type ConsentLine = { key: string } & (
  | { kind: 'takedownHeading' | 'history' | 'noExports' }
  | { kind: 'takedown'; takedown: OpenTakedown }
  | { kind: 'export'; exportLog: ExportLog; open: OpenTakedown | undefined }
);

/** The Consent tab as lines of a list. Takedowns come first, where a withdrawal or a signing ends. */
export function consentLines(takedowns: OpenTakedown[]): ConsentLine[] {
  const history: ConsentLine = { kind: 'history', key: 'history' };
  if (takedowns.length === 0) return [history];
  return [
    { kind: 'takedownHeading', key: 'takedownHeading' },
    ...takedowns.map((takedown): ConsentLine => ({
      kind: 'takedown',
      key: `takedown ${takedown.exportLog.id}`,
      takedown,
    })),
    history,
  ];
}

export function exportLines(exportLogs: ExportLog[], takedowns: OpenTakedown[]): ConsentLine[] {
  if (exportLogs.length === 0) return [{ kind: 'noExports', key: 'noExports' }];
  return newestExportsFirst(exportLogs).map((exportLog) => ({
    kind: 'export',
    key: exportLog.id,
    exportLog,
    open: takedowns.find((takedown) => takedown.exportLog.id === exportLog.id),
  }));
}
