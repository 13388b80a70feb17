import { printAsync } from 'expo-print';

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const MARGINS = { top: 50, right: 50, bottom: 50, left: 50 };

/** Opens the system's print sheet, which prints the page or saves it as a PDF. */
export async function printDocument(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS reports a sheet that was closed without printing as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** A phone's print sheet belongs to the system, and only the person can close it. */
export const closePrintView = (): void => undefined;
