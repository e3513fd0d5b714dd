export async function shareCalendarFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}
