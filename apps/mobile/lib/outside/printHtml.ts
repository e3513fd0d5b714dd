import { printAsync } from 'expo-print';

const A4_POINTS = { width: 595, height: 842 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_POINTS });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
