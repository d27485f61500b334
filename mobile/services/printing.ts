import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. The caller escapes the page's text. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html });
}
