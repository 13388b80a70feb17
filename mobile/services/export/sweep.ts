import { HOUR_MS, MINUTE_MS } from '@clinic/core';

import { dropExportFiles } from '@/platform/exportFiles';

import { reportError } from '../crashReports';

function sweep() {
  try {
    // A file from the future means that the clock was set back, which must not keep it here.
    dropExportFiles((createdAt) => Math.abs(Date.now() - createdAt) >= HOUR_MS);
  } catch (error) {
    reportError(error, 'action');
  }
}

/** The app that receives a file may read it long after the sheet has closed, so each gets an hour. */
export function keepExportFilesSwept(): () => void {
  sweep();
  const timer = setInterval(sweep, MINUTE_MS);
  return () => clearInterval(timer);
}
