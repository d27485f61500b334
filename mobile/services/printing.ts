import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. The caller escapes the page's text. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
