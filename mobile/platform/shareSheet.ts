import type { ExportFormat } from '@clinic/core';
import { shareAsync } from 'expo-sharing';

/** Settles when the sheet closes, whether or not anything was sent, and sometimes never. */
export const openShareSheet = (uri: string, { mimeType }: ExportFormat): Promise<void> =>
  shareAsync(uri, { mimeType });
