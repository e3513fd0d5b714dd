export function labelDocument(language: string, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
