import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string): Promise<void> {
  // iOS rejects when the dialog is closed without printing.
  await printAsync({ html }).catch(() => undefined);
}
