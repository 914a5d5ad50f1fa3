/** Tells screen readers which voice to use. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
