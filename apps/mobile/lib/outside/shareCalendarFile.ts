import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareCalendarFile(fileName: string, content: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
