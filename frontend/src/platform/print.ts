import { printAsync } from 'expo-print';

/** 12 mm, in points. iOS takes them from here alone, and Android from the page's style. */
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  // iOS rejects when the dialog is closed without printing.
  await printAsync({ html, margins: MARGINS }).catch(() => undefined);
}
