import { shareAsync } from 'expo-sharing';
import { writeExport } from './exportedFiles';

/** Opens the share sheet on a file. iOS takes its type from the name's extension. */
export async function shareFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  await shareAsync(writeExport(name, content).uri, { mimeType });
}
